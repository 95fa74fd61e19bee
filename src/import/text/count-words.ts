/** Kana and Chinese characters, as the inside of a character class. */
export const UNSPACED_LETTERS = '\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';

const PIECE_LENGTH = 20_000;
const SPACED_LETTER = '[0-9A-Za-z\\u00c0-\\u1fff\\uac00-\\ud7af]';
const WORD = new RegExp(`[${UNSPACED_LETTERS}]|${SPACED_LETTER}[^\\s${UNSPACED_LETTERS}]*`, 'g');

/** Words between spaces. A Chinese or Japanese character counts as one, as those languages' sites count. */
export function countWords(text: string): number {
    let count = 0;
    // A piece at a time, so that a whole book's words are never held at once.
    for (let start = 0; start < text.length;) {
        const lineEnd = text.indexOf('\n', start + PIECE_LENGTH);
        const end = lineEnd < 0 ? text.length : lineEnd;
        count += text.slice(start, end).match(WORD)?.length ?? 0;
        start = end;
    }
    return count;
}
