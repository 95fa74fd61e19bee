import { rememberRecent } from '../text/recent';
import { createDeriver } from './derived-words';
import { CLITICS } from './endings';
import { isLikelyKorean, isSurelyKorean, readKorean } from './korean';
import { isCommonWord, type Lexicon } from './lexicon';
import { demoteStress, joinPhonemes } from './phonemes';
import { isLikelyPinyin, isSurelyPinyin, readPinyin } from './pinyin';
import { isLikelyRomaji, isSurelyRomaji, readRomaji } from './romaji';
import { plainSpelling } from './spelling';

/** `foreign` is pinyin, romaji or romanised Korean, which system voices need respelt. */
export type WordSound = { phonemes: string; source: 'lexicon' | 'foreign' | 'guess' };

const REMEMBERED_WORDS = 20_000;
/** Longer runs of letters are read in pieces, which keeps the cost of any word in proportion to its length. */
const WORD_PIECE = /[a-z']{1,40}/g;

const from = (source: WordSound['source'], phonemes: string | undefined | false) =>
    phonemes ? { phonemes, source } : undefined;

/** The accent is all that tells "cursèd" from "cursed", or "rosé" from "rose". */
function withAccentedEnding(word: string, phonemes: string): string {
    if (word.endsWith('èd')) {
        return phonemes.replace(/( [AI]H0)? [TD]$/, ' IH0 D');
    }
    return /[éÉë]$/.test(word) && /[A-Z]$/.test(phonemes) ? `${phonemes} EY2` : phonemes;
}

export function createWordSounds(lexicon: Lexicon, letterToSound: (spelling: string) => string) {
    const { derive, compound } = createDeriver(lexicon);

    function spellOut(letters: string): string {
        const names = Array.from(letters, (letter) => (letter === 'a' ? 'EY1' : (lexicon(letter)?.phonemes ?? '')));
        return joinPhonemes(names.map((name, index) => (index < names.length - 1 ? demoteStress(name) : name)));
    }

    function listed(word: string): WordSound | undefined {
        const foreign =
            (isSurelyPinyin(word) && readPinyin(word)) ||
            (isSurelyRomaji(word) && readRomaji(word)) ||
            (isSurelyKorean(word) && readKorean(word));
        return from('foreign', foreign) ?? from('lexicon', lexicon(word)?.phonemes);
    }

    /** "Headin" for "heading". */
    function withDroppedG(word: string): string | undefined {
        const entry = /^.{2,}in$/.test(word) ? lexicon(`${word}g`) : undefined;
        return isCommonWord(entry) && entry.phonemes.endsWith('IH0 NG') ? entry.phonemes.slice(0, -1) : undefined;
    }

    function foreign(word: string): string | undefined {
        const romaji = isLikelyRomaji(word) ? readRomaji(word) : undefined;
        const pinyin = isLikelyPinyin(word) ? readPinyin(word) : undefined;
        // Chinese names seldom run past two syllables, and Japanese ones seldom stop at two.
        return romaji && pinyin && (word.match(/[aeiou]+/g)?.length ?? 0) > 2 ? romaji : (pinyin ?? romaji);
    }

    function soundOfLetters(word: string): WordSound {
        return (
            listed(word) ??
            from('lexicon', withDroppedG(word) ?? derive(word)) ??
            from('foreign', isLikelyKorean(word) && readKorean(word)) ??
            from('guess', compound(word)) ??
            from('foreign', foreign(word)) ?? {
                phonemes: (/[aeiouy]/.test(word) && letterToSound(word)) || spellOut(word),
                source: 'guess',
            }
        );
    }

    function soundOfPiece(piece: string): WordSound {
        const whole = piece.includes("'") ? listed(piece) : undefined;
        if (whole) {
            return whole;
        }
        const word = piece.replace(/^'+|'+$/g, '');
        const [, stem, after = ''] = /^(.+)'(.+)$/.exec(word) ?? [];
        if (!stem) {
            return soundOfLetters(word);
        }
        const attach = CLITICS.get(after);
        if (attach) {
            const { phonemes, source } = soundOfPiece(stem);
            return { phonemes: attach(phonemes), source };
        }
        // The apostrophe of an invented name, as in Kel'thas, parts syllables.
        const parts = word.split(/'+/);
        const isSyllabic = parts.every((part) => /[aeiouy]/.test(part) && part.length > 2);
        return isSyllabic ? joinSounds(parts.map(soundOfLetters)) : soundOfLetters(parts.join(''));
    }

    function joinSounds(sounds: readonly WordSound[]): WordSound {
        const source = sounds[0]?.source ?? 'guess';
        const isUniform = sounds.every((sound) => sound.source === source);
        return { phonemes: joinPhonemes(sounds.map((sound) => sound.phonemes)), source: isUniform ? source : 'guess' };
    }

    return rememberRecent(REMEMBERED_WORDS, (word: string): WordSound => {
        const spelling = plainSpelling(word);
        if (/^([a-z]\.)+$/.test(spelling)) {
            return { phonemes: spellOut(spelling.replace(/\./g, '')), source: 'lexicon' };
        }
        const { phonemes, source } = joinSounds((spelling.match(WORD_PIECE) ?? []).map(soundOfPiece));
        return { phonemes: withAccentedEnding(word.normalize('NFC'), phonemes), source };
    });
}
