import type { TextRange } from '@/models/text-range';
import { isEnglish } from '@/utils/language';

import {
    CALENDAR_NAMES,
    FOREIGN_TITLES,
    NUMBER_LABELS,
    OTHER_SHORT_FORMS,
    SHORT_FORMS,
    TITLES,
    TITLES_NEEDING_STOP,
} from './abbreviations';
import { openingTagVerb } from './speech-verbs';
import { DANGLING_WORDS, SENTENCE_STARTERS } from './vocabulary';

/** Longer than this, a sentence is too much to highlight and too long to wait for. */
const LONGEST_SENTENCE = 600;

const STOPS = String.raw`(?:[.!?…‼⁇⁈⁉。！？｡؟।։።]|(?<=[.!?…]) (?=[.!?…](?![A-Za-z])))+`;
const BREAKS_OFF = String.raw`(?:[—–―~～♪♡♥]|-)(?=["”’'」』»\]])`;
const CLOSERS = String.raw`(?:["”’'」』）)\]】》〉>}*_~～♪♡♥]|[“‘«](?= |$)| ?[»›](?![A-Za-zÀ-ÿ])| ”(?= |$))*`;
const FOOTNOTE = String.raw`(?:\[(?:\d{1,3}|[a-z])\]|[¹²³⁰⁴-⁹†‡]+)?`;
const ENDING = new RegExp(`(${STOPS}|${BREAKS_OFF}|\\](?= ?\\[)|】(?= ?【))(${CLOSERS})${FOOTNOTE}( ?)`, 'g');
const FIRST_WORD = /[\p{L}\p{N}][\p{L}\p{N}'’]*/u;
const LAST_WORD = /[\p{L}\p{N}.'’]*$/u;
/** After a full stop, "The elders agreed." is as likely a new event as a tag. */
const MAY_BE_A_DEED = /^(?:agree|lie|read|sang|sing|manage|press|cheer|object|protest|insist|apologi)/;
const QUOTE_CLOSER = /["”’'」』»›“‘«*_]/;

type Ending = {
    stop: string;
    isQuoted: boolean;
    /** The sentence so far, without `stop`. */
    before: string;
    word: string;
    /** The text after the space, the marks that open it, and its first word. */
    rest: string;
    opening: string;
    next: string;
};

const keyOf = (word: string) =>
    word
        .toLowerCase()
        .replace(/’/g, "'")
        .replace(/^'+|'+$/g, '');
const isLowerCase = (word: string) => /^\p{Ll}/u.test(word) && !/^[a-z][A-Z]/.test(word);

function endsAtEnglishStop({ word, before, next, opening, rest }: Ending): boolean {
    const key = keyOf(word);
    const isStarter = opening !== '' || (SENTENCE_STARTERS.has(keyOf(next)) && !isLowerCase(next));
    const isNextAnInitial = /^[A-Z]\./.test(rest);
    if (NUMBER_LABELS.has(key) && /^(?:[|:#] ?)?(?:\d|[IVX]{2,}\b|\?|MAX\b)/i.test(rest)) {
        // "She said no. 4 of them left."
        return word === 'no' && /\b(?:said|say|says|was|is|but|oh),? no$/i.test(before);
    }
    if ((CALENDAR_NAMES.has(key) && word !== key) || (key === 'in' && /\d in$/.test(before))) {
        return !/^(?:[a-z\d]|(?:Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\. )/.test(rest);
    }
    // "2 tbsp. of salt" and "Fire Res. | 25%"
    if (
        (/\d [a-z]{2,4}$/.test(before) && isLowerCase(next)) ||
        (/^[A-Z][a-z]{2}$/.test(word) && /^(?:[|:]|[+-]\d)/.test(rest))
    ) {
        return false;
    }
    if (TITLES.has(key) && word !== key) {
        const isStreet = /^(?:st|dr)$/.test(key) && /[a-z\d,] (?:[A-Z][a-z]+|\d+\w\w) \w\w$/.test(before);
        // He, An and So are surnames too, so only a title that stands for a person or a place ends a sentence.
        const standsAlone =
            isStreet || TITLES_NEEDING_STOP.has(key) || /(?:\b(?:the|an?|my|our|his|her)|,) \w+$/.test(before);
        return (
            !isNextAnInitial &&
            (opening === '' ? isStarter && standsAlone : !/^(?:mr|mrs|ms)$/.test(key) || standsAlone)
        );
    }
    if (/^(?:vs?|e\.g|i\.e|cf|viz|approx|p\.s|p\.p\.s|a\.k\.a|mr|mrs|dr)$/.test(key) && word !== 'V') {
        return false;
    }
    if (/^\p{Lu}$/u.test(word)) {
        const isNoInitial =
            /^[IX]$/.test(word) ||
            /\d-.$/.test(before) ||
            /\b(?:plan|rank|grade|class|tier|type|an?|vitamin|block|point|chapter|section|team|group|option|letter|room|gate)[ -].$/i.test(
                before,
            );
        return !isNextAnInitial && !isLowerCase(next) && (isStarter || isNoInitial);
    }
    if (/^(?:[a-z]{1,2}\.)+[a-z]$/.test(key) || SHORT_FORMS.has(key) || OTHER_SHORT_FORMS.has(key)) {
        const usuallyEnds = /^(?:[ap]\.m|etc|ok|max|min|sec|wed|al|pts|lbs|hrs|mins|secs|dmg)$/.test(key);
        return isStarter || (usuallyEnds && /^\p{Lu}/u.test(next) && !/day$|^[A-Z]{3}$/.test(next));
    }
    return true;
}

function endsAtForeignStop({ word, next }: Ending, language: string): boolean {
    const isOrdinal = /^\d{1,2}$/.test(word) && /^(?:de|da|no|nb|fi|cs|pl|hu|tr)/i.test(language);
    const isTitle = FOREIGN_TITLES.has(word.toLowerCase()) && !/^(?:me|mm)$/.test(word);
    return !(isOrdinal || isTitle || isLowerCase(next) || /^(?:\p{L}\.)*\p{Lu}$/u.test(word));
}

function endsAtEllipsis({ word, before, next, opening, stop }: Ending): boolean {
    if (opening !== '' || /^(?:\. ?){4}$|…\.$/.test(stop)) {
        return true;
    }
    if (DANGLING_WORDS.has(keyOf(word)) || keyOf(word) === keyOf(next) || /^\d/.test(next)) {
        return false;
    }
    const isShort = before.trim().split(' ').length < 3;
    return !isShort || (SENTENCE_STARTERS.has(keyOf(next)) && !/^I\b/.test(next));
}

function isSentenceEnd(ending: Ending, language: string): boolean {
    const { stop, isQuoted, before, word, next, rest, opening } = ending;
    if (stop === '.' && /^\W*\d{1,2}$/.test(before) && !isQuoted) {
        return false;
    }
    if (stop === '.' && !isQuoted) {
        return isEnglish(language) ? endsAtEnglishStop(ending) : endsAtForeignStop(ending, language);
    }
    if (/^[,;:]/.test(rest) || (isLowerCase(next) && !(isQuoted && /["“「]/.test(opening)))) {
        return false;
    }
    if (isQuoted) {
        const verb =
            opening === '' && isEnglish(language) ? openingTagVerb(rest, stop !== '.' && !isStarter(next)) : null;
        return verb === null || (stop === '.' && MAY_BE_A_DEED.test(verb));
    }
    if (
        opening === '' &&
        /^(?:I |(?:[A-Z][\w’'-]+ ){1,2})(?:thought|wondered)(?: to \w+self| \w+ly)?[.,]/.test(rest) &&
        (next === 'I' || !isStarter(next))
    ) {
        return false;
    }
    return /[!?‼⁇⁈⁉！？؟।\]】]/.test(stop) || word === '' || endsAtEllipsis(ending);
}

function isStarter(word: string): boolean {
    return SENTENCE_STARTERS.has(keyOf(word));
}

/** With no space after it, a stop ends a sentence only in Chinese and Japanese, or where the space was forgotten. */
function endsWithoutSpace({ stop, isQuoted, before, word, rest, next, opening }: Ending): boolean {
    if (/[。！？｡]/.test(stop) || (/[!?]/.test(stop) && /^[\u3040-\u9fff]/.test(rest))) {
        const isTag = /^(?:と|って|[，、])|^[^，。！？“「]{0,8}[说說道问問喊叫答][。，]/.test(rest);
        return !(isQuoted && isTag);
    }
    if (/[\]】]/.test(stop) || (isQuoted ? /^[“「]/.test(opening) : opening === '“' && /^[A-Z]/.test(next))) {
        return true;
    }
    return (
        opening === '' &&
        /^[.!?]$/.test(stop) &&
        (/^\p{L}\p{Ll}+$/u.test(word) || /\p{Ll}["”)]$/u.test(before)) &&
        /^[A-Z](?:[a-z]|$)/.test(next) &&
        isStarter(next)
    );
}

/** Where each sentence after the first starts, in one paragraph of clean text. */
export function sentenceStarts(text: string, language: string): number[] {
    const starts: number[] = [];
    for (const match of text.matchAll(ENDING)) {
        const [whole, stop = '', closers = '', space] = match;
        const start = match.index + whole.length;
        const before = text.slice(Math.max(starts.at(-1) ?? 0, match.index - 40), match.index);
        const rest = text.slice(start, start + 100);
        const first = FIRST_WORD.exec(rest);
        if (!first || (!closers && !/[^\s"“‘'「«([]/.test(before))) {
            continue;
        }
        const word = LAST_WORD.exec(before)?.[0] ?? '';
        const isQuoted = QUOTE_CLOSER.test(closers);
        const ending = { stop, isQuoted, before, word, rest, opening: rest.slice(0, first.index), next: first[0] };
        if (space && !/[。！？｡]/.test(stop) ? isSentenceEnd(ending, language) : endsWithoutSpace(ending)) {
            starts.push(start);
        }
    }
    return starts;
}

/** The best place to cut `LONGEST_SENTENCE` characters that have no sentence end. */
function overflowCut(stretch: string): number {
    const half = LONGEST_SENTENCE / 2;
    for (const pause of [/[;:；—] ?/, /[,，、](?!\d) ?/, / /]) {
        const found = pause.exec(stretch.slice(half));
        if (found) {
            return half + found.index + found[0].length;
        }
    }
    return /[\ud800-\udbff]$/.test(stretch) ? stretch.length - 1 : stretch.length;
}

/** The sentences of one paragraph of clean text. Together they hold everything but the spaces between them. */
export function sentenceRanges(text: string, language: string): TextRange[] {
    const ranges: TextRange[] = [];
    let start = text.startsWith(' ') ? 1 : 0;
    for (const nextStart of [...sentenceStarts(text, language), text.length]) {
        while (start < nextStart) {
            const isTooLong = nextStart - start > LONGEST_SENTENCE;
            const cut = isTooLong ? start + overflowCut(text.slice(start, start + LONGEST_SENTENCE)) : nextStart;
            ranges.push({ start, end: text[cut - 1] === ' ' ? cut - 1 : cut });
            start = cut;
        }
    }
    return ranges.filter((range) => range.end > range.start);
}
