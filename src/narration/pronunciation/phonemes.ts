import { digitAt, toDigit } from './sorted-table';

const VOWELS = 'AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW'.split(' ');
const CONSONANTS = 'B CH D DH F G HH JH K L M N NG P R S SH T TH V W Y Z ZH'.split(' ');

/** Every ARPAbet symbol, vowels with each stress digit. */
export const PHONEMES = [...CONSONANTS, ...VOWELS.flatMap((vowel) => [`${vowel}0`, `${vowel}1`, `${vowel}2`])];

/** One character a phoneme, as the tables hold them. */
export function packPhonemes(phonemes: string): string {
    return phonemes
        .split(' ')
        .map((phoneme) => toDigit(PHONEMES.indexOf(phoneme)))
        .join('');
}

export function unpackPhonemes(packed: string): string {
    let phonemes = '';
    for (let index = 0; index < packed.length; index++) {
        phonemes += (index > 0 ? ' ' : '') + PHONEMES[digitAt(packed, index)];
    }
    return phonemes;
}

export function joinPhonemes(parts: readonly string[]): string {
    return parts.filter(Boolean).join(' ');
}

/** For the weaker half of a compound. */
export function demoteStress(phonemes: string): string {
    return phonemes.replace(/1/g, '2');
}

export function countSyllables(phonemes: string): number {
    return phonemes.match(/\d/g)?.length ?? 0;
}
