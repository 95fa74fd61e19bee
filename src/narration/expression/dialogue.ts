import type { Mood } from '../script';
import type { Cues } from './speech-cues';
import type { Wording } from './speech-words';

/** One quotation. `isTagged` says that a speech tag stands beside it, so that the author has had a say. */
export type Line = { cues: Cues; wording: Wording; isTagged: boolean; length: number };

/** What is going on around a line: action, heated speech and whispering, each from 0 up. */
export type Surroundings = { action: number; heat: number; hush: number };

export const QUIET_SURROUNDINGS: Surroundings = { action: 0, heat: 0, hush: 0 };

const SHORT_CALL = 60;
const LONG_SPEECH = 320;

/** The mood that a line's own tag, words and surroundings give it, or null where they leave it open. */
export function moodOfLine({ cues, wording, isTagged, length }: Line, around: Surroundings): Mood | null {
    const isExclaimed = wording.exclaimed > 0;
    const isCheerful = cues.cheer > 0 && cues.heat < 1;
    if (
        cues.whisper >= 1 ||
        (cues.soft + cues.whisper > 0 && wording.hush > 0) ||
        (cues.soft >= 1 && around.hush >= 0.5 && wording.heat < 1)
    ) {
        return 'whisper';
    }
    if (cues.shout >= 1 || wording.isInCapitals || (cues.shout > 0 && isExclaimed && !isCheerful)) {
        return 'shout';
    }
    const heat = cues.heat + wording.heat - cues.calm * 0.5 - wording.cheer * 0.3;
    if (isExclaimed && !isCheerful && cues.calm + cues.soft === 0) {
        const urgency =
            wording.alarm * 0.7 +
            Math.min(1, around.action / 2) * 0.9 +
            cues.calls * 0.6 +
            (wording.exclaimed === 1 && length < SHORT_CALL ? 0.3 : 0);
        const isHeldBack = isTagged && cues.calls === 0;
        const isOutburst = wording.alarm + cues.calls === 0 && heat >= 1;
        if (!isOutburst && urgency - wording.cheer * 0.7 - (isHeldBack ? 0.7 : 0) >= 1) {
            return 'shout';
        }
    }
    if (isCheerful && heat < 1.9) {
        return 'speech';
    }
    const support =
        heat >= 0.25
            ? Math.min(0.5, around.heat * 0.5 + around.action * 0.12) + (isExclaimed && heat >= 0.4 ? 0.25 : 0)
            : 0;
    if (cues.heat >= 1 || heat + support >= 0.95) {
        return 'intense';
    }
    if ((wording.hush > 0 && !isExclaimed) || (cues.soft + cues.whisper > 0 && around.hush >= 0.5)) {
        return 'whisper';
    }
    return cues.calm > 0 ? 'speech' : null;
}

/** A speaker keeps a manner until told otherwise, so an open line follows the line before it in its paragraph, or after. */
export function inheritMood(line: Line, neighbour: Mood | null, isSameSentence: boolean): Mood | null {
    if (neighbour === null || isSameSentence) {
        return neighbour;
    }
    if (neighbour === 'shout') {
        return line.wording.exclaimed > 0 ? 'shout' : null;
    }
    // Nobody keeps up a whisper or a snarl through a lecture.
    return line.isTagged ||
        line.length > LONG_SPEECH ||
        (neighbour === 'intense' && line.wording.cheer > line.wording.heat)
        ? null
        : neighbour;
}

/** An untagged answer in a whispered exchange is whispered too. */
export function moodOfOpenLine({ wording, isTagged }: Line, around: Surroundings): Mood {
    return !isTagged && wording.exclaimed === 0 && around.hush >= 1.3 ? 'whisper' : 'speech';
}
