import type { TextRange } from '@/models/text-range';

import type { Block } from './blocks';

/** A stretch of a block in one style: a word, a part of one, or what lies between two words. */
export type Run = TextRange & {
    /** The word that a press here means: its own, or the one before it. */
    word: TextRange;
    italic: boolean;
    bold: boolean;
    unspoken: boolean;
};

// Chinese and Japanese have no spaces, so there a word is what lies between two punctuation marks.
const WORD = /[\p{L}\p{N}\p{M}]+(?:['’-][\p{L}\p{N}\p{M}]+)*/gu;

/** Cuts a block at each word's start, each mark's edge, and the edges of `highlights`. The runs cover it exactly. */
export function findRuns(text: string, block: Block, highlights: (TextRange | null)[]): Run[] {
    const words = Array.from(text.slice(block.start, block.end).matchAll(WORD), (match) => ({
        start: block.start + match.index,
        end: block.start + match.index + match[0].length,
    }));
    const edges = new Set([block.end, ...words.map((word) => word.start)]);
    for (const range of [...block.marks, ...highlights]) {
        if (range) {
            edges.add(range.start).add(range.end);
        }
    }

    const runs: Run[] = [];
    let start = block.start;
    let wordIndex = 0;
    for (const end of [...edges].filter((edge) => edge > block.start && edge <= block.end).sort((a, b) => a - b)) {
        if (words[wordIndex + 1]?.start === start) {
            wordIndex++;
        }
        const kinds = block.marks.filter((mark) => mark.start <= start && mark.end >= end).map((mark) => mark.kind);
        runs.push({
            start,
            end,
            word: words[wordIndex] ?? { start, end: start },
            italic: kinds.includes('italic'),
            bold: kinds.includes('bold'),
            unspoken: kinds.includes('unspoken'),
        });
        start = end;
    }
    return runs;
}
