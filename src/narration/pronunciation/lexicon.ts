import { packPhonemes, unpackPhonemes } from './phonemes';
import { digitAt, findInTable, toDigit } from './sorted-table';

/** None (a name), noun, plural, verb, -s verb, past or participle, -ing form, adjective, adverb. */
const WORD_CLASSES = '-NPVSDGJR';

/** `classes` holds the word's likeliest two classes, as "NV", or "--" for a name. */
export type LexiconEntry = { phonemes: string; classes: string };
export type Lexicon = (spelling: string) => LexiconEntry | undefined;

export function packEntry({ phonemes, classes }: LexiconEntry): string {
    const [first = 0, second = 0] = Array.from(classes, (wordClass) => WORD_CLASSES.indexOf(wordClass));
    return toDigit(first * WORD_CLASSES.length + second) + packPhonemes(phonemes);
}

export function openLexicon(table: string): Lexicon {
    return (spelling) => {
        const row = findInTable(table, spelling);
        if (row === undefined) {
            return undefined;
        }
        const pair = digitAt(row, 0);
        const first = WORD_CLASSES.charAt(Math.floor(pair / WORD_CLASSES.length));
        return {
            phonemes: unpackPhonemes(row.slice(1)),
            classes: first + WORD_CLASSES.charAt(pair % WORD_CLASSES.length),
        };
    };
}

/** Half of the lexicon is surnames, which make poor stems and poor evidence of English. */
export function isCommonWord(entry: LexiconEntry | undefined): entry is LexiconEntry {
    return entry !== undefined && entry.classes !== '--';
}
