import type { ChapterContent, Mark, SupportLink } from '@/models/chapter';
import type { TextRange } from '@/models/text-range';

export const PARAGRAPH_GAP = '\n\n';

export type LinkRange = TextRange & { href: string };

/** The unit that cleaning works on, whether it came from markup or a paste. Ranges are offsets into `text`. */
export type Paragraph = {
    text: string;
    role: 'heading' | 'sceneBreak' | 'system' | 'unspoken' | null;
    marks: Mark[];
    links: LinkRange[];
    /** The numbers of footnotes that markup referred to here. Their marks are not in `text`. */
    noteMarks?: string[];
};

export function plainParagraph(text: string): Paragraph {
    return { text, role: null, marks: [], links: [] };
}

export function linkedLength({ links }: Paragraph): number {
    return links.length === 0 ? 0 : links.reduce((length, { start, end }) => length + end - start, 0);
}

/** The part of a paragraph that `ranges` cover, with its marks and links moved to match. `ranges` are in order. */
export function keepRanges(paragraph: Paragraph, ranges: TextRange[]): Paragraph {
    const kept: Paragraph = { ...plainParagraph(''), role: paragraph.role, noteMarks: paragraph.noteMarks };
    for (const range of ranges) {
        const piece = paragraph.text.slice(range.start, range.end);
        const words = piece.trim();
        if (!words) {
            continue;
        }
        const start = range.start + piece.indexOf(words);
        if (kept.text && paragraph.text[start - 1] === ' ' && !/^[,.;:!?)]/.test(words)) {
            kept.text += ' ';
        }
        const move = <Range extends TextRange>(all: Range[]) =>
            movedRanges(all, { start, end: start + words.length }, kept.text.length - start);
        move(paragraph.marks).forEach((mark) => kept.marks.push(mark));
        move(paragraph.links).forEach((link) => kept.links.push(link));
        kept.text += words;
    }
    return kept;
}

export function cutRanges(paragraph: Paragraph, cuts: TextRange[]): Paragraph {
    const ranges: TextRange[] = [];
    let start = 0;
    for (const cut of [...cuts].sort((a, b) => a.start - b.start)) {
        ranges.push({ start, end: Math.max(start, cut.start) });
        start = Math.max(start, cut.end);
    }
    return keepRanges(paragraph, [...ranges, { start, end: paragraph.text.length }]);
}

/** `pattern` must be global. Returns the same paragraph where nothing matches. */
export function cutMatches(paragraph: Paragraph, pattern: RegExp): Paragraph {
    if (paragraph.text.search(pattern) < 0) {
        return paragraph;
    }
    return cutRanges(paragraph, [...paragraph.text.matchAll(pattern)].map(rangeOfMatch));
}

export function rangeOfMatch(match: RegExpExecArray): TextRange {
    return { start: match.index, end: match.index + match[0].length };
}

function movedRanges<Range extends TextRange>(ranges: Range[], within: TextRange, shift: number): Range[] {
    return ranges
        .filter(({ start, end }) => start < within.end && end > within.start)
        .map((range) => ({
            ...range,
            start: Math.max(range.start, within.start) + shift,
            end: Math.min(range.end, within.end) + shift,
        }));
}

export function toContent(paragraphs: Paragraph[], supportLinks: SupportLink[]): ChapterContent {
    const marks: Mark[] = [];
    let offset = 0;
    for (const paragraph of paragraphs) {
        if (paragraph.role) {
            marks.push({ kind: paragraph.role, start: offset, end: offset + paragraph.text.length });
        }
        for (const { kind, start, end } of paragraph.marks) {
            marks.push({ kind, start: offset + start, end: offset + end });
        }
        offset += paragraph.text.length + PARAGRAPH_GAP.length;
    }
    marks.sort((a, b) => a.start - b.start);
    return { text: paragraphs.map(({ text }) => text).join(PARAGRAPH_GAP), marks, supportLinks };
}
