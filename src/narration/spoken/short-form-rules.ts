import {
    LABELS_NEEDING_STOP,
    NUMBER_LABELS,
    SHORT_FORMS,
    SHORT_FORMS_NEEDING_STOP,
    TITLES,
    TITLES_NEEDING_STOP,
} from '../text/abbreviations';
import { SENTENCE_STARTERS, wordMap, wordSet } from '../text/vocabulary';
import { STATS, STATS_NEEDING_NUMBER } from './game-terms';
import { cardinal, NUMBER, ordinal, romanValue } from './number-words';
import { type Place, type Rule, rule, spellOut } from './saying';

const NUMBERED =
    /\b(?:chapter|ch\.|book|part|act|scene|volume|vol\.|arc|episode|section|article|appendix|canto|tier|rank|level|lv\.?|stage|phase|class|grade|type|mark|mk\.?|war|round|floor|circle|form|version|sector) $/i;
const RULER_TITLE =
    /\b(?:King|Queen|Emperor|Empress|Pope|Prince|Princess|Duke|Tsar|Czar|Sultan|Pharaoh|Lord|Count|Baron)(?: \p{Lu}\p{L}+){1,3} $/u;
const RULERS = wordSet(`
    Henry Edward George William Richard Charles James Elizabeth Mary Louis Philip Napoleon Frederick Wilhelm Peter Ivan
    Nicholas Alexander Catherine Leo Pius Paul John Benedict Gregory Ramses Ramesses Otto Ferdinand Francis Constantine
    Aegon Aerys Robert Arthur Harold Leopold Gustav Alfonso Darius Ptolemy Mehmed Victor Albert Edmund Joseph Thomas
`);
const DOTTED = wordMap('e.g:for example, i.e:that is, o.k:okay, ph.d:P H D');
const SLASHED = wordMap('w/o:without, w/:with, n/a:N A, b/c:because, y/n:yes or no, and/or:and or');

function address(host: string): string {
    return host
        .replace(/^www\./i, '')
        .toLowerCase()
        .split('.')
        .join(' dot ')
        .replace(/[-_+]/g, ' ')
        .replace(/\d+/g, (digits) => ` ${cardinal(digits)} `);
}

function romanNumeral([, numeral = '', possessive = '']: string[], { before, after, sentence }: Place): string | null {
    const value = romanValue(numeral);
    const name = /(\p{Lu}[\p{L}’']+) $/u.exec(before)?.[1];
    if (!value || /^-[A-Za-z]/.test(after)) {
        return null;
    }
    const endsHere =
        /^(?:$|[:.,;)\]!?”"]| [—–-]| (?:of|and|was|is|to)\b)/.test(after) || sentence.isHeading || sentence.isSystem;
    const isSmall = /^[IVX]+$/.test(numeral);
    if (NUMBERED.test(before) && (isSmall || numeral.length > 1)) {
        // "the book I read" and "Rank X" are no numerals.
        const isNumeral =
            numeral === 'I'
                ? name !== undefined && endsHere && !/^ was/.test(after)
                : numeral !== 'X' || !/(?:rank|class|type|grade|sector) $/i.test(before);
        return isNumeral ? cardinal(value) + possessive : null;
    }
    if (!isSmall) {
        return null;
    }
    if (name && (RULER_TITLE.test(before) || RULERS.has(name))) {
        // "I told Henry I was late."
        const isSubject = RULER_TITLE.test(before) || /(?:^|\b(?:of|under|when) )\S+ $/.test(before);
        const isFirst =
            /^(?:[.,]| of)/.test(after) ||
            (isSubject && (!!possessive || /^ (?:was|had|ruled|reigned|died|and|in)\b/.test(after)));
        return numeral === 'I' && !isFirst ? null : `the ${ordinal(value)}${possessive}`;
    }
    if (numeral.length === 1) {
        const isSkillRank =
            sentence.isSystem && name !== undefined && numeral !== 'X' && /^(?:$|[\]),:]| ?[→(-])/.test(after);
        return isSkillRank || (sentence.isHeading && before === '' && /^(?:[.:]|$)/.test(after))
            ? cardinal(value)
            : null;
    }
    return /^XXX?$/.test(numeral) && !sentence.isHeading ? null : cardinal(value) + possessive;
}

function stat(key: string, written: string, { before, after, sentence }: Place): string | null {
    const isBesideNumber = /^\.? ?[:|=]? ?[+(-]?\d/.test(after) || /\d%? ?(?:to |in )?$/.test(before);
    if (written === written.toUpperCase()) {
        const isStat = !STATS_NEEDING_NUMBER.has(key) || isBesideNumber || (sentence.isSystem && /^ ?[:|]/.test(after));
        return isStat && !(key === 'per' && /^ [A-Z]{3}/.test(after)) ? (STATS.get(key) ?? null) : null;
    }
    const isLabel = /^\.? ?(?:[:|=] ?[+-]?|\+)\d/.test(after) || (/\+\d+ $/.test(before) && key !== 'per');
    return isLabel || key === 'exp' ? (STATS.get(key) ?? null) : null;
}

function title(key: string, hasStop: boolean, { before, after }: Place): string | null {
    const next = /^ ?(\p{Lu}[\p{L}’']*)/u.exec(after)?.[1];
    const followsName = /(?:\p{Lu}\p{Ll}+|\d\w\w) $/u.exec(before)?.[0].trim().toLowerCase();
    if (/^(?:st|dr)$/.test(key) && followsName && !SENTENCE_STARTERS.has(followsName) && !next) {
        return key === 'st' ? 'Street' : 'Drive';
    }
    const isTitle = TITLES_NEEDING_STOP.has(key)
        ? hasStop && next !== undefined
        : hasStop || next !== undefined || /^mrs?$/.test(key);
    return isTitle ? (TITLES.get(key) ?? null) : null;
}

function shortForm([, written = '', stop]: string[], place: Place): string | null {
    const key = written.toLowerCase();
    const isNumbered = /^ ?#?(?:\d|[IVX]{2,}\b)/.test(place.after);
    if (
        NUMBER_LABELS.has(key) &&
        isNumbered &&
        (stop || !LABELS_NEEDING_STOP.has(key)) &&
        !/\d ?$/.test(place.before)
    ) {
        return NUMBER_LABELS.get(key) ?? null;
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
    return stop || !SHORT_FORMS_NEEDING_STOP.has(key) ? (SHORT_FORMS.get(key) ?? null) : null;
}

export function isShortForm(key: string): boolean {
    return TITLES.has(key) || NUMBER_LABELS.has(key) || SHORT_FORMS.has(key) || STATS.has(key);
}

export const SHORT_FORM_RULES: Rule[] = [
    rule(
        /(?:https?:\/\/|(?=www\.))([\w.-]{1,80}\w)(?:[/:?#][^\s"”<>]*[^\s"”’<>.,;:!?)\]])?\/?/,
        ([, host = '']) => address(host),
        'i',
    ),
    rule(
        /([\w.+-]{1,40})@((?:[\w-]{1,40}\.){1,4}[a-z]{2,})/,
        ([, user = '', host = '']) => `${address(user)} at ${address(host)}`,
        'i',
    ),
    rule(/((?:[\w-]{1,40}\.){1,3}(?:com|org|net|io|gg|edu|gov|co\.uk))\b(?:\/[^\s"”<>]*[\w/])?/, ([, host = '']) =>
        address(host),
    ),
    rule(
        /w\/o|w\/(?= )|n\/a|b\/c|y\/n|and\/or/,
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
    rule(/WW(I{1,3}|[123])/, ([, war = '']) => `World War ${cardinal(romanValue(war) ?? war)}`),
    rule(/([IVXLCDM]+)(['’]s)?/, romanNumeral),
    rule(/([A-Za-z]{1,6})(\.(?!\.))?/, shortForm),
    rule(/([A-Z])\.(?= ?[A-Z])/, ([, initial = '']) => initial),
    rule(/[A-Za-z]{1,3}\*+[a-z]+|[A-Za-z]\*{3,}/, (_, { after }) => (after.startsWith('*') ? null : 'bleep')),
    rule(/x[dD]+|XD+|[oO0T;xXuU^>][_.w][oO0T;xXuU^<]|orz/, ([face = '']) =>
        /^(?:owo|uwu|Two|TWO)$/.test(face) ? null : '',
    ),
    // "No-o-o"
    rule(/([A-Za-z]+([a-z]))(?:-\2){2,}/, ([, word = '']) => word),
    // "S-P-E-L-L"
    rule(/[A-Za-z](?:-[A-Za-z](?![A-Za-z'’])){2,}/, ([whole = '']) =>
        /(.)-\1-\1|^(.)-\2/i.test(whole) ? null : spellOut(whole.replace(/-/g, '')),
    ),
];
