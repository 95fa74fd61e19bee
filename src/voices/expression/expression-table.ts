import type { ExpressionLevel } from '@/models/settings';
import type { Mood, Pause, PhraseEnd } from '@/narration/script';

/** A change from plain reading: semitones, decibels, decibels, and the share by which words get longer. */
export type Delivery = { pitch: number; level: number; brightness: number; length: number };

// prettier-ignore
export const MOODS: Record<Mood, Delivery> = {
    narration: { pitch:  0,   level:  0,   brightness:  0,   length:  0 },
    speech:    { pitch:  1.5, level:  0.7, brightness:  0.5, length:  0 },
    action:    { pitch:  1.1, level:  1.9, brightness:  1.5, length:  0 },
    intense:   { pitch:  2.2, level:  2.6, brightness:  2.5, length:  0.09 },
    shout:     { pitch:  4.4, level:  3.6, brightness:  4,   length:  0.1 },
    whisper:   { pitch: -0.5, level: -6,   brightness: -1,   length:  0.05 },
    thought:   { pitch: -1.7, level: -2.6, brightness: -0.5, length:  0.04 },
    system:    { pitch: -2.1, level:  0,   brightness:  2,   length:  0.03 },
};

/** Added to the mood. */
// prettier-ignore
export const ACCENTS = {
    emphasis:    { pitch: 3.3, level: 2.8, brightness: 1.5, length:  0.24 },
    /** Every word of a phrase that ends in "!". */
    exclamation: { pitch: 0.3, level: 0.7, brightness: 0.5, length:  0.07 },
    /** A short action sentence lands like a blow, and a long one presses on. */
    shortAction: { pitch: 0.2, level: 0.7, brightness: 0.5, length:  0.12 },
    longAction:  { pitch: 0,   level: 0,   brightness: 0,   length: -0.05 },
    /** At the height of a scene, for action, intense and shouted words. It is small, so a long fight is no long shout. */
    climax:      { pitch: 0.6, level: 0.8, brightness: 1,   length:  0 },
} satisfies Record<string, Delivery>;

/** Where the voice has got to by the end of a phrase's last word. */
// prettier-ignore
export const ENDINGS = {
    question:    { pitch:  6,   level:  1, brightness:  0, length:  0.05 },
    trailingOff: { pitch: -1,   level: -7, brightness: -1, length:  0.25 },
    breakingOff: { pitch:  1.5, level:  2, brightness:  0, length: -0.2 },
} satisfies Record<string, Delivery>;

/** No sum of the rows above goes past these, where the voices begin to strain. */
export const CEILING: Delivery = { pitch: 4.8, level: 5.5, brightness: 5, length: 0.4 };

/** The semitones that emphasis still adds to a line that is already raised. */
export const LEAST_EMPHASIS_PITCH = 1.5;

export const SHORT_ACTION_WORDS = 7;

export const STRENGTH: Record<ExpressionLevel, number> = { off: 0, subtle: 0.5, full: 1 };

/** Seconds of silence after a sentence. */
export const PAUSES: Record<Pause, number> = { sentence: 0.36, paragraph: 0.62, beat: 1.05, heading: 1.1, scene: 1.7 };

/** Seconds of silence where a sentence has to be spoken in several breaths. */
export const BREATHS: Partial<Record<PhraseEnd, number>> & { other: number } = { '': 0.04, ',': 0.2, other: 0.32 };

/** The share by which a pause gets longer. */
export const PAUSE_CHANGES = { shortAction: 0.1, longAction: -0.35, trailingOff: 0.4, breakingOff: -0.8, climax: -0.2 };
