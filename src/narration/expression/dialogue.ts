import type { Mood } from '../script';
import type { Cues } from './speech-cues';
import type { Wording } from './speech-words';

/** One quotation. `isTagged` says that a speech tag stands beside it, so that the author has had a say, and `isStressed` that it leans on a word. */
export type Line = { cues: Cues; wording: Wording; isTagged: boolean; isStressed: boolean; length: number };

/** What is going on around a line: action, heated speech and whispering, each from 0 up. */
export type Surroundings = { action: number; heat: number; hush: number };

export const QUIET_SURROUNDINGS: Surroundings = { action: 0, heat: 0, hush: 0 };

const SHORT_CALL = 60;
export const LONG_SPEECH = 320;

function isWhispered({ cues, wording }: Line, around: Surroundings): boolean {
    const isSoft = cues.soft + cues.whisper + cues.hiss > 0;
    return (
        cues.whisper >= 1 ||
        (isSoft && wording.hush > 0) ||
        (cues.soft + cues.hiss >= 1 && around.hush >= 0.5 && wording.heat < 1)
    );
}

/** Whether an exclamation that no tag calls a shout is a call at full voice. */
function isCall({ cues, wording, isTagged, length }: Line, around: Surroundings, heat: number): boolean {
    const isOutburst = wording.alarm + cues.calls === 0 && heat >= 1;
    if (isOutburst || cues.calm + cues.soft + cues.hiss > 0) {
        return false;
    }
    // One call does not make a shout of the speech around it.
    const alarm = wording.alarm * Math.min(1, (2 * SHORT_CALL) / length);
    const urgency =
        alarm * 0.7 +
        Math.min(1, around.action / 1.6) * 0.9 +
        Math.min(1, cues.calls) * 0.7 +
        (alarm > 0 ? Math.min(0.35, cues.heat) : 0) +
        (wording.exclaimed === 1 && length < SHORT_CALL ? 0.3 : 0);
    const isHeldBack = isTagged && cues.calls === 0;
    return urgency - wording.cheer * 0.7 - (isHeldBack ? 0.7 : 0) >= 0.99;
}

/** The mood that a line's own tag, words and surroundings give it, or null where they leave it open. */
export function moodOfLine(line: Line, around: Surroundings): Mood | null {
    const { cues, wording, length } = line;
    const isExclaimed = wording.exclaimed > 0;
    const isCheerful = cues.cheer > 0 && cues.heat < 1;
    const isAngryHiss = isExclaimed || cues.heat + wording.heat + around.heat >= 0.3;
    // A tag tells how a long speech began, and not how it went on.
    const toldHeat = (cues.heat + (isAngryHiss ? cues.hiss : 0)) * (length > LONG_SPEECH ? 0.7 : 1);
    const stress = line.isStressed && cues.heat >= 0.5 ? 0.4 : 0;
    const heat = toldHeat + wording.heat + stress - cues.calm * 0.5 - wording.cheer * 0.3;
    if (isWhispered(line, around)) {
        return 'whisper';
    }
    const isRaised = wording.isInCapitals && (isExclaimed || cues.printed === 0);
    if (cues.shout >= 1 || isRaised || (isExclaimed && !isCheerful && (cues.shout > 0 || isCall(line, around, heat)))) {
        return 'shout';
    }
    if (isCheerful && heat < 1.9) {
        return 'speech';
    }
    const support =
        heat >= 0.25
            ? Math.min(0.5, around.heat * 0.5 + around.action * 0.12) + (isExclaimed && heat >= 0.4 ? 0.25 : 0)
            : 0;
    if (toldHeat >= 1 || heat + support >= 0.94) {
        return 'intense';
    }
    const isHushing = wording.hush >= 1 && !isExclaimed && cues.calm === 0;
    if (isHushing || (cues.soft + cues.whisper > 0 && around.hush >= 0.5)) {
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
    if (neighbour === 'intense' && line.cues.heat >= 0.5) {
        return neighbour;
    }
    // Nobody keeps up a whisper or a snarl through a lecture.
    return line.isTagged ||
        line.length > LONG_SPEECH ||
        (neighbour === 'intense' && line.wording.cheer > line.wording.heat)
        ? null
        : neighbour;
}

/** A hiss with no anger near it is a whisper, and so is an untagged answer in a whispered exchange. */
export function moodOfOpenLine({ cues, wording, isTagged }: Line, around: Surroundings): Mood {
    const isHushed = cues.hiss >= 1 || (!isTagged && wording.exclaimed === 0 && around.hush >= 1.3);
    return isHushed ? 'whisper' : 'speech';
}
