/** `phonemes` is ARPAbet with stress digits. `respelling` is what makes a system voice say the same. */
export type Reading = { phonemes: string; respelling: string };

/** English pronunciation. Words come as written, in any case, with straight or curly apostrophes. */
export type Pronouncer = {
    /** Empty only for a word with no Latin letters. */
    phonemesOf(word: string): string;
    /** Whether the lexicon has the word, or its stem under a common ending. */
    isKnown(word: string): boolean;
    /** A respelling for a word that system voices mangle, such as pinyin; null for any other. */
    respellingOf(word: string): string | null;
    /** The reading of `tokens[index]` among a sentence's words and punctuation marks; null unless it is a heteronym. */
    heteronymAt(tokens: readonly string[], index: number): Reading | null;
    /** Reads one word of a dictionary entry's phonetic field, such as "EL-win". */
    readPhonetic(typed: string): Reading;
};
