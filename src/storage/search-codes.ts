// The index's format. Changing any of it takes a migration that indexes every chapter again.
export const SEARCH_PARTS = 32;

// Codes lie between GLOB's own characters and the surrogates. Past 1.7 million words, two words share a code.
const FIRST_CODE = 0x60;
const CODE_COUNT = 55_000;

export const partOf = (wordId: number) => wordId % SEARCH_PARTS;

/** For each part, one character for each of these words. Common words are met first, so theirs are short in UTF-8. */
export function codesByPart(wordIds: number[]): string[] {
    const parts = Array.from({ length: SEARCH_PARTS }, () => '');
    for (const id of wordIds) {
        parts[partOf(id)] += String.fromCharCode(FIRST_CODE + (Math.floor(id / SEARCH_PARTS) % CODE_COUNT));
    }
    return parts;
}
