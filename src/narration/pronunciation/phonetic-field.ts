import { isCommonWord, type Lexicon } from './lexicon';
import { countSyllables, demoteStress, joinPhonemes } from './phonemes';
import { readNotation } from './phonetic-notations';
import type { Reading } from './pronouncer';
import { isSayable, respell } from './respell';
import { readSoundSpelling, type SyllablePlace } from './sound-spelling';
import { plainSpelling } from './spelling';

/** Hyphens, dots and stress marks part syllables, and so does a change of case, as in "elWIN" or "ELwin". */
const SYLLABLE_BREAK = /[^\p{L}\p{M}\p{N}]+|(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu}\p{Lu})(?=\p{Ll})/u;
const PLAIN_WORD = /^\p{Lu}?[\p{Ll}\p{M}]*(['’]\p{Ll}+)?$|^\p{Lu}+$/u;
const VOWEL = /[aeiouy]/;
/** Spellings that mark a word as a respelling and not a name. */
const SOUND_SPELLING = /[aeiou]h(?![aeiou])|ee|oo|ay|aw|igh|eye|zh/;
/** English words that mean another sound when they stand for a syllable. */
const NOT_AS_A_WORD = /^(.{1,2}|[^y].[aiu]|the|was|are|ere|err|gee|gi.|ge.|han|wan|has|his|put)$/;
const WORDS_OF_TWO_LETTERS = /^(be|he|me|we|by|my|hi|of)$/;

/** A syllable with no vowel joins the one before, as in "KAY-l", unless all of them are letters to be named. */
function syllablesOf(word: string): string[] {
    const parts = word.split(SYLLABLE_BREAK).filter(Boolean);
    if (parts.every((part) => part.length === 1)) {
        return parts;
    }
    return parts.reduce<string[]>((syllables, part) => {
        const last = syllables.at(-1);
        const isLoose = last !== undefined && /^[b-df-hj-np-tv-xz]+$/.test(part);
        return isLoose
            ? [...syllables.slice(0, -1), last + (last === last.toUpperCase() ? part.toUpperCase() : part)]
            : [...syllables, part];
    }, []);
}

function stressedIndex(syllables: readonly string[]): number {
    const isCapitals = (syllable: string) => syllable !== syllable.toLowerCase() && syllable === syllable.toUpperCase();
    const marks = [
        (syllable: string) => syllable.length > 1 && isCapitals(syllable),
        (syllable: string, index: number) => index > 0 && /^\p{Lu}/u.test(syllable),
        (syllable: string) => syllable.normalize('NFD').includes('\u0301'),
        (syllable: string) => VOWEL.test(plainSpelling(syllable)) && !/uh$/i.test(syllable),
    ];
    return marks.map((isMarked) => syllables.findIndex(isMarked)).find((index) => index >= 0) ?? 0;
}

/** Reads what people type to say how a term sounds. */
export function createPhoneticReader(lexicon: Lexicon, phonemesOf: (word: string) => string) {
    function readSyllable(letters: string, place: SyllablePlace): string {
        const entry = lexicon(letters);
        const byRule = readSoundSpelling(letters === 'i' && place.isStressed ? 'eye' : letters, place);
        const isWord = isCommonWord(entry) && (WORDS_OF_TWO_LETTERS.test(letters) || !NOT_AS_A_WORD.test(letters));
        if (!isWord && VOWEL.test(letters) && (countSyllables(byRule) === 1 || SOUND_SPELLING.test(letters))) {
            return byRule;
        }
        const phonemes = entry?.phonemes ?? phonemesOf(letters);
        if (countSyllables(phonemes) === 1) {
            return phonemes.replace(/\d/, place.isStressed ? '1' : '0');
        }
        return place.isStressed ? phonemes : demoteStress(phonemes);
    }

    function readPlainWord(word: string): string {
        const spelling = plainSpelling(word);
        const isName =
            /[^a-z]/.test(spelling) || (spelling.length > 2 && !SOUND_SPELLING.test(spelling) && lexicon(spelling));
        return isName || spelling.length < 2
            ? phonemesOf(word)
            : readSyllable(spelling, { isStressed: true, isLast: true });
    }

    function readWord(word: string): Reading {
        if (PLAIN_WORD.test(word)) {
            const phonemes = readPlainWord(word);
            return { phonemes, respelling: sayable(word, phonemes) };
        }
        const syllables = syllablesOf(word);
        if (syllables.every((syllable) => syllable.length === 1)) {
            return { phonemes: joinPhonemes(syllables.map((letter) => phonemesOf(`${letter}.`))), respelling: word };
        }
        const stressed = stressedIndex(syllables);
        const sounds = syllables.map((syllable, index) => {
            // A small consonant in front is a sound, as in "k-THOO-loo". A capital is a letter, as in "T-rex".
            const voiced = syllable.replace(/ə/gi, 'uh').replace(/^[b-df-hj-np-tv-xz]$/, '$&uh');
            const letters = plainSpelling(voiced).replace(/[^a-z]/g, '');
            return readSyllable(letters, { isStressed: index === stressed, isLast: index === syllables.length - 1 });
        });
        const respelling = syllables.map((syllable, index) => sayable(syllable, sounds[index] ?? '')).join('-');
        return { phonemes: joinPhonemes(sounds), respelling };
    }

    return (typed: string): Reading => {
        const phonemes = readNotation(typed);
        if (phonemes) {
            return { phonemes, respelling: respell(phonemes) };
        }
        const words = typed
            .replace(/ˈ[a-z]+|ˌ/g, (marked) => marked.slice(1).toUpperCase())
            .split(/\s+/)
            .filter(Boolean)
            .map(readWord);
        return {
            phonemes: joinPhonemes(words.map((word) => word.phonemes)),
            respelling: words.map((word) => word.respelling).join(' '),
        };
    };
}

/** Lower case, since voices spell capitals out, and otherwise as typed wherever a voice can say that. */
function sayable(syllable: string, phonemes: string): string {
    const lower = syllable.toLowerCase().replace(/ə/g, 'uh');
    const needsRepair = /^[a-z]+$/.test(lower) && (!isSayable(lower) || lower === 'ay' || lower === 'ih');
    return (needsRepair && respell(phonemes)) || lower;
}
