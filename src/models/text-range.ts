/** UTF-16 offsets into `Chapter.text`, end exclusive: the one address that every stage shares. */
export type TextRange = { start: number; end: number };
