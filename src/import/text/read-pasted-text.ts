import { ImportError } from '../import-error';
import { checkTextSize } from '../page/limits';
import type { ChapterDraft } from '../page/page-reading';
import { type CleanText, cleanParagraphs } from './clean-paragraphs';
import { detectLanguage } from './detect-language';
import { plainParagraph } from './paragraph';
import { splitStory } from './split-story';
import { undoHardWraps } from './undo-hard-wraps';

export function cleanTypedText(text: string): CleanText {
    checkTextSize(text);
    return cleanParagraphs(undoHardWraps(text).map(plainParagraph));
}

export function readPastedText(title: string, text: string): { language: string; chapters: ChapterDraft[] } {
    const chapters = splitStory(title.trim() || 'Chapter 1', cleanTypedText(text));
    if (chapters.every(({ wordCount }) => wordCount === 0)) {
        const cause = text.trim() ? 'holds only notes, links or symbols' : 'is empty';
        throw new ImportError('no-text', `The text ${cause}. Paste the story itself.`);
    }
    return { language: detectLanguage(chapters[chapters.length >> 1]!.text), chapters };
}
