// The voices are American, but their training text was transcribed as British English. So each American sound is
// asked for by the symbols that a British dictionary would give that word.
import type { SpokenWord } from '@/narration/script';

type Sound = { name: string; stress: string };
type Place = { sounds: Sound[]; index: number; spelling: string };

// prettier-ignore
const CONSONANTS: Record<string, string> = {
    B: 'b', CH: 'tʃ', D: 'd', DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm', N: 'n', NG: 'ŋ',
    P: 'p', R: 'ɹ', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j', Z: 'z', ZH: 'ʒ',
};

// prettier-ignore
const VOWELS: Record<string, string> = {
    AA: 'ɑː', AE: 'a', AH: 'ʌ', AO: 'ɔː', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɜː', EY: 'eɪ', IH: 'ɪ', IY: 'iː',
    OW: 'əʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'uː',
};

const BEFORE_R: Record<string, string> = { EH: 'eə', IH: 'iə', IY: 'iə', UH: 'ʊə', AY: 'aɪə', AW: 'aʊə' };

// American dictionaries mix up the vowels of "thought", "lot" and "father". The spelling tells them apart.
const LIKE_THOUGHT = /a[uw]|^al[lmstwr]|al[lk]|ought|oa|water/;
const LIKE_LOT = /o|(w|wh|qu)a/;

const STRESS_MARKS: Record<string, string> = { '1': 'ˈ', '2': 'ˌ' };

function isVowel(sound: Sound | undefined): boolean {
    return sound !== undefined && sound.name in VOWELS;
}

function weakVowel({ sounds, index, spelling }: Place): string | undefined {
    const { name } = sounds[index]!;
    const rest = sounds
        .slice(index + 1)
        .map((sound) => sound.name)
        .join(' ');
    if (name === 'ER') {
        return 'ə';
    }
    if (name === 'IY') {
        return /^(Z|D|AH.*|ER.*|)$/.test(rest) ? 'i' : 'ɪ';
    }
    if (name !== 'AH') {
        return undefined;
    }
    if (index === 0) {
        return /^u/.test(spelling) ? 'ʌ' : 'ɐ';
    }
    return /^(D|Z|S T|T|T S|JH|N|S|T IY)$/.test(rest) && /(e[dst]|est|[ie]ts?|age|in|ice|ity)$/.test(spelling)
        ? 'ɪ'
        : 'ə';
}

function vowelAt(place: Place): string {
    const { sounds, index, spelling } = place;
    const { name, stress } = sounds[index]!;
    const beforeR = sounds[index + 1]?.name === 'R';
    if (beforeR && name in BEFORE_R) {
        const staysShort =
            isVowel(sounds[index + 2]) && (stress === '0' || /err|irr|iri|yr|very|eri[ltscf]/.test(spelling));
        if (!staysShort) {
            return BEFORE_R[name]!;
        }
    }
    if (name === 'AA' || name === 'AO') {
        if (!beforeR && LIKE_THOUGHT.test(spelling)) {
            return 'ɔː';
        }
        return (beforeR ? /orr/ : LIKE_LOT).test(spelling) ? 'ɒ' : VOWELS[name]!;
    }
    return (stress === '0' ? weakVowel(place) : undefined) ?? VOWELS[name]!;
}

/** A weaker stress is not marked beside the main one. */
function stressMark(sounds: Sound[], index: number): string {
    const sound = sounds[index]!;
    const vowels = sounds.filter(isVowel);
    const syllable = vowels.indexOf(sound);
    const besideMain = vowels[syllable - 1]?.stress === '1' || vowels[syllable + 1]?.stress === '1';
    return sound.stress === '2' && besideMain ? '' : (STRESS_MARKS[sound.stress] ?? '');
}

function soundsOf(phonemes: string): Sound[] {
    return phonemes
        .split(' ')
        .map((phoneme) => ({ name: phoneme.replace(/\d$/, ''), stress: /\d$/.exec(phoneme)?.[0] ?? '0' }))
        .filter(({ name }) => name in VOWELS || name in CONSONANTS);
}

export function startsWithVowel({ phonemes }: SpokenWord): boolean {
    return /^[AEIOU]/.test(phonemes);
}

/** `beforeVowel` says whether a vowel follows at once, which is when a final R is written. */
export function britishSymbols({ spelling, phonemes }: SpokenWord, beforeVowel: boolean): string {
    const sounds = soundsOf(phonemes);
    const lowerCase = spelling.toLowerCase();

    return sounds
        .map(({ name }, index) => {
            const next = sounds[index + 1];
            const linksOn = next ? isVowel(next) : beforeVowel;
            if (name === 'R') {
                return linksOn || !isVowel(sounds[index - 1]) ? 'ɹ' : '';
            }
            if (name in CONSONANTS) {
                return CONSONANTS[name];
            }
            return (
                stressMark(sounds, index) +
                vowelAt({ sounds, index, spelling: lowerCase }) +
                (name === 'ER' && linksOn ? 'ɹ' : '')
            );
        })
        .join('');
}
