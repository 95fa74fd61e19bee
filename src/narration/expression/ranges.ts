import { overlaps, type TextRange } from '@/models/text-range';

/** The parts of `range` that none of `taken` covers. `taken` is in order. */
export function subtract(range: TextRange, taken: readonly TextRange[]): TextRange[] {
    const parts: TextRange[] = [];
    let start = range.start;
    for (const hole of taken.filter((other) => overlaps(range, other))) {
        parts.push({ start, end: hole.start });
        start = Math.max(start, hole.end);
    }
    return [...parts, { start, end: range.end }].filter((part) => part.end > part.start);
}

export function inOrder<Range extends TextRange>(ranges: Range[]): Range[] {
    return ranges.sort((a, b) => a.start - b.start);
}

/** As the vocabularies expect it: lower case, straight apostrophes, and no stars for italics. */
export function plainText(text: string, { start, end }: TextRange): string {
    return text.slice(start, end).toLowerCase().replace(/’/g, "'").replace(/[*_]/g, '');
}
