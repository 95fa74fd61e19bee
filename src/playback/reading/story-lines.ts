import type { Chapter } from '@/models/chapter';
import type { Pronunciation } from '@/models/dictionary-entry';
import type { Narrator, Script, ScriptSentence } from '@/narration/script';

import { partFrom, type Line, type LineSource } from './line';
import { unreadableAt, type Unreadable } from './unreadable';

export type Narration = { narrator: Narrator; language: string; dictionary: readonly Pronunciation[] };

export type StoryLines = {
    scriptOf(chapter: Chapter): Script;
    unreadableAt(chapter: Chapter, offset: number): Unreadable;
    /** The line that starts at the word at `offset`. There is none in a long unreadable stretch. */
    textAt(chapter: Chapter, offset: number): Line | null;
    /** The chapter's title, which leads into the text at `offset`. */
    titleBefore(chapter: Chapter, offset: number): Line | null;
    /** Null at the chapter's end, and before a long unreadable stretch. */
    after(line: Line): Line | null;
};

function partAt(script: Script, offset: number): Pick<Line, 'sentence' | 'said'> | null {
    for (let sentence = script.sentenceAt(offset); sentence; sentence = script.sentenceAt(sentence.end)) {
        const said = partFrom(sentence, offset);
        if (said) {
            return { sentence, said };
        }
    }
    return null;
}

function lettersOf(text: string): string {
    return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function opensWithItsTitle(chapter: Chapter): boolean {
    const firstParagraph = chapter.text.slice(0, chapter.title.length * 2 + 20).split('\n')[0]!;
    return lettersOf(firstParagraph) === lettersOf(chapter.title);
}

export function createStoryLines({ narrator, language, dictionary }: Narration): StoryLines {
    const scripts = new WeakMap<Chapter, Script>();

    function scriptOf(chapter: Chapter): Script {
        const script = scripts.get(chapter) ?? narrator.script({ ...chapter, language }, dictionary);
        scripts.set(chapter, script);
        return script;
    }

    const isBlocked = (chapter: Chapter, offset: number) => unreadableAt(chapter, offset, language) === 'long';
    const isOver = (chapter: Chapter, offset: number) =>
        !partAt(scriptOf(chapter), offset) && !isBlocked(chapter, offset);

    function textAt(chapter: Chapter, offset: number): Line | null {
        const part = isBlocked(chapter, offset) ? null : partAt(scriptOf(chapter), offset);
        return part && { ...part, chapter, kind: 'text', endsChapter: isOver(chapter, part.said.end) };
    }

    function titleAt(chapter: Chapter, offset: number, leadsTo: number): Line | null {
        const script = narrator.script({ text: chapter.title, marks: [], language }, dictionary);
        const part = partAt(script, offset);
        if (!part) {
            return textAt(chapter, leadsTo);
        }
        const isLast = !partAt(script, part.said.end);
        const said: ScriptSentence = isLast ? { ...part.said, pauseAfter: 'heading' } : part.said;
        return { ...part, said, chapter, kind: 'title', leadsTo, endsChapter: isLast && isOver(chapter, leadsTo) };
    }

    function titleBefore(chapter: Chapter, offset: number): Line | null {
        const isAtStart = !scriptOf(chapter).sentenceBefore(offset);
        return isAtStart && opensWithItsTitle(chapter) ? textAt(chapter, offset) : titleAt(chapter, 0, offset);
    }

    function after({ chapter, kind, said, leadsTo = 0 }: Line): Line | null {
        if (!chapter) {
            return null;
        }
        return kind === 'title' ? titleAt(chapter, said.end, leadsTo) : textAt(chapter, said.end);
    }

    return {
        scriptOf,
        textAt,
        titleBefore,
        after,
        unreadableAt: (chapter, offset) => unreadableAt(chapter, offset, language),
    };
}

/** The lines of a text that is in no chapter. */
export function asideLines(text: string, { narrator, language, dictionary }: Narration) {
    const script = narrator.script({ text, marks: [], language }, dictionary);

    function lineAt(offset: number): Line | null {
        const part = partAt(script, offset);
        return part && { ...part, chapter: null, kind: 'aside', endsChapter: false };
    }

    const source: LineSource = { after: (line) => lineAt(line.said.end) };
    return { first: lineAt(0), source };
}
