import type { Box, Line } from '../layout/layout';

/** The lines from `firstLine` up to `endLine`, all inside `box`. */
export type Stretch = { box: Box; firstLine: number; endLine: number };

/** Measures of any run of a page's lines. */
export type Scale = {
    lines: Line[];
    /** From 0 to 1: how far the names around a box allow that it is story. */
    trustOf(box: Box): number;
    weightOf(firstLine: number, endLine: number): number;
    linkLinesIn(firstLine: number, endLine: number): number;
};

export function wholeBox(box: Box): Stretch {
    return { box, firstLine: box.firstLine, endLine: box.endLine };
}
