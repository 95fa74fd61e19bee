import { UNSPACED_LETTERS } from '../../text/count-words';
import { linkedLength } from '../../text/paragraph';
import { endsSentence } from '../../text/sentence-ends';
import type { Line } from '../layout/layout';

const DENSE_SCRIPT = new RegExp(`[${UNSPACED_LETTERS}\\uac00-\\ud7af]`);
const LONG_LINE = 120;
const COPYRIGHT = /^(?:©|Copyright (?:©|\(c\)|\d))/;

export function isMostlyLinks(line: Line): boolean {
    return line.links.length > 0 && linkedLength(line) * 2 > line.text.length;
}

/** How much story a line looks like, in about as many units as an English line has characters. */
export function proseWeight(line: Line): number {
    const { text, role } = line;
    if (role !== null || isMostlyLinks(line)) {
        return 0;
    }
    // An unmarked footer must not outweigh a chapter of a few words.
    if (COPYRIGHT.test(text)) {
        return 1;
    }
    const length = (text.length - linkedLength(line)) * (DENSE_SCRIPT.test(text.slice(0, 6)) ? 2.5 : 1);
    return endsSentence(text) ? length : length * (length > LONG_LINE ? 0.7 : 0.25);
}
