import type { TextRange } from '@/models/text-range';

import { endsSentence } from '../../text/sentence-ends';
import { breaksMidSentence } from '../../text/undo-hard-wraps';
import type { Line } from '../layout/layout';

const SHORTEST_FULL_LINE = 40;
const LONGEST_FULL_LINE = 140;

function append(line: Line, next: Line): void {
    const shift = line.text.length + 1;
    const move = <Range extends TextRange>(range: Range) => ({
        ...range,
        start: range.start + shift,
        end: range.end + shift,
    });
    line.text += ` ${next.text}`;
    line.marks.push(...next.marks.map(move));
    line.links.push(...next.links.map(move));
}

/** Mends sentences that a `br` cuts at every line, as in a hard-wrapped file that was pasted into a page. */
export function joinWrappedLines(lines: Line[]): Line[] {
    const runsOn = (line: Line, next: Line | undefined) =>
        next?.box === line.box &&
        !next.role &&
        !line.role &&
        line.text.length >= SHORTEST_FULL_LINE &&
        line.text.length <= LONGEST_FULL_LINE &&
        !endsSentence(line.text);
    const broken = lines.filter(
        (line, index) =>
            runsOn(line, lines[index + 1]) &&
            line.text.includes(' ') &&
            breaksMidSentence(line.text, lines[index + 1]!.text),
    );
    if (broken.length < 3 || broken.length * 5 < lines.length) {
        return lines;
    }
    const joined: Line[] = [];
    lines.forEach((line, index) => {
        if (index > 0 && runsOn(lines[index - 1]!, line)) {
            append(joined.at(-1)!, line);
        } else {
            joined.push({ ...line, marks: [...line.marks], links: [...line.links] });
        }
    });
    return joined;
}
