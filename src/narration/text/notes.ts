import type { TextRange } from '@/models/text-range';

const LABEL = String.raw`(?:(?:T\/?L|T\/?N|TLN|E\/N|ED|PR|A\/N|[Tt]ranslator|[Ee]ditor|[Aa]uthor)(?:['’]s)?\s+[Nn]otes?|T\/?L|T\/?N|TLN|TL\/N|E\/N|A\/N|(?<=[([])(?:ED|PR|AN|EN))\s*\d*\s*[:：]`;
const NOTE_PARAGRAPH = new RegExp(String.raw`^\s*(?:\[\d{1,3}\]|\d{1,3}[.)]|[*¹²³⁴-⁹]+)?\s*${LABEL}`);
const INLINE_NOTE = new RegExp(String.raw`\(${LABEL}[^()]*\)|\[${LABEL}[^[\]]*\]`, 'g');

/** "noon.[2]" and "thirty li [1] before", but not "Level [5]" or "Charges: [3]". */
const REFERENCE =
    /(?<=\b[a-z]{3,20})\(\d\)|(?<=[^\s\d:[\]])\[(?:\d{1,3}|\*{1,3})\]|(?<=[.,!?”])\[[a-z]\]|(?<=(?:\b[a-z]{2,20}|[.,!?”"])\s)(?<!\b(?:level|rank|tier|to|of|at|is|was|by|the|read|number)\s)\[\d{1,2}\]/g;
const FARTHEST_REFERENCE = 40_000;

/** "[1] A unit of length" is a footnote where the text referred to it. Otherwise it may be a choice in a game's menu. */
function isFootnote(source: string, start: number, paragraph: string): boolean {
    const mark = /^\s*(\[\d{1,3}\]|[¹²³⁴-⁹†‡](?= ?\p{L}))/u.exec(paragraph)?.[1];
    if (!mark) {
        return false;
    }
    const before = source.slice(Math.max(0, start - FARTHEST_REFERENCE), start);
    const at = before.lastIndexOf(mark);
    return at > 0 && /\S ?$/.test(before.slice(Math.max(0, at - 2), at));
}

/** Footnotes, their marks and translators' notes in one paragraph: they are shown but not read. */
export function findNotes(source: string, range: TextRange): TextRange[] {
    const paragraph = source.slice(range.start, range.end);
    if (NOTE_PARAGRAPH.test(paragraph) || isFootnote(source, range.start, paragraph)) {
        return [range];
    }
    if (!/[[(]/.test(paragraph)) {
        return [];
    }
    return [...paragraph.matchAll(INLINE_NOTE), ...paragraph.matchAll(REFERENCE)].map(({ index, 0: note }) => ({
        start: range.start + index,
        end: range.start + index + note.length,
    }));
}
