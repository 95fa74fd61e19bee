import type { TextRange } from '@/models/text-range';

import { keepRanges, type Paragraph } from './paragraph';
import { sentenceRanges } from './sentence-ends';

const LONGEST_PARAGRAPH = 6000;
const PIECE_LENGTH = 800;

/** Text with no sentence ends is cut at spaces, and text with no spaces anywhere between characters. */
function fallbackEnds(text: string, { start, end }: TextRange): number[] {
    const ends: number[] = [];
    for (let from = start; end - from > LONGEST_PARAGRAPH; from = ends.at(-1)!) {
        const cut = from + PIECE_LENGTH;
        const space = text.slice(cut, cut + PIECE_LENGTH).indexOf(' ');
        ends.push(space >= 0 ? cut + space + 1 : cut + (/[\udc00-\udfff]/.test(text.charAt(cut)) ? 1 : 0));
    }
    return [...ends, end];
}

/** Walks ranges that are in order, so that each piece is given only those that touch it. */
function rangesByPiece<Range extends TextRange>(ranges: Range[]): (end: number) => Range[] {
    const waiting = [...ranges].sort((a, b) => b.start - a.start);
    let carried: Range[] = [];
    return (end) => {
        const touching = carried;
        while (waiting.length > 0 && waiting.at(-1)!.start < end) {
            touching.push(waiting.pop()!);
        }
        carried = touching.filter((range) => range.end > end);
        return touching;
    };
}

function breakLongParagraph(paragraph: Paragraph): Paragraph[] {
    const { text } = paragraph;
    if (text.length <= LONGEST_PARAGRAPH) {
        return [paragraph];
    }
    const marksUpTo = rangesByPiece(paragraph.marks);
    const linksUpTo = rangesByPiece(paragraph.links);
    const pieces: Paragraph[] = [];
    let start = 0;
    for (const end of sentenceRanges(text).flatMap((sentence) => fallbackEnds(text, sentence))) {
        if (end - start >= PIECE_LENGTH || end === text.length) {
            pieces.push(keepRanges({ ...paragraph, marks: marksUpTo(end), links: linksUpTo(end) }, [{ start, end }]));
            start = end;
        }
    }
    return pieces;
}

/** A text that lost its line ends becomes paragraphs of a size that can be shown and split into chapters. */
export function breakLongParagraphs(paragraphs: Paragraph[]): Paragraph[] {
    const hasLong = paragraphs.some(({ text }) => text.length > LONGEST_PARAGRAPH);
    return hasLong ? paragraphs.flatMap(breakLongParagraph) : paragraphs;
}
