import type { TextRange } from '@/models/text-range';

import type { Cue } from './tape';

export type LaneReport = {
    cue: Cue;
    word: TextRange | null;
    /** How far into the cue's clip. A system voice has none, and reports 0. */
    seconds: number;
    /** `resting` is the pause after the words, and `done` means that the lane has nothing left to sound. */
    phase: 'starting' | 'speaking' | 'starved' | 'resting' | 'done' | 'failed';
};

/** Sounds an unbroken run of cues through one device: the sample queue, or the speech engine. */
export type Lane = {
    /** Keeps the device fed and says what is audible. It passes at most one cue a call, so none goes unreported. */
    step(): LaneReport;
    /** Whether the device has been handed any of this cue. */
    holds(cue: Cue): boolean;
    /** Takes back from the device whatever follows the audible cue. */
    retract(): void;
    setSpeed(speed: number): void;
    close(): void;
};
