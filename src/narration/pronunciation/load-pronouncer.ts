import { joinPhonemes, unpackPhonemes } from './phonemes';
import type { Pronouncer } from './pronouncer';
import { findInTable } from './sorted-table';

let loading: Promise<Pronouncer> | undefined;

async function load(): Promise<Pronouncer> {
    const { default: words } = await import('@/generated/pronunciation/words.json');
    const find = (word: string) => unpackPhonemes(findInTable(words, word.toLowerCase().replace(/’/g, "'")) ?? '');
    const phonemesOf = (word: string) => find(word) || joinPhonemes([...word].map(find));
    return {
        phonemesOf,
        isKnown: (word) => find(word) !== '',
        respellingOf: () => null,
        heteronymAt: () => null,
        readPhonetic: (typed) => ({
            phonemes: joinPhonemes(typed.split('-').map(phonemesOf)),
            respelling: typed.toLowerCase(),
        }),
    };
}

export function loadPronouncer(): Promise<Pronouncer> {
    loading ??= load();
    return loading;
}
