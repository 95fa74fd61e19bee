import { ENDS_WITH_GAUGE, STARTS_WITH_GAUGE } from './game-terms';
import { cardinal, counted, lastPair, ordinal, plural, year } from './number-words';
import { type Place, type Rule, rule } from './saying';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const MONTH = `(?:${MONTHS.join('|')}|${MONTHS.join('|').toUpperCase()}|(?:Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\\.?)`;
const AFTER_MONTH = new RegExp(`\\b${MONTH} $`);
const BEFORE_YEAR = new RegExp(
    String.raw`(?:\b${MONTH}(?: \d+\w{0,2})?,?|\b(?:[Ii]n|[Ss]ince|[Yy]ear|[Uu]ntil|till|circa|[Bb]efore|[Aa]fter|early|late|mid|AD|A\.D\.|Anno|(?:spring|summer|autumn|fall|winter|class|war|flood|fire) of))[ -]$`,
);
const COUNTED_THING =
    /^[ -](?:[a-z]+[^s ]s|gold|silver|copper|men|people|feet|li|yuan|yen|damage|more|of|left|each|total|apiece)\b/;
const COUNTDOWN_BEFORE = /\b(?:timer|countdown|cooldown|duration|remaining|time (?:left|limit))\W{1,3}$/i;
/** These come before a year or a quantity alike, so only a number that is not round is taken for a year. */
const MAYBE_BEFORE_YEAR =
    /(?:(?:^|[.,"“] ?)(?:By|From|It was|It['’]s|Around)|\b(?:born|died|built|founded|dated|from \d{4} to|From \d{4} to|between \d{4} and)) $/;
const HALF_OF_DAY = String.raw`(?: ?([AaPp])(?:\.[Mm]\.?|[Mm](?![A-Za-z])))`;

const withoutZero = (digits: string) => String(Number(digits));
const halfOfDay = (letter?: string) => (letter ? ` ${letter.toUpperCase()} M` : '');

function clockTime([, hours = '', minutes = '', half]: string[], { before, after }: Place): string {
    const hour = cardinal(withoutZero(hours));
    if (/\b(?:odds|ratio|scale)\b[^.]*$/i.test(before)) {
        return `${hour} to ${cardinal(minutes)}`;
    }
    if (
        !half &&
        !/\bat $/i.test(before) &&
        (COUNTDOWN_BEFORE.test(before) || /^ (?:left|remaining|to go)\b/.test(after))
    ) {
        return duration(['', '0', hours, minutes]);
    }
    if (minutes !== '00') {
        return `${hour} ${lastPair(minutes)}${halfOfDay(half)}`;
    }
    if (Number(hours) === 0) {
        return 'midnight';
    }
    if (half || /^ (?:noon|midnight|o['’]clock)/.test(after)) {
        return hour + halfOfDay(half);
    }
    return Number(hours) > 12 ? `${hour} hundred` : `${hour} o’clock`;
}

function duration([, ...amounts]: string[]): string {
    const parts = ['hour', 'minute', 'second'].flatMap((unit, at) =>
        Number(amounts[at]) > 0 ? [counted(withoutZero(amounts[at] ?? ''), unit)] : [],
    );
    return parts.join(' ') || 'zero';
}

function date(month: string, day: string, yearDigits: string): string | null {
    const name = MONTHS[Number(month) - 1];
    const saidYear = yearDigits.length === 2 ? lastPair(yearDigits) : year(yearDigits);
    return name && Number(day) >= 1 && Number(day) <= 31 ? `${name} ${ordinal(day)} ${saidYear}` : null;
}

function isYear(digits: string, { before, after, sentence }: Place): boolean {
    if (/^ ?(?:A\.?D|B\.?C|C\.?E)/.test(after) || /\b(?:Year|the year) \(?$/.test(before)) {
        return true;
    }
    if (
        STARTS_WITH_GAUGE.test(after) ||
        /^ ?%/.test(after) ||
        (COUNTED_THING.test(after) && !/^ (?:was|has)\b/.test(after))
    ) {
        return false;
    }
    const isRecent = /^(?:1[789]|20)/.test(digits) && !digits.endsWith('00');
    const isQuantity =
        sentence.isSystem ||
        ENDS_WITH_GAUGE.test(before) ||
        /(?:[+#×-]|\b(?:chapter|rank|number|costs?|paid|only|about|had|has|have|owed?|scored?|dealt|earned|gained|lost|spent|worth|took) )$/i.test(
            before,
        );
    const opensSpan = /\b(?:from|between) $/.test(before) && /^ (?:to|and|until) [12]\d{3}\b(?<!00)/.test(after);
    const isLikely = !digits.endsWith('00') && !sentence.isSystem && (opensSpan || MAYBE_BEFORE_YEAR.test(before));
    return (
        BEFORE_YEAR.test(before) || isLikely || (isRecent && !isQuantity) || /\b(?:[Rr]oom|[Ff]light) $/.test(before)
    );
}

export const CALENDAR_RULES: Rule[] = [
    rule(/(\d{1,3}):([0-5]\d):([0-5]\d)/, (match, place) =>
        /\bat $/i.test(place.before)
            ? `${clockTime(match.slice(0, 3), place)} and ${duration(['', '0', '0', match[3] ?? ''])}`
            : duration(match),
    ),
    rule(String.raw`([1-9]|[12]\d|3[01])(?:st|nd|rd|th)?(?= ${MONTH}(?![A-Za-z]))`, ([, day = ''], { before }) =>
        /\b(?:on|by|from|until|of|was|dated) $|^$|day,? $/i.test(before) ? `the ${ordinal(day)} of` : null,
    ),
    rule(String.raw`([01]?\d|2[0-4]):([0-5]\d)(?!\d)${HALF_OF_DAY}?`, clockTime),
    rule(String.raw`(1[0-2]|0?\d)\.([0-5]\d)${HALF_OF_DAY}`, clockTime),
    // The British "at 8.30".
    rule(/(1[0-2]|[1-9])\.([0-5][05])/, (match, place) =>
        /\b(?:at|until|till|the) $/i.test(place.before) &&
        /^(?:[,.!?’”'"]|$| (?:sharp|tonight|tomorrow|on|and|or|in|train|bus|that)\b)/.test(place.after)
            ? clockTime(match, place)
            : null,
    ),
    rule(String.raw`(1[0-2]|[1-9])${HALF_OF_DAY}`, ([, hour = '', half]) => cardinal(hour) + halfOfDay(half)),
    rule(
        /(\d+):(\d+)/,
        ([, a = '', b = '']) => `${cardinal(a)} ${/^[0-5]\d$/.test(b) ? lastPair(b) : `to ${cardinal(b)}`}`,
    ),
    rule(/(0\d|1\d|2[0-3])([0-5]\d)(?= (?:hours|hrs))/, ([, hours = '', minutes = ''], { before }) =>
        hours.startsWith('0') || /\b(?:at|by) $/i.test(before)
            ? `${lastPair(hours)} ${minutes === '00' ? 'hundred' : lastPair(minutes)}`
            : null,
    ),
    rule(/(\d{4})[-/.](\d\d)[-/.](\d\d)/, ([, digits = '', month = '', day = '']) => date(month, day, digits)),
    rule(/(\d\d?)[/.-](\d\d?)[/.-](\d{4})|(\d\d?)\/(\d\d?)\/(\d\d)/, (match, { sentence }) => {
        const [a = '', b = '', digits = ''] = match.slice(1).filter(Boolean);
        return sentence.isSystem && digits.length === 2 ? null : (date(a, b, digits) ?? date(b, a, digits));
    }),
    rule(/(10{1,2}|1,?000|1,000,000)['’]?s(?= (?:of|more|upon)\b)/, ([, digits = '']) =>
        plural(cardinal(digits).replace(/^one /, '')),
    ),
    rule(/(\d{1,3}0)['’]?s/, ([, digits = ''], { before }) => {
        const isDecade =
            digits.length === 4 ||
            /(?:\b(?:the|his|her|their|my|your|our|early|late|mid|and|or|in) |mid-|['’‘])$/i.test(before);
        return isDecade && !/\bin $/i.test(before) ? plural(year(digits)) : null;
    }),
    rule(/0\d/, ([digits = ''], { before }) => (/ ['’‘]$/.test(before) ? lastPair(digits) : null)),
    rule(/(1\d{3}|20\d\d)[–-](1\d{3}|20\d\d)/, ([, from = '', to = ''], place) =>
        isYear(from, place) ? `${year(from)} to ${year(to)}` : null,
    ),
    rule(/[12]\d{3}(?!\/)/, ([digits = ''], place) => (isYear(digits, place) ? year(digits) : null)),
    rule(/[12]?\d|3[01]/, ([day = ''], { before, after }) =>
        AFTER_MONTH.test(before) && !COUNTED_THING.test(after) && day !== '0' ? ordinal(day) : null,
    ),
];
