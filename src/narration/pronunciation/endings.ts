type Ending = {
    spelling: string;
    attach: (stem: string) => string;
    /** Whether names take it too, as in "Kael's". */
    fitsNames?: boolean;
};

export function withS(stem: string): string {
    if (/\b(S|Z|SH|ZH|CH|JH)$/.test(stem)) {
        return `${stem} IH0 Z`;
    }
    return /\b(P|T|K|F|TH)$/.test(stem) ? `${stem} S` : `${stem} Z`;
}

function withEd(stem: string): string {
    if (/\b[TD]$/.test(stem)) {
        return `${stem} IH0 D`;
    }
    return /\b(P|K|F|TH|S|SH|CH)$/.test(stem) ? `${stem} T` : `${stem} D`;
}

const plus = (sounds: string) => (stem: string) => `${stem} ${sounds}`;
const endsInVowel = (stem: string) => /\d$/.test(stem);
const contracted = (sound: string) => (stem: string) => `${stem} ${endsInVowel(stem) ? '' : 'AH0 '}${sound}`;

/** What may follow an apostrophe. */
export const CLITICS = new Map<string, (stem: string) => string>([
    ['s', withS],
    ['d', (stem) => (/\b[TD]$/.test(stem) ? `${stem} AH0 D` : `${stem} D`)],
    ['ll', contracted('L')],
    ['ve', contracted('V')],
    ['re', plus('ER0')],
    ['er', plus('ER0')],
    ['em', plus('AH0 M')],
]);

const FIXED_ENDINGS = {
    ing: 'IH0 NG',
    er: 'ER0',
    est: 'AH0 S T',
    ness: 'N AH0 S',
    less: 'L AH0 S',
    ful: 'F AH0 L',
    ment: 'M AH0 N T',
    able: 'AH0 B AH0 L',
    ably: 'AH0 B L IY0',
    ish: 'IH0 SH',
    ism: 'IH2 Z AH0 M',
    ist: 'IH0 S T',
    ize: 'AY2 Z',
    dom: 'D AH0 M',
    ling: 'L IH0 NG',
    ward: 'W ER0 D',
    man: 'M AH0 N',
    men: 'M AH0 N',
    ous: 'AH0 S',
    eth: 'AH0 TH',
    y: 'IY0',
};

export const ENDINGS: readonly Ending[] = [
    { spelling: 's', attach: withS, fitsNames: true },
    { spelling: 'es', attach: withS },
    { spelling: 'ed', attach: withEd },
    { spelling: 'edly', attach: plus('IH0 D L IY0') },
    { spelling: 'ically', attach: (stem) => `${stem.replace(/ [AI]H0 K$/, '')} IH0 K L IY0` },
    { spelling: 'ily', attach: (stem) => `${stem.replace(/ IY0$/, '')} AH0 L IY0` },
    { spelling: 'ly', attach: (stem) => `${stem.replace(/ L$/, '')} L IY0` },
    ...Object.entries(FIXED_ENDINGS).map(([spelling, sounds]) => ({ spelling, attach: plus(sounds) })),
];

/** How the stem may have been spelt before it took the ending, likeliest first. */
export function stemsOf(word: string, ending: string): string[] {
    const bare = word.slice(0, -ending.length);
    if (ending === 's') {
        return bare.endsWith('s') ? [] : [bare];
    }
    if (ending === 'ically' || ending === 'ily') {
        return [bare + (ending === 'ily' ? 'y' : 'ic')];
    }
    if (bare.endsWith('i')) {
        return [`${bare.slice(0, -1)}y`, bare];
    }
    if (ending === 'es') {
        return /([sxzo]|[cs]h)$/.test(bare) ? [bare] : [];
    }
    if (!/^[aeiouy]/.test(ending)) {
        return [bare];
    }
    if (/([^aeiou])\1$/.test(bare)) {
        return [bare, bare.slice(0, -1)];
    }
    // "Hoping" is from hope, since hop would have doubled its p.
    return /([^aeiou][aeiouy][^aeiouwxy]|[cgsuvz]|th)$/.test(bare) ? [`${bare}e`, bare] : [bare, `${bare}e`];
}
