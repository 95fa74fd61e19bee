import type { Mark } from '@/models/chapter';
import type { Pronunciation } from '@/models/dictionary-entry';
import type { TextRange } from '@/models/text-range';

export type Mood = 'narration' | 'action' | 'speech' | 'intense' | 'shout' | 'whisper' | 'thought' | 'system';

export type Pause = 'sentence' | 'paragraph' | 'beat' | 'heading' | 'scene';

/** How a phrase ends after a word. `…` trails off and `—` breaks off; within a sentence both are a short break. */
export type PhraseEnd = '' | ',' | ';' | '.' | '?' | '!' | '…' | '—';

/** One word as it is said. `phonemes` is ARPAbet with stress digits, as "R EH1 D", and empty outside English. */
export type SpokenWord = { spelling: string; phonemes: string };

/** One written token, without the punctuation around it. */
export type ScriptWord = TextRange & {
    /** "120" is said as three words. Empty where the token is silent, or is said as part of an earlier one. */
    said: SpokenWord[];
    /** All of `said`'s phonemes. */
    phonemes: string;
    phraseEnd: PhraseEnd;
    mood: Mood;
    emphasis: boolean;
    /** Where this token begins in the sentence's `systemText`. */
    systemStart: number;
};

/** The unit that is highlighted. It always has something to say: decoration only lengthens the pause before it. */
export type ScriptSentence = TextRange & {
    /** Numbers, symbols, abbreviations and dictionary terms written out. */
    spoken: string;
    /** What a system voice is given: `spoken`, with respellings. */
    systemText: string;
    pauseAfter: Pause;
    /** From 0 to 1: how far the scene around this sentence has built up. */
    intensity: number;
    words: ScriptWord[];
};

export type ScriptSource = { text: string; marks: Mark[]; language: string };

/** A chapter's script, worked out lazily. A sentence is the same whichever offset reading began at. */
export type Script = {
    /** The sentence that holds `offset`, else the next one. `sentenceAt(sentence.end)` walks forward. */
    sentenceAt(offset: number): ScriptSentence | null;
    /** The last sentence that ends at or before `offset`. `sentenceBefore(sentence.start)` walks back. */
    sentenceBefore(offset: number): ScriptSentence | null;
};

export type Narrator = {
    /** Pass the same `dictionary` array again and its index is reused. */
    script(source: ScriptSource, dictionary?: readonly Pronunciation[]): Script;
};
