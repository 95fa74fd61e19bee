/** Kana and Chinese characters, as the inside of a character class. */
export const UNSPACED_LETTERS = '\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';

const SPACED_LETTERS = '0-9A-Za-z\\u00c0-\\u1fff\\uac00-\\ud7af';
const GAP = `[^${UNSPACED_LETTERS}${SPACED_LETTERS}]*`;
const IN_WORD = `[^\\s${UNSPACED_LETTERS}]`;
const WORD = `[${UNSPACED_LETTERS}]|[${SPACED_LETTERS}]${IN_WORD}*(?!${IN_WORD})`;

/** Stepping over many words at once is far quicker than matching each, and makes no strings. */
const STRIDES = [50, 1].map((words) => ({ words, pattern: new RegExp(`(?:${GAP}(?:${WORD})){${words}}`, 'y') }));

/** Words between spaces. A Chinese or Japanese character counts as one, as those languages' sites count. */
export function countWords(text: string): number {
    let count = 0;
    let at = 0;
    for (const { words, pattern } of STRIDES) {
        pattern.lastIndex = at;
        while (pattern.test(text)) {
            count += words;
            at = pattern.lastIndex;
        }
    }
    return count;
}
