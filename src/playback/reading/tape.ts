import { SAMPLE_RATE, type TimedWord, type VoiceOption } from '@/voices/voice';

import { usualSeconds } from '../usual-pace';
import type { Line, LineSource } from './line';

/** What a rendered voice has made of a line so far. */
export type Clip = {
    option: VoiceOption;
    chunks: Float32Array[];
    words: TimedWord[];
    sampleCount: number;
    isComplete: boolean;
    /** The silence to add after it, which makes up the scripted pause. */
    pauseSeconds: number;
};

export type Cue = {
    line: Line;
    /** Null until it is decided how the line will sound. */
    sound: Clip | 'system' | null;
    previous: Cue | null;
    next: Cue | null;
    /** The dictionary or the voice changed while it was audible, so it is not played a second time. */
    isOutdated: boolean;
};

/** The lines around the listener, with their sound. It grows on demand, and keeps enough of the past for a skip back. */
export type Tape = {
    first: Cue;
    after(cue: Cue): Cue | null;
    forgetBefore(cue: Cue): void;
};

const HISTORY_SECONDS = 35;

export function clipOf(cue: Cue): Clip | null {
    return cue.sound === 'system' ? null : cue.sound;
}

export function speechSeconds(clip: Clip): number {
    return clip.sampleCount / SAMPLE_RATE;
}

/** With its pause. It is exact once the cue is rendered. */
export function secondsOf(cue: Cue): number {
    const clip = clipOf(cue);
    if (clip?.isComplete) {
        return speechSeconds(clip) + clip.pauseSeconds;
    }
    return usualSeconds(cue.line.said.systemText);
}

export function createTape(firstLine: Line, lines: LineSource): Tape {
    const makeCue = (line: Line, previous: Cue | null): Cue => {
        return { line, sound: null, previous, next: null, isOutdated: false };
    };

    const tape: Tape = {
        first: makeCue(firstLine, null),
        after(cue) {
            if (!cue.next) {
                const line = lines.after(cue.line);
                cue.next = line && makeCue(line, cue);
            }
            return cue.next;
        },
        forgetBefore(cue) {
            let oldest = cue;
            for (let kept = 0; oldest.previous && kept < HISTORY_SECONDS; kept += secondsOf(oldest)) {
                oldest = oldest.previous;
            }
            oldest.previous = null;
            tape.first = oldest;
        },
    };
    return tape;
}
