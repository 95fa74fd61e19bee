// The index's format. Changing any of it takes a migration that indexes every chapter again.
export const SEARCH_PARTS = 32;

// Codes lie between GLOB's own characters and the surrogates. Past 1.7 million words, two words share a code.
const FIRST_CODE = 0x60;
const CODE_COUNT = 55_000;

/** SQL over a row of `searchWords`. Common words are met first, so they get the codes that are shortest in UTF-8. */
export const WORD_PART = `searchWords.id % ${SEARCH_PARTS}`;
export const WORD_CODE = `char(${FIRST_CODE} + searchWords.id / ${SEARCH_PARTS} % ${CODE_COUNT})`;
