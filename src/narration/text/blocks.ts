import type { TextRange } from '@/models/text-range';

import { cleanText } from './clean-text';
import { startsParagraph } from './line-ends';
import { rememberRecent } from './recent';
import { sentenceStarts } from './sentence-starts';

/** A paragraph, or a part of a very long one, with the space after it. Blocks cover a text without gaps. */
export type Block = TextRange & { startsParagraph: boolean; endsParagraph: boolean };

export type BlockFinder = (offset: number) => Block | null;

/**
 * Boundaries are found for one cell of the text at a time, from what lies near that cell alone. So any offset is as
 * cheap to reach as the first, and gives the same blocks.
 */
const CELL = 768;
const CONTEXT = 120;
const LAST_LINE_END = /[\n\r\f\v\u0085\u2028\u2029](?=[^\S\n\r\f\v\u2028\u2029]*(?:\S|$))/g;

function paragraphStartsIn(text: string, cell: number): number[] {
    const from = cell * CELL;
    return [...text.slice(from, from + CELL + 1).matchAll(LAST_LINE_END)]
        .map((match) => from + match.index + 1)
        .filter((start) => start <= from + CELL && start < text.length && startsParagraph(text, start));
}

/** Where to cut a paragraph that runs through this whole cell: at a sentence, and outside speech if it can be. */
function cutIn(text: string, cell: number, language: string): number {
    const from = cell * CELL;
    const clean = cleanText(text, { start: from - CONTEXT, end: from + CELL + CONTEXT });
    const isInCell = (offset: number) => offset > from && offset <= from + CELL;
    const starts = sentenceStarts(clean.text, language).filter((start) => isInCell(clean.sourceStart(start)));
    const outsideSpeech = starts.find((start) => /^[^"“”「」]*(?:[“「]|(?:^| )"\S|$)/.test(clean.text.slice(start)));
    const best = outsideSpeech ?? starts[0];
    if (best !== undefined) {
        return clean.sourceStart(best);
    }
    const space = text.slice(from, from + CELL).search(/\s\S/);
    const splitsPair = /[\udc00-\udfff]/.test(text[from + 1] ?? '');
    return from + (space >= 0 ? space + 1 : splitsPair ? 2 : 1);
}

export function createBlockFinder(text: string, language: string): BlockFinder {
    const paragraphStarts = rememberRecent(16, (cell: number) => paragraphStartsIn(text, cell));
    const boundaries = rememberRecent(16, (cell: number): number[] => {
        const starts = paragraphStarts(cell);
        const isInLongParagraph =
            starts.length === 0 &&
            cell > 0 &&
            (cell + 1) * CELL < text.length &&
            paragraphStarts(cell - 1).length === 0;
        return isInLongParagraph ? [cutIn(text, cell, language)] : starts;
    });
    const cellOf = (boundary: number) => Math.floor((boundary - 1) / CELL);
    const isParagraphEdge = (offset: number) =>
        offset === 0 || offset === text.length || paragraphStarts(cellOf(offset)).includes(offset);

    return (offset) => {
        if (offset < 0 || offset >= text.length) {
            return null;
        }
        let start: number | undefined;
        for (let cell = cellOf(offset); start === undefined && cell >= 0; cell--) {
            start = boundaries(cell)
                .filter((boundary) => boundary <= offset)
                .at(-1);
        }
        let end: number | undefined;
        for (let cell = cellOf(offset + 1); end === undefined && cell * CELL < text.length; cell++) {
            end = boundaries(cell).find((boundary) => boundary > offset);
        }
        const range = { start: start ?? 0, end: end ?? text.length };
        return { ...range, startsParagraph: isParagraphEdge(range.start), endsParagraph: isParagraphEdge(range.end) };
    };
}

export function* walkBlocks(text: string, language: string): Generator<Block> {
    const blockAt = createBlockFinder(text, language);
    for (let block = blockAt(0); block; block = blockAt(block.end)) {
        yield block;
    }
}
