import { rememberRecent } from '../../text/recent';
import type { Lexicon } from '../lexicon';
import { plainSpelling } from '../spelling';

/** A tag in lower case is a kind of grammatical word or punctuation. One in capitals is a lexicon entry's classes. */
export type ContextWord = { word: string; tag: string };

/** The words on each side of a heteronym, nearest first. */
export type Context = { before: ContextWord[]; after: ContextWord[]; isCapitalised: boolean };

const REACH = 14;
const REMEMBERED_TOKENS = 5_000;

const WORDS_BY_TAG = {
    the: 'the another every each whose',
    a: 'a an',
    own: 'my your his its our their thy own',
    her: 'her',
    this: 'this',
    that: 'that',
    these: 'these those both several many few various',
    some: 'some any no such much enough other',
    all: 'all',
    they: 'i we they thou',
    you: 'you ye',
    he: 'he she',
    it: 'it',
    one: 'one someone anyone everyone nobody somebody anybody everybody something anything everything nothing',
    him: 'me him us them thee',
    self: 'myself yourself himself herself itself ourselves yourselves themselves',
    who: 'who which whoever',
    wh: 'what how why where whatever',
    will: "will would shall should can could may might must 'll cannot gonna wanna gotta",
    do: 'do does did',
    let: 'let lets please',
    is: "is are am 'm 're",
    was: 'was were',
    be: 'be been being',
    have: "have has 've having",
    had: 'had',
    "'d": "'d",
    "'s": "'s",
    to: 'to',
    of: 'of',
    in: 'in on at by for with from into onto upon under between among against without within during toward towards beneath beside despite',
    up: 'up down out off away back over around through about across along apart aside open shut past behind',
    and: 'and or nor',
    but: 'but',
    if: 'if when while because although though unless until since before after whether once whenever',
    as: 'as like than',
    not: "not n't never",
    just: 'just also always often still even only ever already then now soon sometimes almost rather first again maybe perhaps',
    very: 'very too so quite pretty more most less fairly extremely',
    there: 'there here',
    number: 'two three four five six seven eight nine ten twelve twenty hundred thousand dozen',
};
const TAGS = new Map(
    Object.entries(WORDS_BY_TAG).flatMap(([tag, words]) => words.split(' ').map((word) => [word, tag])),
);

const MARKS: readonly [RegExp, ContextWord][] = [
    [/^\d/, { word: '0', tag: 'number' }],
    [/^["“”«»'‘’]/, { word: '"', tag: 'quote' }],
    [/^,/, { word: ',', tag: 'comma' }],
    [/^[-‐‑]$/, { word: '-', tag: 'hyphen' }],
    [/^\?/, { word: '?', tag: 'stop' }],
    [/^[.!…]/, { word: '.', tag: 'stop' }],
    [/^[;:—–()[\]]/, { word: ';', tag: 'break' }],
];
const CONTRACTED_STEMS = new Map(Object.entries({ wo: 'will', ca: 'can', sha: 'shall', ai: 'is' }));

export function createContextReader(lexicon: Lexicon) {
    function tagged(word: string, isCapitalised: boolean): ContextWord {
        const classes = lexicon(word)?.classes ?? '--';
        return { word, tag: TAGS.get(word) ?? (classes === '--' && isCapitalised ? 'X' : classes) };
    }

    // A contraction is two words, and marks of emphasis are none.
    const wordsOf = rememberRecent(REMEMBERED_TOKENS, (token: string): ContextWord[] => {
        const spelling = plainSpelling(token);
        if (!/^[a-z]/.test(spelling)) {
            return MARKS.filter(([pattern]) => pattern.test(token)).map(([, mark]) => mark);
        }
        const [, stem = '', clitic] = /^(.*?)(n't|'s|'d|'ll|'ve|'re|'m)?$/.exec(spelling.replace(/[^a-z']/g, '')) ?? [];
        const first = tagged((clitic === "n't" && CONTRACTED_STEMS.get(stem)) || stem, /^[A-Z]/.test(token));
        if (clitic === "'s" && stem === 'let') {
            return [first, tagged('us', false)];
        }
        const isVerb = clitic === "'s" && /^(he|it|that|there|who|wh)$/.test(first.tag);
        return clitic ? [first, isVerb ? { word: clitic, tag: 'is' } : tagged(clitic, false)] : [first];
    });

    /** Inside a sentence, a capital makes a name of any word. */
    function wordsAt(tokens: readonly string[], index: number): ContextWord[] {
        const words = wordsOf(tokens[index] ?? '');
        const isName = /^[A-Z][a-z]/.test(tokens[index] ?? '') && /^[a-z,]/.test(tokens[index - 1] ?? '');
        return isName && words[0] && /^[A-Z]/.test(words[0].tag)
            ? [{ word: words[0].word, tag: 'X' }, ...words.slice(1)]
            : words;
    }

    return (tokens: readonly string[], index: number): Context => {
        const before: ContextWord[] = [];
        const after = wordsOf(tokens[index] ?? '').slice(1);
        for (let at = Math.max(0, index - REACH); at < index; at++) {
            before.push(...wordsAt(tokens, at));
        }
        for (let at = index + 1; at <= index + REACH && at < tokens.length; at++) {
            after.push(...wordsAt(tokens, at));
        }
        return { before: before.reverse(), after, isCapitalised: /^[A-Z][a-z]/.test(tokens[index] ?? '') };
    };
}
