import {
    CALENDAR_NAMES,
    LABELS_NEEDING_STOP,
    NUMBER_LABELS,
    SHORT_FORMS,
    SHORT_FORMS_NEEDING_STOP,
    TITLES,
    TITLES_NEEDING_STOP,
} from '../text/abbreviations';
import { SENTENCE_STARTERS, wordMap } from '../text/vocabulary';
import { STATS, STATS_NEEDING_NUMBER } from './game-terms';
import { cardinal, NUMBER } from './number-words';
import { type Place, type Rule, rule, spellOut } from './saying';

const EVERY_SHORT_FORM = new Set(
    [TITLES, NUMBER_LABELS, SHORT_FORMS, CALENDAR_NAMES, STATS].flatMap((forms) => [...forms.keys()]),
);
const DOTTED = wordMap('e.g:for example, i.e:that is, o.k:okay, ph.d:P H D');
const SLASHED = wordMap('w/o:without, w/:with, n/a:N A, b/c:because, y/n:yes or no, y/o:years old, and/or:and or');

function stat(key: string, written: string, { before, after, sentence }: Place): string | null {
    const isBesideNumber = /^\.? ?[:|=]? ?[+(-]?\d/.test(after) || /\d%? ?(?:to |in )?$/.test(before);
    if (written === written.toUpperCase()) {
        const isStat = !STATS_NEEDING_NUMBER.has(key) || isBesideNumber || (sentence.isSystem && /^ ?[:|]/.test(after));
        return isStat && !(key === 'per' && /^ [A-Z]{3}/.test(after)) ? (STATS.get(key) ?? null) : null;
    }
    const isListed = sentence.isSystem && /^\.? (?:\| )?[+-]?\d/.test(after) && !/^(?:per|end)$/.test(key);
    const isLabel = isListed || /^\.? ?(?:[:|=] ?[+-]?|\+)\d/.test(after) || (/\+\d+ $/.test(before) && key !== 'per');
    return isLabel || key === 'exp' ? (STATS.get(key) ?? null) : null;
}

function title(key: string, hasStop: boolean, { before, after }: Place): string | null {
    const next = /^ ?(\p{Lu}[\p{L}’']*)/u.exec(after)?.[1];
    const followsName = /(?:\p{Lu}\p{Ll}+|\d\w\w) $/u.exec(before)?.[0].trim().toLowerCase();
    if (/^(?:st|dr)$/.test(key) && followsName && !SENTENCE_STARTERS.has(followsName) && !next) {
        return key === 'st' ? 'Street' : 'Drive';
    }
    // "the Col. said" and "Lt. Col. said" have a rank with no name.
    const standsAlone = /(?:\b[Tt]he|\b[A-Z][a-z]{1,3}\.) $/.test(before) && /^ [a-z]/.test(after);
    const isTitle = TITLES_NEEDING_STOP.has(key)
        ? hasStop && (next !== undefined || standsAlone)
        : hasStop || next !== undefined || /^mrs?$/.test(key);
    return isTitle ? (TITLES.get(key) ?? null) : null;
}

/** "Jan" and "Sun" are also names, which may end a sentence. */
function isCalendarName(key: string, hasStop: boolean, { before, after }: Place): boolean {
    if ((hasStop && /^[ ,]/.test(after)) || /^ (?:\d+(?:st|nd|rd|th|,)|(?:19|20)\d\d\b)/.test(after)) {
        return true;
    }
    const isDated = hasStop || /^ \d/.test(after) || /(?:\b(?:in|on|of|by|until|since)|\d\w{0,2}) $/i.test(before);
    return isDated && !/^(?:sun|sat|wed|mon|thu|jan|mar|jun)$/.test(key);
}

function shortForm([, written = '', stop]: string[], place: Place): string | null {
    const key = written.toLowerCase();
    const isNumbered = /^ ?#?(?:\d|[IVX]{2,}\b|[IV]\b(?![ '’][a-z]))/.test(place.after);
    if (
        NUMBER_LABELS.has(key) &&
        isNumbered &&
        (stop || !LABELS_NEEDING_STOP.has(key) || (written === 'No' && /[a-z] $/.test(place.before))) &&
        !/\d ?$/.test(place.before)
    ) {
        return NUMBER_LABELS.get(key) ?? null;
    }
    if (CALENDAR_NAMES.has(key) && /^[A-Z][a-z]/.test(written)) {
        return isCalendarName(key, !!stop, place) ? (CALENDAR_NAMES.get(key) ?? null) : null;
    }
    if (
        TITLES.has(key) &&
        (written !== key || /^(?:mrs?|dr)$/.test(key)) &&
        (stop || !/^(?:MS|MT|ST|LT|MX)$/.test(written))
    ) {
        return title(key, !!stop, place);
    }
    if (STATS.has(key)) {
        return stat(key, written, place);
    }
    return (stop && written !== key) || !SHORT_FORMS_NEEDING_STOP.has(key) ? (SHORT_FORMS.get(key) ?? null) : null;
}

export function isShortForm(key: string): boolean {
    return EVERY_SHORT_FORM.has(key);
}

export const SHORT_FORM_RULES: Rule[] = [
    rule(
        /w\/o|w\/(?= )|n\/a|b\/c|y\/n|y\/o|and\/or/,
        ([whole = ''], { sentence }) =>
            /y\/n/i.test(whole) && !sentence.isSystem && !sentence.text.includes('?')
                ? 'Y N'
                : (SLASHED.get(whole.toLowerCase()) ?? null),
        'i',
    ),
    rule(
        /(?:Ph|[A-Za-z])(?:\.[A-Za-z](?![A-Za-z]))+\.?/,
        ([whole = '']) => DOTTED.get(whole.toLowerCase().replace(/\.$/, '')) ?? spellOut(whole.replace(/\./g, '')),
    ),
    rule(
        String.raw`(lvl?|ch|vol)(${NUMBER})`,
        ([, label = '', amount = '']) => `${NUMBER_LABELS.get(label.toLowerCase())} ${cardinal(amount)}`,
        'i',
    ),
    rule(/([A-Z]{1,3})&([A-Z]{1,3})/, ([, left = '', right = '']) => `${spellOut(left)} and ${spellOut(right)}`),
    rule(/([A-Z][a-z]{2,4})[–-]([A-Z][a-z]{2,4})/, ([, ...ends]) => {
        const names = ends.map((end) => CALENDAR_NAMES.get(end.toLowerCase()));
        return names.every((name) => name?.endsWith('day')) ? names.join(' to ') : null;
    }),
    rule(/([A-G])[#♯](?![\w#$%@])/, ([, note = '']) => `${note} sharp`),
    rule(/([A-Z][a-z]{2,}[a-df-hj-np-z])x(\d+)/, ([, item = '', amount = '']) => `${item} times ${cardinal(amount)}`),
    rule(/([A-Za-z]{1,6})(\.(?!\.))?/, shortForm),
    rule(/([A-Z])\.(?= ?[A-Z])/, ([, initial = '']) => initial),
    rule(/([A-Za-z]{2,})\(s\)/, ([, word = ''], { before }) =>
        /\b(?:1|one|an?) (?:\w+ )?$/i.test(before) ? word : `${word}s`,
    ),
    // "No-o-o" and "Sto-o-op"
    rule(/([A-Za-z]+([a-z]))(?:-\2){2,}([a-z]*)/, ([, start = '', , end = '']) => start + end),
    // "S-P-E-L-L"
    rule(/[A-Za-z](?:-[A-Za-z](?![A-Za-z'’])){2,}/, ([whole = '']) =>
        /(.)-\1-\1|^(.)-\2/i.test(whole) ? null : spellOut(whole.replace(/-/g, '')),
    ),
];
