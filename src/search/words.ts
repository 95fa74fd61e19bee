// Any choice of ranges finds every match, since text and query are cut alike. These are plain ranges for speed.
const SPACED_WORD = '[a-z0-9\\u00df-\\u0dff\\u10a0-\\u139f]+';
const UNSPACED_CHARACTER = '[\\u0e00-\\u109f\\u1780-\\u17ff\\u3040-\\u9fff]';
const WORD = new RegExp(`${SPACED_WORD}|(${UNSPACED_CHARACTER})`, 'g');

/** The distinct words of folded text. In a script without spaces, such as Chinese, each character is a word. */
export function wordsOf(folded: string): string[] {
    return [...new Set(folded.match(WORD))];
}

/** GLOB patterns, each of which fits a word of any text that holds the query. Its outer words may be parts of words. */
export function wordPatternsOf(foldedQuery: string): string[] {
    const patterns = [...foldedQuery.matchAll(WORD)].map(({ 0: word, 1: unspaced, index }) => {
        const before = index === 0 ? '*' : '';
        const after = index + word.length === foldedQuery.length ? '*' : '';
        return unspaced ?? `${before}${word}${after}`;
    });
    return [...new Set(patterns)];
}
