import { findChapterLabel } from '../../text/chapter-number';
import type { Paragraph } from '../../text/paragraph';
import { endsSentence } from '../../text/sentence-ends';
import { comparable } from '../../text/tidy-text';

/** `siteName` is the host's name without its ending, and `isInPageTitle` says whether the page's `title` holds some words. */
export type Titles = {
    chapterTitle: string | null;
    storyTitle: string | null;
    siteName?: string;
    isInPageTitle?: (text: string) => boolean;
};

/** Credits and notes may come before the title, so a numbered one is looked for further down. */
const TITLE_REACH = { plain: 3, numbered: 10 };
const LONGEST_RENAMED_TITLE = 100;
const ENDS_AS_SENTENCE = /(?: \S+){3} \p{Ll}+[.!?]$/u;

function withoutLabel(title: string): string {
    return comparable(title.slice(findChapterLabel(title)?.end ?? 0)).replace(/^\d+/, '');
}

/** Whether a line only repeats the chapter's title, alone or with the story's title or its number. */
function repeatsChapterTitle(text: string, chapterTitle: string, storyTitle: string): boolean {
    const [line, title, name] = [comparable(text), comparable(chapterTitle), withoutLabel(chapterTitle)];
    const isLabelled = findChapterLabel(text)?.start === 0;
    return (
        title !== '' &&
        (line === title ||
            line === comparable(storyTitle) + title ||
            (name.length > 1 && withoutLabel(text) === name && (isLabelled || !/[.!?。”"]$/.test(text))))
    );
}

/** "Chapter 4: The Toll" is chapter 4's title, however the site words it. */
function renamesChapter(text: string, chapterTitle: string): boolean {
    const label = text.length < LONGEST_RENAMED_TITLE ? findChapterLabel(text) : null;
    return (
        label?.start === 0 &&
        !ENDS_AS_SENTENCE.test(text) &&
        label.number === findChapterLabel(chapterTitle)?.number &&
        /^(?:\.?$| ?[:：]| [-–—] )/.test(text.slice(label.end))
    );
}

/** How many lines stand above the chapter's own heading to name the book, as "Wren Ash · Salt Road" does. */
export function mastheadLength(paragraphs: Paragraph[], { chapterTitle, storyTitle }: Titles): number {
    const book = comparable(storyTitle ?? '');
    const heading = paragraphs
        .slice(0, TITLE_REACH.plain)
        .findIndex(({ text, role }) => role === 'heading' && repeatsChapterTitle(text, chapterTitle ?? '', ''));
    const namesBook = ({ text }: Paragraph) =>
        text.length < LONGEST_RENAMED_TITLE && !endsSentence(text) && comparable(text).includes(book);
    return book !== '' && heading > 0 && paragraphs.slice(0, heading).every(namesBook) ? heading : 0;
}

/** Whether a line that has `linesAbove` lines of story before it says only what the page's titles do. */
export function repeatsTitles({ text, role }: Paragraph, linesAbove: number, titles: Titles): boolean {
    const { chapterTitle, storyTitle, siteName, isInPageTitle } = titles;
    if (chapterTitle === null || linesAbove >= TITLE_REACH.numbered) {
        return false;
    }
    if (linesAbove >= TITLE_REACH.plain) {
        return findChapterLabel(text)?.start === 0 && repeatsChapterTitle(text, chapterTitle, storyTitle ?? '');
    }
    // A writer who opens with the story's own title means it to be read.
    const isSiteHeading =
        linesAbove === 0 &&
        comparable(text) !== comparable(storyTitle ?? '') &&
        (comparable(text) === siteName || (role === 'heading' && isInPageTitle?.(text) === true));
    return (
        repeatsChapterTitle(text, chapterTitle, storyTitle ?? '') || renamesChapter(text, chapterTitle) || isSiteHeading
    );
}
