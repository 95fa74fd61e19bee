import type { TextRange } from '@/models/text-range';

import { isSpeechVerb, openingTagVerb, THINKING_VERBS } from './speech-verbs';

/** `isOpen` is speech that runs on into the next paragraph. The range includes the marks. */
export type Quotation = TextRange & { style: 'double' | 'single' | 'dash'; isOpen: boolean };

const MARK = /["“”„‘’‚'«»‹›「」『』]/g;
const FIXED_CLOSERS = new Map([...'「」『』«»‹›»«'.matchAll(/../g)].map(([pair]) => [pair[0], pair[1]]));
const ELISION =
    /^(?:tis|twas|twere|em|cause|cos|coz|til|till|bout|round|n|ere|ello|im|er|kay|sup|scuse|fraid|\d\ds?)\b/i;

const isLetter = (character = '') => /[\p{L}\p{N}]/u.test(character);
const followsGap = (text: string, at: number) => at === 0 || /[ ([{—–*_:>：，]/.test(text[at - 1] ?? '');

function looksOpening(text: string, at: number): boolean {
    const after = text[at + 1] ?? ' ';
    return /[—–*_]/.test(text[at - 1] ?? '') ? isLetter(after) : followsGap(text, at) && after !== ' ';
}

/** An apostrophe after a letter ("the smiths’ fault") closes a quotation only where nothing better follows. */
function singleCloser(text: string, from: number): number {
    let afterLetter = -1;
    for (let at = from + 1; at < text.length; at++) {
        if (!/['’‘]/.test(text[at] ?? '')) {
            continue;
        }
        if (looksOpening(text, at) && !ELISION.test(text.slice(at + 1, at + 8)) && text[at] !== '’') {
            return afterLetter;
        }
        if (isLetter(text[at + 1])) {
            continue;
        }
        if (!isLetter(text[at - 1])) {
            return at;
        }
        afterLetter = afterLetter < 0 || /[,.]/.test(text[at + 1] ?? '.') ? at : afterLetter;
    }
    return afterLetter;
}

function doubleCloser(text: string, from: number): number {
    let depth = 0;
    for (let at = from + 1; at < text.length; at++) {
        const mark = text[at];
        if (mark !== '"' && mark !== '“' && mark !== '”') {
            continue;
        }
        // In `"Hello, "he said` the space is on the wrong side.
        const isMisplaced = /[,.!?] $/.test(text.slice(at - 2, at)) && /[a-z]/.test(text[at + 1] ?? '');
        if (mark !== '”' && text[at - 1] === ' ' && looksOpening(text, at) && !isMisplaced) {
            depth++;
        } else if (depth-- === 0) {
            return at;
        }
    }
    return -1;
}

function quotationFrom(text: string, start: number): Quotation | null {
    const mark = text[start] ?? '';
    const isSingle = /[‘’‚']/.test(mark);
    const fixedCloser = FIXED_CLOSERS.get(mark);
    const opens = /[“„«‹「『]/.test(mark) || looksOpening(text, start) || (start === 0 && mark === '"');
    if (
        !opens ||
        /[」』›]/.test(mark) ||
        (isSingle && mark !== '‘' && ELISION.test(text.slice(start + 1, start + 8)))
    ) {
        return null;
    }
    const closer = fixedCloser
        ? text.indexOf(fixedCloser, start + 1)
        : (isSingle ? singleCloser : doubleCloser)(text, start);
    const style = isSingle ? 'single' : 'double';
    if (closer >= 0) {
        return { start, end: closer + 1, style, isOpen: false };
    }
    const mayRunOn =
        !isSingle || (mark !== '’' && /^[A-Z]/.test(text[start + 1] ?? '') && (start === 0 || mark === '‘'));
    return mayRunOn ? { start, end: text.length, style, isOpen: true } : null;
}

/** "— Come in, she said. Sit down." and "— Come in — she said. — Sit down." */
function dashDialogue(text: string): Quotation[] {
    const spoken = (start: number, end: number): Quotation => ({ start, end, style: 'dash', isOpen: false });
    const quotations: Quotation[] = [];
    let start: number | null = 0;
    let resumesAtStop = false;
    for (const { 0: mark, index } of text.matchAll(/[,.!?…]? [—–―-] ?|[,.!?…][—–―] ?|[,.!?…] |[—―](?=[.,])/g)) {
        const end = index + mark.length;
        const hasDash = /[—–―-]/.test(mark);
        const rest = text.slice(end, end + 100);
        if (start === null) {
            start = hasDash || (resumesAtStop && /^[.!?]/.test(mark)) ? end : null;
            continue;
        }
        const isTag = /^(?:\p{Ll}+-(?:t-)?(?:il|elle|je)s?|dit|demanda|répondit|dijo|preguntó|disse)\b/u.test(rest);
        const verb = mark === '. ' ? null : openingTagVerb(rest);
        if (isTag || (verb && !/^(?:I|you|we) /.test(rest)) || (hasDash && /^[,.!?…]| —$/.test(mark))) {
            quotations.push(spoken(start, mark.startsWith(' ') ? index : index + 1));
            start = null;
            resumesAtStop = !hasDash;
        }
    }
    return start === null || start >= text.length ? quotations : [...quotations, spoken(start, text.length)];
}

/** Quotation marks around a word or a title, which is not speech: the “honor” of weeding it. */
function isMention(text: string, { start, end, isOpen }: Quotation): boolean {
    const inside = text.slice(start + 1, end - 1).trim();
    const before = /([\p{L}']+) $/u.exec(text.slice(Math.max(0, start - 24), start))?.[1]?.toLowerCase();
    const after = text.slice(end, end + 100);
    if (isOpen || /[!?！？。]$/.test(inside)) {
        return false;
    }
    if (before === undefined) {
        const runsOn = /^ [a-z]/.test(after) && isLetter(inside.slice(-1)) && openingTagVerb(after.slice(1)) === null;
        return runsOn && inside.split(' ').length <= 4;
    }
    if (/^\p{Ll}+$/u.test(inside) && /^ \p{L}/u.test(after)) {
        return true;
    }
    const isIntroduced = (isSpeechVerb(before) || THINKING_VERBS.has(before)) && !/^(?:call|read|note)/.test(before);
    return !isIntroduced && !(/^\p{Lu}/u.test(inside) && /[.…—]$/.test(inside) && inside.split(' ').length > 3);
}

/** The speech in one paragraph of clean text. `startsInside` says that the text begins part-way through a quotation. */
export function scanQuotations(text: string, startsInside = false): Quotation[] {
    if (/^(?:[—―–] ?|- )[\p{L}¿¡…][^"“「«]*[.!?…—]$/u.test(text) && !/^[^.!?]{0,24}:/.test(text)) {
        return dashDialogue(text);
    }
    const quotations: Quotation[] = [];
    if (startsInside || closesBeforeOpening(text)) {
        const closer = doubleCloser(text, -1);
        quotations.push({ start: 0, end: closer < 0 ? text.length : closer + 1, style: 'double', isOpen: closer < 0 });
    }
    for (const { index } of text.matchAll(MARK)) {
        const quotation = index >= (quotations.at(-1)?.end ?? 0) ? quotationFrom(text, index) : null;
        if (quotation) {
            quotations.push(quotation);
        }
    }
    return quotations.filter((quotation) => !isMention(text, quotation));
}

/** Speech from an earlier paragraph that was not opened again, or whose opening mark was forgotten. */
function closesBeforeOpening(text: string): boolean {
    const first = text.search(/["“”]/);
    return first > 0 && text[first] !== '“' && !looksOpening(text, first) && /[,.!?…—]/.test(text[first - 1] ?? '');
}

const LONGEST_SPEECH = 4000;

/** Whether `offset`, part-way through a long paragraph, is inside double quotation marks. */
export function isInsideQuotation(source: string, offset: number): boolean {
    const before = source.slice(Math.max(0, offset - LONGEST_SPEECH), offset);
    const last = Math.max(...['"', '“', '”'].map((mark) => before.lastIndexOf(mark)));
    const opens =
        before[last] === '“' || (before[last] === '"' && /^\s?"\S/.test(before.slice(Math.max(0, last - 1), last + 2)));
    return opens && !/\n\s*\n/.test(before.slice(last));
}
