import type { TextRange } from '@/models/text-range';

import { WRAP_HYPHEN } from './clean-text';

/** A word, a number or one other character. `key` is its lower case, with straight apostrophes. */
export type Token = TextRange & { text: string; key: string; isWord: boolean };

// Chinese and Japanese have no spaces, so each character is a token and a dictionary term can start anywhere.
const UNSPACED = String.raw`\u3005\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f`;
export const UNSPACED_SCRIPT = new RegExp(`[${UNSPACED}]`);

const TOKEN =
    /([\u3005\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f]|[\p{L}\p{Nd}](?:[A-Za-z0-9]+|(?![\u3005\u3040-\u9fff\uf900-\ufaff\uff66-\uff9f])[\p{L}\p{Nd}\p{M}\u200c\u200d]|['’\u2010](?=[A-Za-zÀ-ɏЀ-ӿ])|(?<=\d)[.,:](?=\d))*)|[^ ]/gu;

export function keyOf(word: string): string {
    const lower = word.toLowerCase();
    return /[^a-z]/.test(lower) ? lower.replace(/[’‘]/g, "'").replaceAll(WRAP_HYPHEN, '').normalize('NFC') : lower;
}

/** The tokens of `range` in clean text. */
export function tokenize(text: string, range: TextRange = { start: 0, end: text.length }): Token[] {
    const tokens: Token[] = [];
    const stretch = text.slice(range.start, range.end);
    TOKEN.lastIndex = 0;
    for (let match = TOKEN.exec(stretch); match; match = TOKEN.exec(stretch)) {
        const start = range.start + match.index;
        const written = match[0];
        tokens.push({ start, end: start + written.length, text: written, key: keyOf(written), isWord: !!match[1] });
    }
    return tokens;
}
