/**
 * How dictionaries for the general reader spell sounds ("ay", "oh", "zh"), with the habits of ordinary English spelling
 * behind them. The first pattern that matches wins. C stands for a consonant letter and V for a vowel letter.
 */
const RULES = (
    [
        ['eye|igh|aye$|(?<=C)(?:ye|ie|ai|uy)$|^ai$', 'AY'],
        ['air|ayr|are$|ehr|err(?=V)', 'EH R'],
        ['eer|ear|ier|ere$|ihr', 'IH R'],
        ['[iy]re$', 'AY ER'],
        ['oor|ure$|uur', 'UH R'],
        ['ore$|oar|ohr|awr|orr?', 'AO R'],
        ['arr(?=V)', 'AE R'],
        ['ah?r+', 'AA R'],
        ['[iy]r+(?=V)', 'IH R'],
        ['(?:uh|[eiuy])r+', 'ER'],
        ['eigh|ay|ai|ey|ei|ae|a(?=Ce$)', 'EY'],
        ['ee+|ea|ie|ii|e(?=Ce$)', 'IY'],
        ['[iy](?=Ce$)', 'AY'],
        ['oo(?=k)|uu', 'UH'],
        ['oo+h?|ew|ue|u(?=Ce$)', 'UW'],
        ['oh|oa|oe|eau|o(?=Ce$|l[dt])', 'OW'],
        ['ow|ou|ao', 'AW'],
        ['oy|oi', 'OY'],
        ['augh|aw|au|a(?=ll$)', 'AO'],
        ['a+h+|aa+|(?<=w)a(?=[nt])', 'AA'],
        ['eh+', 'EH'],
        ['ih+', 'IH'],
        ['uh+', 'AH'],
        ['(?<=V.*C)le$', 'AH L'],
        ['(?<=V.*C)e$', ''],
        ['y(?=V)', 'Y'],
        ['o$', 'OW'],
        ['u$', 'UW'],
        ['i$|i(?=V)', 'IY'],
        ['a', 'AE'],
        ['e', 'EH'],
        ['[iy]', 'IH'],
        ['o', 'AA'],
        ['u', 'AH'],
        ['t?ch', 'CH'],
        ['sh+', 'SH'],
        ['zh', 'ZH'],
        ['th', 'TH'],
        ['dh', 'DH'],
        ['ph', 'F'],
        ['wh', 'W'],
        ['^kn', 'N'],
        ['^wr|rh', 'R'],
        ['d?g(?=e$)|j', 'JH'],
        ['ng(?!e$)|n(?=k)', 'NG'],
        ['qu', 'K W'],
        ['^x', 'Z'],
        ['x', 'K S'],
        ['s?c(?=[eiy])', 'S'],
        ['(?<=[bdgv]|ng)s$', 'Z'],
        ['c?kh?|c+|q', 'K'],
        ['g+h?', 'G'],
        ['h+', 'HH'],
    ] as const
).map(([pattern, sounds]) => ({
    pattern: new RegExp(pattern.replace(/C/g, '[^aeiouwy]').replace(/V/g, '[aeiouy]'), 'y'),
    sounds,
}));

function soundAt(spelling: string, at: number): { sounds: string; length: number } {
    for (const { pattern, sounds } of RULES) {
        pattern.lastIndex = at;
        if (pattern.test(spelling)) {
            return { sounds, length: pattern.lastIndex - at };
        }
    }
    const letter = spelling.charAt(at);
    return { sounds: letter.toUpperCase(), length: spelling.charAt(at + 1) === letter ? 2 : 1 };
}

export type SyllablePlace = { isStressed: boolean; isLast: boolean };

/** A last "a" or "y" depends on stress: LA-ra, TY-ler, LIL-y. */
function settleOpenVowel(spelling: string, { isStressed, isLast }: SyllablePlace): string {
    const isOnlyVowel = /^[^aeiou]*.$/.test(spelling);
    return spelling
        .replace(/(?<![aeo])a$/, isStressed && isOnlyVowel ? 'ah' : 'uh')
        .replace(/(?<![aeiou])y$/, isOnlyVowel && (isStressed || !isLast) ? 'igh' : 'ee');
}

/** Reads a syllable of the letters a to z. Its first vowel takes the stress, if it has any. */
export function readSoundSpelling(syllable: string, place: SyllablePlace): string {
    const spelling = settleOpenVowel(syllable, place);
    const phonemes: string[] = [];
    for (let at = 0; at < spelling.length;) {
        const { sounds, length } = soundAt(spelling, at);
        phonemes.push(sounds);
        at += length;
    }
    const unstressed = phonemes
        .filter(Boolean)
        .join(' ')
        .replace(/\b[AEIOU]\w/g, '$&0');
    return place.isStressed ? unstressed.replace('0', '1') : unstressed;
}

/** Reads the strict form that our own tables are written in: hyphens between syllables, capitals for the stress. */
export function readStrictRespelling(respelling: string): string {
    return respelling
        .split('-')
        .map((syllable, index, all) =>
            readSoundSpelling(syllable.toLowerCase(), {
                isStressed: all.length === 1 || syllable !== syllable.toLowerCase(),
                isLast: index === all.length - 1,
            }),
        )
        .join(' ');
}
