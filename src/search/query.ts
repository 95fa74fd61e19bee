import { fold } from './fold';
import { wordPatternsOf } from './words';

export type Query = {
    /** Finds the query in folded text. */
    pattern: RegExp;
    wordPatterns: string[];
};

export const MAX_QUERY_LENGTH = 500;

// Folding takes kana and Hangul syllables apart, and a match must not end inside one.
const AT_SYLLABLE_END = '(?![\\u3099\\u309a\\u1160-\\u11ff])';

/** Everything typed is plain text, and a space stands for any run of spaces or line ends. Null if nothing is asked. */
export function parseQuery(typed: string): Query | null {
    const folded = fold(typed).trim();
    if (!folded) {
        return null;
    }
    const source = folded.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s+');
    return { pattern: new RegExp(source + AT_SYLLABLE_END, 'g'), wordPatterns: wordPatternsOf(folded) };
}
