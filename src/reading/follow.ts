import type { TextRange } from '@/models/text-range';

/** Heights on the page, in points. */
export type FollowView = {
    scrollTop: number;
    height: number;
    sentenceTop: number;
    sentenceBottom: number;
    wordTop: number;
};

// As shares of the view's height.
const HIGHEST = 0.06;
const RESTING = 0.2;
const LOWEST = 0.75;

/** Where `offset` lies in a block that is laid out at `box`. Lines are even enough for this to be right within one or two. */
export function heightOf(offset: number, block: TextRange, box: { y: number; height: number }): number {
    const share = (offset - block.start) / (block.end - block.start);
    return box.y + box.height * Math.min(1, Math.max(0, share));
}

/** Where to scroll to keep the voice in view, or null to stay: the page moves in a few steps, not at every line. */
export function followingScrollTop({
    scrollTop,
    height,
    sentenceTop,
    sentenceBottom,
    wordTop,
}: FollowView): number | null {
    const sentenceFits = sentenceBottom - sentenceTop <= height * (LOWEST - RESTING);
    const top = sentenceFits ? sentenceTop : wordTop;
    const bottom = sentenceFits ? sentenceBottom : wordTop;
    if (top >= scrollTop + height * HIGHEST && bottom <= scrollTop + height * LOWEST) {
        return null;
    }
    const target = Math.max(0, top - height * RESTING);
    return Math.abs(target - scrollTop) < 1 ? null : target;
}
