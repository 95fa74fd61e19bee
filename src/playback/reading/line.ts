import type { Chapter } from '@/models/chapter';
import type { ScriptSentence } from '@/narration/script';
import { sliceSentence } from '@/narration/slice-sentence';

/** One thing that a voice is asked to say. */
export type Line = {
    /** Null for what belongs to no chapter: a preview, or the closing words. */
    chapter: Chapter | null;
    /** Only in a `text` line do offsets point into the chapter's text. */
    kind: 'title' | 'text' | 'aside';
    sentence: ScriptSentence;
    /** The sentence, or the part of it that this line covers. */
    said: ScriptSentence;
    /** In a title, the offset in the text at which reading goes on. */
    leadsTo?: number;
    endsChapter: boolean;
};

/** Lines in reading order. */
export type LineSource = {
    /** Null at the end, and while the next chapter is not at hand. */
    after(line: Line): Line | null;
};

// Android's engine refuses an utterance of more than 4,000 characters.
const MAX_LINE_CHARACTERS = 3000;

function lastFittingWord(sentence: ScriptSentence, first: number): number {
    const { words, systemText } = sentence;
    const limit = words[first]!.systemStart + MAX_LINE_CHARACTERS;
    if (systemText.length <= limit) {
        return words.length - 1;
    }
    let last = first;
    while (last + 2 < words.length && words[last + 2]!.systemStart <= limit) {
        last++;
    }
    return last;
}

/** As much of the sentence as fits in a line, from the first word that ends after `offset`. Null if none is said. */
export function partFrom(sentence: ScriptSentence, offset: number): ScriptSentence | null {
    const first = offset <= sentence.start ? 0 : sentence.words.findIndex((w) => w.end > offset && w.said.length > 0);
    return sentence.words[first] ? sliceSentence(sentence, first, lastFittingWord(sentence, first)) : null;
}
