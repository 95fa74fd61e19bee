import type { Pronunciation } from '@/models/dictionary-entry';

import { cleanText } from '../text/clean-text';
import { keyOf, type Token, tokenize } from '../text/tokens';
import { wordSet } from '../text/vocabulary';
import { isInCapitals } from './capitals';

/** `ending` is a plural, possessive or contraction after the term, and `elision` is the "d’" of "d’Aelwyn". */
export type TermMatch = { phonetic: string; length: number; ending: string; elision: string; isInCapitals: boolean };

export type Dictionary = { matchAt(tokens: readonly Token[], index: number): TermMatch | null };

type Term = { tokens: Token[]; entry: Pronunciation };

const ENDING = /(?:'(?:s|d|ll|ve|re)|s)$/;
const ELISION = /^(?:[cdjlmnst]|qu|dell|all)'/;
/** Words that only look like the plural of a short term. */
const NOT_PLURALS = wordSet(
    'as is us has his was yes its gas bus does goes this thus less plus news lens mass miss loss boss',
);

/** Terms are filed under their first two letters, and are only taken apart once a text has a word that starts so. */
function drawerOf(text: string): string {
    return /^[a-z]{2}/.test(text) ? text.slice(0, 2) : (text[0] ?? '');
}

function fileByFirstWord(entries: readonly Pronunciation[]): Map<string, Term[]> {
    const byFirstWord = new Map<string, Term[]>();
    for (const entry of entries) {
        const tokens = tokenize(cleanText(entry.term, { start: 0, end: entry.term.length }).text);
        const first = tokens[0]?.key ?? '';
        const terms = byFirstWord.get(first) ?? [];
        byFirstWord.set(first, terms);
        terms.push({ tokens, entry });
    }
    return byFirstWord;
}

function endingAfter(term: string, word: string): string | null {
    const ending = word.slice(term.length);
    if (!word.startsWith(term)) {
        return null;
    }
    const isPlural = ending === 's' || (ending === 'es' && /(?:[sxzo]|[cs]h)$/.test(term));
    return /^(?:'(?:s|d|ll|ve|re))?$/.test(ending) || (isPlural && term.length > 1 && !NOT_PLURALS.has(word))
        ? ending
        : null;
}

function matchTerm(
    { tokens: wanted, entry }: Term,
    tokens: readonly Token[],
    index: number,
    skip: number,
): TermMatch | null {
    const cased = (text: string) =>
        text
            .replace(/[’‘]/g, "'")
            .replace(/\u2010/g, '')
            .normalize('NFC');
    let ending: string | null = '';
    for (const [at, { key, text }] of wanted.entries()) {
        const token = tokens[index + at];
        const from = at === 0 ? skip : 0;
        ending = token && ending === '' ? endingAfter(key, token.key.slice(from)) : null;
        if (!token || ending === null || (entry.caseSensitive && !cased(token.text).startsWith(cased(text), from))) {
            return null;
        }
    }
    const elision = tokens[index]?.text.slice(0, skip) ?? '';
    return { phonetic: entry.phonetic, length: wanted.length, ending, elision, isInCapitals: isInCapitals(entry.term) };
}

/** The longest term wins, then the one with no ending added, then the one that asks for its case. */
function rank(match: TermMatch, { entry }: Term): number {
    return match.length * 4 + (match.ending === '' ? 2 : 0) + (entry.caseSensitive ? 1 : 0);
}

function indexDictionary(entries: readonly Pronunciation[]): Dictionary {
    const unopened = new Map<string, Pronunciation[]>();
    for (const entry of entries) {
        const start = entry.term.slice(0, 3).toLowerCase();
        const isPlain = /^[a-z]{2}[ -~]/.test(start);
        const drawer = drawerOf(
            isPlain ? start : keyOf(cleanText(entry.term, { start: 0, end: entry.term.length }).text),
        );
        const filed = unopened.get(drawer) ?? [];
        unopened.set(drawer, filed);
        filed.push(entry);
    }
    const opened = new Map<string, Map<string, Term[]>>();
    const termsStarting = (word: string): Term[] => {
        const drawer = drawerOf(word);
        const filed = unopened.get(drawer);
        if (filed && !opened.has(drawer)) {
            opened.set(drawer, fileByFirstWord(filed));
        }
        return opened.get(drawer)?.get(word) ?? [];
    };
    const bestMatch = (tokens: readonly Token[], index: number, skip: number) => {
        const word = tokens[index]?.key.slice(skip) ?? '';
        let best: { match: TermMatch; rank: number } | null = null;
        for (const stem of ENDING.test(word) ? [word, word.replace(ENDING, ''), word.replace(/es$/, '')] : [word]) {
            for (const term of stem ? termsStarting(stem) : []) {
                const match = matchTerm(term, tokens, index, skip);
                best = match && (!best || rank(match, term) > best.rank) ? { match, rank: rank(match, term) } : best;
            }
        }
        return best?.match ?? null;
    };
    return {
        matchAt(tokens, index) {
            const elided = ELISION.exec(tokens[index]?.key ?? '')?.[0].length;
            const hasLowerCaseElision =
                elided &&
                /^.{1,4}['’]\p{Lu}/u.test(tokens[index]?.text ?? '') &&
                /^[a-zL]/.test(tokens[index]?.text ?? '');
            return bestMatch(tokens, index, 0) ?? (hasLowerCaseElision ? bestMatch(tokens, index, elided) : null);
        },
    };
}

const EMPTY: Dictionary = { matchAt: () => null };
const indexes = new WeakMap<readonly Pronunciation[], Dictionary>();

export function dictionaryOf(entries: readonly Pronunciation[] = []): Dictionary {
    if (entries.length === 0) {
        return EMPTY;
    }
    const index = indexes.get(entries) ?? indexDictionary(entries);
    indexes.set(entries, index);
    return index;
}
