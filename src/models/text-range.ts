/** UTF-16 offsets into `Chapter.text`, end exclusive: the one address that every stage shares. */
export type TextRange = { start: number; end: number };

export function overlaps(range: TextRange | null, other: TextRange): boolean {
    return range !== null && range.start < other.end && other.start < range.end;
}
