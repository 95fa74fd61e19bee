/** Each initial's nearest English sound and the finals that it takes. */
const AFTER_JQX = 'i ia ian iang iao ie in ing iong iu u uan ue un';
const AFTER_GKH = 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo';
const AFTER_ZCS = 'a ai an ang ao e ei en eng i ong ou u uan ui un uo';
const AFTER_BPM = 'a ai an ang ao ei en eng i ian iao ie in ing o u';
const AFTER_DT = 'a ai an ang ao e eng i ian iao ie ing ong ou u uan ui un uo';
const AFTER_NL = `${AFTER_DT} ei iang in iu ue`;
const INITIALS: Record<string, [sound: string, finals: string]> = {
    zh: ['JH', `${AFTER_GKH} i`],
    ch: ['CH', `${AFTER_GKH} i`],
    sh: ['SH', `${AFTER_GKH} i`],
    b: ['B', AFTER_BPM],
    p: ['P', AFTER_BPM],
    m: ['M', `${AFTER_BPM} ou iu`],
    f: ['F', 'a an ang ei en eng o ou u'],
    d: ['D', `${AFTER_DT} iu`],
    t: ['T', AFTER_DT],
    n: ['N', AFTER_NL],
    l: ['L', AFTER_NL],
    g: ['G', AFTER_GKH],
    k: ['K', AFTER_GKH],
    h: ['HH', AFTER_GKH],
    j: ['JH', AFTER_JQX],
    q: ['CH', AFTER_JQX],
    x: ['SH', AFTER_JQX],
    r: ['R', 'an ang ao e en eng i ong ou u uan ui un uo'],
    z: ['Z', AFTER_ZCS],
    c: ['T S', AFTER_ZCS],
    s: ['S', AFTER_ZCS],
    y: ['Y', 'a an ang ao e i in ing ong ou u uan ue un'],
    w: ['W', 'a ai an ang ei en eng o u'],
};

const FINALS: Record<string, string> = {
    a: 'AA1',
    ai: 'AY1',
    an: 'AA1 N',
    ang: 'AA1 NG',
    ao: 'AW1',
    e: 'AH1',
    ei: 'EY1',
    en: 'EH1 N',
    eng: 'AH1 NG',
    i: 'IY1',
    ia: 'Y AA1',
    ian: 'Y EH1 N',
    iang: 'Y AA1 NG',
    iao: 'Y AW1',
    ie: 'Y EH1',
    in: 'IH1 N',
    ing: 'IH1 NG',
    iong: 'Y UH1 NG',
    iu: 'Y OW1',
    o: 'OW1',
    ong: 'AO1 NG',
    ou: 'OW1',
    u: 'UW1',
    ua: 'W AA1',
    uai: 'W AY1',
    uan: 'W AA1 N',
    uang: 'W AA1 NG',
    ue: 'W EH1',
    ui: 'W EY1',
    un: 'UW1 N',
    uo: 'W OW1',
};

/** Syllables that are not the sum of their parts. */
const IRREGULAR = {
    zhi: 'JH ER1',
    chi: 'CH IY1',
    ri: 'R ER1',
    zi: 'Z IH1',
    ci: 'T S IH1',
    ye: 'Y EH1',
    yan: 'Y AE1 N',
    yi: 'Y IY1',
    yue: 'Y UW0 EH1',
    yuan: 'Y UW0 EH1 N',
    xuan: 'SH W EH1 N',
    quan: 'CH W EH1 N',
    juan: 'JH W EH1 N',
    liu: 'L Y UW1',
};

const SYLLABLES = new Map([
    ...Object.entries(INITIALS).flatMap(([initial, [sound, finals]]) =>
        finals.split(' ').map((final): [string, string] => [initial + final, `${sound} ${FINALS[final]}`]),
    ),
    ...Object.entries(IRREGULAR),
]);
const LONGEST_SYLLABLE = 6;
const MOST_SYLLABLES = 4;

/** Spellings that English has no use for, and names that the lexicon reads as if they were English. */
const SURELY_PINYIN =
    /^(x[iu]|qi|zh|ji[aeu]n?g?$)|^(qu|qun|quan|c(i|ao|ui|ai|ang)|[cdfmp]h?eng|[jy]un|yue|hou|hua|zi|wang|liang|[ghkz]uang|wuxia)$/;

/** Spellings that are rare in Western names, real or invented. */
const LIKELY_PINYIN = [
    /qi|zh|ao|[iu]ang|iong|[^aeiou]uo|uan|eng(?![aeiou]$)/,
    // Not Lexia or Maxin.
    /(?<!^[bdflmnprt][aeio])x[iu](?![ae]$)/,
    /[jy]u(e|n(?!a$))|ji[aenu]|hu[ai]|[wmf]ei/,
    /^tian(?!n?a$)|[ngou]tian$/,
    /ng[bcdfgjmpqswxyz]|^([blmn]ing|long)[^aeiou]|(ch|sh|[fhy])[ao]ng|^....*ong$/,
    /^(yi|zi|bai|wen|yan)[^aeiou].*([ae]n|ng|i|u)$|chen$/,
];

function splitSyllables(spelling: string, most: number): string[] | undefined {
    if (spelling === '') {
        return [];
    }
    for (let length = Math.min(LONGEST_SYLLABLE, spelling.length); length > 1 && most > 0; length--) {
        const sounds = SYLLABLES.get(spelling.slice(0, length));
        const rest = sounds && splitSyllables(spelling.slice(length), most - 1);
        if (rest) {
            return [sounds, ...rest];
        }
    }
    return undefined;
}

/** Undefined unless the whole spelling is Mandarin syllables. The last takes the main stress, as in Beijing. */
export function readPinyin(spelling: string): string | undefined {
    const [, opening = '', rest = ''] = /^(a[no]|ou)?(.*)$/.exec(spelling) ?? [];
    const syllables = splitSyllables(rest, MOST_SYLLABLES);
    return (opening && syllables ? [FINALS[opening], ...syllables] : syllables)?.join(' ').replace(/1(?=.*1)/g, '2');
}

export function isSurelyPinyin(spelling: string): boolean {
    return SURELY_PINYIN.test(spelling);
}

export function isLikelyPinyin(spelling: string): boolean {
    return LIKELY_PINYIN.some((pattern) => pattern.test(spelling));
}
