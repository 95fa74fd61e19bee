import { TITLES } from './abbreviations';
import { pauseOfDecoration } from './decoration';
import { DANGLING_WORDS } from './vocabulary';

/** Nobody wraps text wider than this, so no more of a line is looked at. */
const WIDEST_WRAP = 200;
const NARROWEST_WRAP = 24;
const LINES_COMPARED = 8;

const LINE_END = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
const EDGE_SPACE = /^[\s\u200b\u2060]+|[\s\u200b\u2060]+$/g;
const CLOSED = /[.!?…:。！？\]】>~♪*"”’」』»)}—–-]$/;
const LABELLED = /^[^\s:][^:.!?"“]{0,24}: ?\S/;

const trim = (line: string) => line.replace(EDGE_SPACE, '');

function breaksMidSentence(line: string, next: string): boolean {
    if (!/\p{L}/u.test(line) || (LABELLED.test(next) && LABELLED.test(line) && line.length < 40)) {
        return false;
    }
    if (/^\p{Ll}/u.test(next)) {
        return !/[.!?\]]$/.test(line) || line.length >= 40;
    }
    const lastWord = line.slice(line.lastIndexOf(' ') + 1);
    const isTitle = /^\W?[A-Z][a-z]+\.$/.test(lastWord) && TITLES.has(lastWord.replace(/\W/g, '').toLowerCase());
    return (
        isTitle ||
        DANGLING_WORDS.has(lastWord) ||
        lastWord === '&' ||
        (line.length >= NARROWEST_WRAP && /\p{L}[,;]$/u.test(line))
    );
}

/** The width that these lines were wrapped to, or 0 where nothing shows that they were. */
function wrapWidth(lines: string[]): number {
    const isWrapped = lines.some((line, at) => !CLOSED.test(line) && breaksMidSentence(line, lines[at + 1] || '.'));
    const widest = Math.max(...lines.map((line) => line.length));
    return isWrapped && widest >= NARROWEST_WRAP && widest < WIDEST_WRAP ? widest : 0;
}

function linesAround(text: string, offset: number, reach: number): { before: string[]; after: string[] } {
    return {
        before: text
            .slice(Math.max(0, offset - reach), offset)
            .split(LINE_END)
            .slice(0, -1),
        after: text.slice(offset, offset + reach).split(LINE_END),
    };
}

/**
 * Whether the line that starts at `offset` starts a paragraph, or only follows a hard wrap. It looks at a few lines on
 * either side and no further, so the answer is cheap and is the same wherever reading began.
 */
export function startsParagraph(text: string, offset: number): boolean {
    if (text[offset - 2] === '\n' && text[offset - 1] === '\n') {
        return true;
    }
    const near = linesAround(text, offset, WIDEST_WRAP);
    const [rawLine = '', rawNext = ''] = [near.before.at(-1), near.after[0]];
    const [line, next] = [trim(rawLine), trim(rawNext)];
    // The wrap may leave only the marks that close a quotation for the next line.
    if (/^[—–….!?]*["”’]$/.test(next) && /[\p{L},]$/u.test(line)) {
        return false;
    }
    if (pauseOfDecoration(line) || pauseOfDecoration(next) || text[offset - 1] === '\u2029') {
        return true;
    }
    if (breaksMidSentence(line, next)) {
        return false;
    }
    const indent = /^(?:\t|\u3000| {2})/;
    if (near.before.length < 2 && offset > WIDEST_WRAP) {
        return true;
    }
    if (indent.test(rawNext) && !indent.test(rawLine)) {
        return true;
    }
    const wide = linesAround(text, offset, (WIDEST_WRAP * LINES_COMPARED) / 2);
    const lines = [...wide.before.slice(-LINES_COMPARED), ...wide.after.slice(0, LINES_COMPARED)].map(trim);
    const width = wrapWidth(lines);
    if (width === 0) {
        const isLongAndOpen =
            line.length >= 60 &&
            !CLOSED.test(line) &&
            !LABELLED.test(next) &&
            (!LABELLED.test(line) || (CLOSED.test(next) && next.length < NARROWEST_WRAP));
        return !(isLongAndOpen && /\p{Ll} \p{Ll}+ \p{Ll}/u.test(line));
    }
    const nextWordFitted = line.length + 1 + (next.split(' ')[0]?.length ?? 0) <= width;
    const isNewSpeaker =
        ((/["”’]$/.test(line) && /^["“‘]/.test(next)) || (CLOSED.test(line) && /^\p{Lu}\S*(?: \S+)?: /u.test(next))) &&
        !lines.slice(1, -1).includes('');
    return nextWordFitted || isNewSpeaker;
}
