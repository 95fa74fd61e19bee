import { ENDINGS, stemsOf } from './endings';
import { isCommonWord, type Lexicon } from './lexicon';
import { demoteStress } from './phonemes';

const BRITISH_SPELLINGS: readonly [RegExp, string][] = [
    [/(..)our/, '$1or'],
    [/(...[iy])s(e|ing|ation|abl)/, '$1z$2'],
    [/([tbg])re(s?)$/, '$1er$2'],
    [/([tbg])red$/, '$1ered'],
    [/ence(s?|less)$/, 'ense$1'],
    [/(..[aeiou])ll(ed|ing|er|or|ous|ery)/, '$1l$2'],
    [/[ao]e(?=mi|mo|di|ol|sth|uv|strog)/, 'e'],
    [/([^aeiou])oul(?=[dt])/, '$1ol'],
    [/^scep/, 'skep'],
];

const PREFIXES = Object.entries({
    counter: 'K AW2 N T ER0',
    under: 'AH2 N D ER0',
    inter: 'IH2 N T ER0',
    super: 'S UW2 P ER0',
    hyper: 'HH AY2 P ER0',
    ultra: 'AH2 L T R AH0',
    multi: 'M AH2 L T IY0',
    over: 'OW2 V ER0',
    anti: 'AE2 N T IY0',
    semi: 'S EH2 M IY0',
    demi: 'D EH2 M IY0',
    mega: 'M EH2 G AH0',
    arch: 'AA2 R CH',
    out: 'AW2 T',
    non: 'N AA2 N',
    mis: 'M IH0 S',
    dis: 'D IH0 S',
    pre: 'P R IY0',
    sub: 'S AH2 B',
    mid: 'M IH2 D',
    un: 'AH0 N',
    re: 'R IY0',
    de: 'D IY0',
    en: 'EH0 N',
    be: 'B IH0',
});

/** Any three letters are some word, so only these may be part of a compound. */
const SHORT_PARTS = new Set(
    `air arm ash axe bag bed bow box boy cat cut day dog dew eye elf fly fog fox god gun hot ice ink jaw key law leg
    log map mud net oak oil orb orc pit pot rat raw red rot run saw sea sky sun tip top war way web wet`.split(/\s+/),
);

const SHORTEST_STEM = 4;
const MOST_AFFIXES = 3;

/** Words that the lexicon lacks but that are made of words it has. */
export function createDeriver(lexicon: Lexicon) {
    function common(word: string): string | undefined {
        const entry = word.length >= SHORTEST_STEM || SHORT_PARTS.has(word) ? lexicon(word) : undefined;
        return isCommonWord(entry) ? entry.phonemes : undefined;
    }

    function american(word: string): string | undefined {
        const respelt = BRITISH_SPELLINGS.reduce((text, [british, us]) => text.replace(british, us), word);
        return respelt === word ? undefined : common(respelt);
    }

    function suffixed(word: string, affixes: number): string | undefined {
        for (const { spelling, attach, fitsNames } of ENDINGS) {
            const stems = word.endsWith(spelling) ? stemsOf(word, spelling) : [];
            for (const stem of stems) {
                const asName = fitsNames && /^.{3,}[^aiou]$/.test(stem) ? lexicon(stem)?.phonemes : undefined;
                const phonemes = asName ?? common(stem) ?? derive(stem, affixes - 1);
                if (phonemes) {
                    return attach(phonemes);
                }
            }
        }
        return undefined;
    }

    function prefixed(word: string): string | undefined {
        const [prefix, sounds] = PREFIXES.find(([spelling]) => word.startsWith(spelling)) ?? [];
        const rest = prefix && common(word.slice(prefix.length));
        return rest && `${sounds} ${rest}`;
    }

    function derive(word: string, affixes = MOST_AFFIXES): string | undefined {
        if (affixes === 0 || word.length <= SHORTEST_STEM) {
            return undefined;
        }
        return american(word) ?? suffixed(word, affixes) ?? prefixed(word);
    }

    /** "Frostfang": two common words, split as evenly as they can be, and stressed on the first. */
    function compound(word: string): string | undefined {
        const middle = word.length / 2;
        const cuts = Array.from({ length: word.length - 5 }, (_, index) => index + 3);
        for (const cut of cuts.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))) {
            const head = common(word.slice(0, cut));
            const tail = head && (common(word.slice(cut)) ?? derive(word.slice(cut), 1));
            if (tail) {
                return `${head} ${demoteStress(tail)}`;
            }
        }
        return undefined;
    }

    return { derive, compound };
}
