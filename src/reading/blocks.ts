import type { Mark } from '@/models/chapter';
import type { TextRange } from '@/models/text-range';

export type BlockKind = 'prose' | 'heading' | 'sceneBreak' | 'system';

/** One paragraph of the reading page. */
export type Block = TextRange & { kind: BlockKind; marks: Mark[] };

// A paragraph is laid out whole at each step of the highlight, so a wall of text is drawn in parts.
const LONGEST_BLOCK = 4000;
const CUTS = [/^[^]*(?:[.!?…]["'”’»]*\s+|[。！？][」』”]*)/, /^[^]*\s/, /^[^]*[^\ud800-\udbff]/];

function blockEnd(text: string, start: number, lineEnd: number): number {
    if (lineEnd - start <= LONGEST_BLOCK) {
        return lineEnd;
    }
    const room = text.slice(start, start + LONGEST_BLOCK);
    const lengths = CUTS.map((cut) => cut.exec(room)?.[0].length ?? 0);
    return start + (lengths.find((length) => length > LONGEST_BLOCK / 2) ?? LONGEST_BLOCK);
}

function kindOf({ start, end }: TextRange, marks: Mark[]): BlockKind {
    for (const mark of marks) {
        const isBlockMark = mark.kind === 'heading' || mark.kind === 'sceneBreak' || mark.kind === 'system';
        if (isBlockMark && mark.start <= start && mark.end >= end) {
            return mark.kind as BlockKind;
        }
    }
    return 'prose';
}

/** A chapter's paragraphs, each with the marks that touch it. */
export function findBlocks(text: string, marks: readonly Mark[]): Block[] {
    const blocks: Block[] = [];
    let open: Mark[] = [];
    let nextMark = 0;
    let lineEnd = -1;
    let start = 0;
    while (start < text.length) {
        if (start > lineEnd) {
            const lineBreak = text.indexOf('\n', start);
            lineEnd = lineBreak === -1 ? text.length : lineBreak;
        }
        if (start === lineEnd) {
            start++;
            continue;
        }
        const range = { start, end: blockEnd(text, start, lineEnd) };
        open = open.filter((mark) => mark.end > range.start);
        for (let mark = marks[nextMark]; mark && mark.start < range.end; mark = marks[++nextMark]) {
            open.push(mark);
        }
        blocks.push({ ...range, kind: kindOf(range, open), marks: open });
        start = range.end;
    }
    return blocks;
}

/** The block that holds `offset`, else the last one before it. */
export function blockIndexAt(blocks: readonly TextRange[], offset: number): number {
    let low = 0;
    let high = blocks.length - 1;
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if ((blocks[middle]?.start ?? 0) <= offset) {
            low = middle;
        } else {
            high = middle - 1;
        }
    }
    return low;
}
