const ONSET =
    'tt?s(?=u)|(?:t?ch|ss?h|j)(?=[aiou])|(?:kk?|pp?|[gnhbmr])?y(?=[aou])|kk?|pp?|(?:ss?|z)(?!i)|(?:tt?|d)(?![iu])|[gnbmr]|h(?!u)|f(?=u)|w(?=a)';
const SYLLABLE = new RegExp(`(?:${ONSET})?(?:ai|ei|ou|oo|uu|ii|aa|ee|[aiueo])(?:n(?![aiueo])|m(?=[bp]))?`, 'y');

const CONSONANTS: Record<string, string> = { ch: 'CH', sh: 'SH', j: 'JH', h: 'HH' };
const VOWELS: Record<string, string> = {
    a: 'AA',
    i: 'IY',
    u: 'UW',
    e: 'EH',
    o: 'OW',
    ai: 'AY',
    ei: 'EY',
    ou: 'OW',
    oo: 'OW',
    uu: 'UW',
    ii: 'IY',
    aa: 'AA',
    ee: 'EY',
};

/** Elara, Torin and Amara could all be Japanese, so a word needs a spelling that Western names seldom have. */
const LIKELY_ROMAJI = [
    /tsu|suk|zu|ku|shi|fu[jkmy]|[kr]y[aou]|uu|ii|kk[aou]|j(i|u(?!n)|o$)/,
    /[aeiou](ch[io]|h[aeiou]|k[aiou](?!n?$)|gum)|[iuo]y[aou]/,
    /^(k[aeiou][kgzhy]|y[aou](?!r)|yur|(sh|k)ou[hjkstm]|haru|haya)/,
    /([^aeiou]o?u|[aeiou]k[io]|[aiu]k[ae]|[kp]ai)$/,
    /yama|mura|moto|awa/,
];

/** Common in translated fiction, and either unmarked by the spellings above or misread by the lexicon. */
const SURELY_ROMAJI = new Set(
    `akane amane aoi asuna ayame ayane ayano ayato baka daimyo emi eri gomen hana haru hime hinata ino izumi kaede kaito
    kanade kaori kenta kirito kitsune kotone kun madara mei minato misato momo nagisa nami nanami naruto natsume
    neko obito onee oni rei reina ryu sakura sama satori sayori senpai shinobi sora sota souma souta suzume tanjiro
    tomoe touma tsunade yume`.split(/\s+/),
);

function splitSyllables(spelling: string): string[] | undefined {
    const syllables: string[] = [];
    SYLLABLE.lastIndex = 0;
    while (SYLLABLE.lastIndex < spelling.length) {
        const syllable = SYLLABLE.exec(spelling)?.[0];
        if (!syllable) {
            return undefined;
        }
        syllables.push(syllable);
    }
    return syllables;
}

/** English speakers stress the last syllable but one, unless its vowel is one that Japanese swallows. */
function stressedIndex(syllables: readonly string[]): number {
    const index = Math.max(0, syllables.length - 2);
    const isSwallowed = /^((t?su|shi)-[kt]|[iu]-)/.test(syllables.slice(index).join('-'));
    return index > 0 && isSwallowed ? index - 1 : index;
}

function readSyllable(syllable: string, isStressed: boolean, endsOpen: boolean): string {
    const [, onset = '', vowel = '', coda = ''] = /^([^aiueo]*)([aiueo]+)(.?)$/.exec(syllable) ?? [];
    const consonants = onset.replace(/^(.)\1|^t(?=ch)/, '$1').match(/[cs]h|./g) ?? [];
    // No English syllable ends in the vowel of "bed".
    const sound = vowel === 'e' && endsOpen && !coda ? 'EY' : VOWELS[vowel];
    return [...consonants, `${sound}${Number(isStressed)}`, ...coda]
        .map((part) => CONSONANTS[part] ?? part.toUpperCase())
        .join(' ');
}

/** Undefined unless the whole spelling is Hepburn syllables. */
export function readRomaji(spelling: string): string | undefined {
    const syllables = splitSyllables(spelling);
    const stressed = stressedIndex(syllables ?? []);
    return syllables
        ?.map((syllable, index) =>
            readSyllable(syllable, index === stressed, /^[aiueo]/.test(syllables[index + 1] ?? 'a')),
        )
        .join(' ')
        .replace(/(?<=\d )S UW0 K EY0$/, 'S K EY0');
}

export function isSurelyRomaji(spelling: string): boolean {
    return SURELY_ROMAJI.has(spelling);
}

export function isLikelyRomaji(spelling: string): boolean {
    return LIKELY_ROMAJI.some((pattern) => pattern.test(spelling));
}
