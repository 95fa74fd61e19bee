import { UNSPACED_LETTERS } from './count-words';
import { endsSentence } from './sentence-ends';
import { tidyText } from './tidy-text';

const NARROWEST_WRAP = 30;
const WIDEST_WRAP = 140;
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const WIDE = new RegExp(`[${UNSPACED_LETTERS}\\u3001-\\u303f\\uff01-\\uff5e]`);
const STARTS_LOWER_CASE = /^\p{Ll}/u;

type TypedLine = { text: string; indent: number; columns: number };

function typedLine(raw: string): TypedLine {
    const text = tidyText(raw).trim();
    const indent = text ? raw.length - raw.trimStart().length : 0;
    return { text, indent, columns: raw.trimEnd().length * (WIDE.test(text.slice(0, 3)) ? 2 : 1) };
}

/** How wide `line` would be with the first word of `next` on it. */
function widthWithNextWord(line: TypedLine, next: TypedLine): number {
    const space = next.text.indexOf(' ');
    const word = WIDE.test(next.text.charAt(0)) ? 3 : space < 0 ? next.text.length : space;
    return line.columns + 1 + word;
}

export function breaksMidSentence(line: string, next: string): boolean {
    return !endsSentence(line) && (STARTS_LOWER_CASE.test(next) || WIDE.test(line.slice(-1)));
}

/** The column that the text was wrapped at, or null where its lines are paragraphs or verse. */
function wrapWidth(lines: TypedLine[]): number | null {
    const widths = lines.flatMap(({ text, columns }) => (text.includes(' ') || WIDE.test(text) ? [columns] : []));
    const width = widths.sort((a, b) => a - b)[Math.floor(widths.length * 0.98)] ?? 0;
    if (width < NARROWEST_WRAP || width > WIDEST_WRAP) {
        return null;
    }
    let full = 0;
    let broken = 0;
    lines.forEach((line, index) => {
        const next = lines[index + 1];
        if (next?.text && widthWithNextWord(line, next) > width * 0.9) {
            full += 1;
            broken += breaksMidSentence(line.text, next.text) ? 1 : 0;
        }
    });
    return broken > 0 && broken >= full * 0.3 ? width : null;
}

/** The paragraphs of typed text, whether blank lines or single line ends part them, and whether or not it is wrapped. */
export function undoHardWraps(text: string): string[] {
    const lines = text.split(LINE_END).map(typedLine);
    const width = wrapWidth(lines);
    if (width === null) {
        return lines.map((line) => line.text).filter(Boolean);
    }
    const gaps = lines.filter((line, index) => !line.text && lines[index - 1]?.text && lines[index + 1]?.text).length;
    const hasBlankLines = gaps * 40 >= lines.length;
    const hasIndents =
        lines.filter((line, index) => line.indent > (lines[index + 1]?.indent ?? Infinity)).length * 20 > lines.length;

    const runsOn = (line: TypedLine, next: TypedLine): boolean => {
        const reach = widthWithNextWord(line, next);
        if (hasBlankLines || breaksMidSentence(line.text, next.text)) {
            return reach > width * 0.7;
        }
        const startsSpeech = !hasIndents && endsSentence(line.text) && /^["“‘「—]/.test(next.text);
        return reach > width && next.indent <= line.indent && !startsSpeech;
    };

    const paragraphs: string[] = [];
    let paragraph = '';
    lines.forEach((line, index) => {
        const next = lines[index + 1];
        paragraph += line.text;
        if (line.text && next?.text && runsOn(line, next)) {
            const isUnspaced = WIDE.test(line.text.slice(-1)) || /\S[-—]$/.test(line.text.slice(-2));
            paragraph += isUnspaced ? '' : ' ';
        } else if (paragraph) {
            paragraphs.push(paragraph);
            paragraph = '';
        }
    });
    return paragraphs;
}
