import type { Chapter } from '@/models/chapter';
import type { ScriptSentence, ScriptWord } from '@/narration/script';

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
export const MAX_LINE_CHARACTERS = 3000;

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

function spokenForm(word: ScriptWord): string {
    return word.said.map(({ spelling }) => spelling).join(' ') + word.phraseEnd;
}

/** As much of the sentence as fits in a line, from the first word that ends after `offset`. Null if none is said. */
export function partFrom(sentence: ScriptSentence, offset: number): ScriptSentence | null {
    const first = offset <= sentence.start ? 0 : sentence.words.findIndex((w) => w.end > offset && w.said.length > 0);
    if (!sentence.words[first]) {
        return null;
    }
    const last = lastFittingWord(sentence, first);
    const following = sentence.words[last + 1];
    if (first === 0 && !following) {
        return sentence;
    }
    const words = sentence.words.slice(first, last + 1);
    const textStart = first === 0 ? 0 : words[0]!.systemStart;
    return {
        ...sentence,
        start: first === 0 ? sentence.start : words[0]!.start,
        end: following ? following.start : sentence.end,
        spoken: words.map(spokenForm).join(' '),
        systemText: sentence.systemText.slice(textStart, following?.systemStart),
        pauseAfter: following ? 'sentence' : sentence.pauseAfter,
        words: words.map((word) => ({ ...word, systemStart: word.systemStart - textStart })),
    };
}
