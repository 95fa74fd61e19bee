/** Each vowel's spelling at the end of a syllable, and before a consonant. */
const VOWELS: Record<string, [open: string, closed: string]> = {
    AA: ['ah', 'ah'],
    AE: ['ah', 'a'],
    AH: ['uh', 'u'],
    AO: ['aw', 'aw'],
    AW: ['ao', 'ou'],
    AY: ['ai', 'igh'],
    EH: ['eh', 'e'],
    ER: ['ur', 'ur'],
    EY: ['ay', 'ai'],
    IH: ['ee', 'i'],
    IY: ['ee', 'ee'],
    OW: ['oh', 'oa'],
    OY: ['oy', 'oy'],
    UH: ['oo', 'oo'],
    UW: ['oo', 'oo'],
};
const CONSONANTS: Record<string, string> = { HH: 'h', JH: 'j', DH: 'th' };

/** Spellings that a voice would read as another word or letter. */
const REPAIRS: readonly [RegExp, string][] = [
    [/^ai$/, 'eye'],
    [/^ay$/, 'eigh'],
    [/^g(?=[ei])/, 'gh'],
    [/ighs$/, 'ice'],
    [/igh([^t])$/, 'i$1e'],
    [/([aeiou]h?)s$/, '$1ss'],
    [/ngk/, 'nk'],
    [/aw(?=ng|r)/, 'o'],
    [/^reen$/, 'rean'],
];

/** A short vowel keeps the consonant after it, and an English cluster stays whole. Any other consonant moves on. */
const SYLLABLE =
    /((?:[^AEIOU ]\w? )*)([AEIOU]\w)\d ((?:[^AEIOU ]\w? )+$|(?<=(?:AE|EH|IH|UH)\d |AH1 )(?!HH|[WY] |T S )[^AEIOU ]\w? |(?:(?!T S [AEIOU]|[BFGKPT] [LRW] |D R )[^AEIOU ]\w? (?![AEIOU]))*)/g;

const spellConsonants = (phonemes: string) =>
    phonemes.replace(/(\w+) /g, (_, sound: string) => CONSONANTS[sound] ?? sound.toLowerCase());

/** A voice spells out a syllable that no English word could begin with, such as "shwen", so its glide stands apart. */
function spellOnset(onset: string): string {
    return spellConsonants(onset)
        .replace(/(?<=.)y$/, 'ee-')
        .replace(/(?<=[^kstgd])w$/, 'oo-');
}

/** Spells phonemes as hyphenated English syllables. */
export function respell(phonemes: string): string {
    return Array.from(`${phonemes} `.matchAll(SYLLABLE), ([, onset = '', vowel = '', coda = '']) => {
        const syllable = spellOnset(onset) + VOWELS[vowel]?.[coda ? 1 : 0] + spellConsonants(coda);
        return REPAIRS.reduce((text, [fault, repair]) => text.replace(fault, repair), syllable);
    }).join('-');
}

const ENGLISH_START =
    /^([^aeiou]?|[bcfgkps]l|[bcdfgkptvw]r|[cgkprstwz]h|(ch|ph|sh|th|sc|sk|sp|st)r|s[ckmnpqtw]|spl|sch|[dgkt]w|thw|[gk]n|[tp]s)([aeiou]|y(?![aeiou])|ye$)/;

/** Whether a system voice will say this lower-case syllable as it is meant, rather than spell it. */
export function isSayable(syllable: string): boolean {
    return syllable.length > 1 && ENGLISH_START.test(syllable);
}
