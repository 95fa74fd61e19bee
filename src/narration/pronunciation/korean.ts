const SYLLABLE =
    /(kk|tt|pp|ss|jj|ch|sh|[gkndtrlmbpsjh])?([yw])?(eo|eu|ae|oo|ee|ui|[aeiou])(ng(?![aeiou])|[nmklp](?![aeiou]))?/y;

const CONSONANTS: Record<string, string> = { ch: 'CH', sh: 'SH', j: 'JH', h: 'HH' };
const VOWELS: Record<string, string> = {
    a: 'AA',
    e: 'EY',
    i: 'IY',
    o: 'OW',
    u: 'UW',
    eo: 'AH',
    eu: 'UH',
    ae: 'EY',
    oo: 'UW',
    ee: 'IY',
    ui: 'IY',
};

/** Spellings that invented Western names, such as Kaelen or Theon, do not have. */
const LIKELY_KOREAN =
    /yeo|hy(?:u[nk]|e$|o$)|(?:[sj]|ch)eo|[sgh]eu[nl]|^eun|[jh]oon|^(?:jae|tae|dae)[hsjw][aeiouy]|[kmb]yung/;

/** Common in translated fiction, and either unmarked by the spellings above or misread by the lexicon. */
const SURELY_KOREAN = new Set('seo hyun eun yeon jae tae hye seung jeong seong kyung byung myung dokja'.split(' '));

const consonant = (letters: string) => CONSONANTS[letters] ?? letters.toUpperCase();

/** Undefined unless the whole spelling is syllables of romanised Korean. */
export function readKorean(spelling: string): string | undefined {
    const sounds: string[] = [];
    SYLLABLE.lastIndex = 0;
    while (SYLLABLE.lastIndex < spelling.length) {
        const [whole, onset = '', glide = '', vowel = '', coda = ''] = SYLLABLE.exec(spelling) ?? [];
        if (!whole) {
            return undefined;
        }
        // In names, the "u" of Hyun, Sung and Hyuk stands for "eo".
        const sound = vowel === 'u' && (coda === 'ng' || (onset === 'h' && glide && coda)) ? 'AH' : VOWELS[vowel];
        const stress = SYLLABLE.lastIndex === spelling.length ? 1 : 2;
        sounds.push(consonant(onset.replace(/(.)\1/, '$1')), consonant(glide), `${sound}${stress}`, consonant(coda));
    }
    return sounds.filter(Boolean).join(' ');
}

export function isSurelyKorean(spelling: string): boolean {
    return SURELY_KOREAN.has(spelling);
}

export function isLikelyKorean(spelling: string): boolean {
    return LIKELY_KOREAN.test(spelling);
}
