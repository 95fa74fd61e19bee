import type { ScriptSentence, ScriptWord } from './script';

function spokenForm(word: ScriptWord): string {
    return word.said.map(({ spelling }) => spelling).join(' ') + word.phraseEnd;
}

/** Its words from `first` to `last`, both included, as a sentence of their own. */
export function sliceSentence(sentence: ScriptSentence, first: number, last: number): ScriptSentence {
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
