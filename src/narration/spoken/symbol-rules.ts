import { wordMap } from '../text/vocabulary';
import { type Place, type Rule, rule } from './saying';

const PERIODS = wordMap('s:second, sec:second, m:minute, min:minute, h:hour, hr:hour, d:day, lv:level, lvl:level');
const GREEK = wordMap('α:alpha, β:beta, γ:gamma, δ:delta, θ:theta, λ:lambda, π:pi, σ:sigma, Δ:delta, Σ:sigma, Ω:omega');
const AMOUNT_FOLLOWS = /^[$£€¥]?\.?\d/;
const AFTER_GRADE = /(?:^|[^A-Za-z])(?:[A-F]|S{1,3}|AB|O|EX)$/;

const isBetweenWords = ({ before, after }: Place) =>
    /[\p{L}\p{N}%)\]] ?$/u.test(before) && /^ ?[\p{L}\p{N}([+$]/u.test(after);

function dash(_: string[], { before, after, sentence }: Place): string | null {
    if (!AMOUNT_FOLLOWS.test(after)) {
        if (/\d $/.test(before) && /^ \d/.test(after) && !sentence.isHeading) {
            return after.includes('=') ? 'minus' : 'to';
        }
        const isGrade = sentence.isSystem || /\b(?:an?|rank|grade|class|to|from) [A-Z]+$/i.test(before);
        return isGrade && AFTER_GRADE.test(before) && /^(?:[ ,.)\]]|$)/.test(after) ? 'minus' : null;
    }
    if (/\d(?:%|[a-z]{1,2})?$/.test(before)) {
        return sentence.isHeading ||
            /\b(?:class|room|section|chapter) \d+$/i.test(before) ||
            /\d-\d+$/.test(before) ||
            /^\d+-\d/.test(after)
            ? null
            : 'to';
    }
    return /(?:^|[ ([:|/"“])$/.test(before) ? 'minus' : null;
}

function plus([signs = '']: string[], place: Place): string | null {
    const { before, after } = place;
    const isSaid =
        AMOUNT_FOLLOWS.test(after.trimStart()) || /[A-Z\d%]$/.test(before) || (signs === '+' && isBetweenWords(place));
    return isSaid ? 'plus '.repeat(signs.length) : null;
}

function arrow(_: string[], place: Place): string | null {
    return isBetweenWords(place) ? 'to' : null;
}

export const SYMBOL_RULES: Rule[] = [
    rule(/[-=—–]{1,3}>{1,2}|[→⇒➔➜➝➞⟶➡⇨]/, arrow),
    rule(/>{1,3}/, ([signs], { before, after, sentence }) => {
        if (/\d%? ?$/.test(before) && /^ ?\d/.test(after) && !before.includes('<')) {
            return sentence.isSystem || signs !== '>' ? 'to' : 'is greater than';
        }
        return signs === '>' && /(?:^| )$/.test(before) && /^\d/.test(after) ? 'more than' : null;
    }),
    rule(/</, (_, { after }) => (/^ ?\d/.test(after) && !after.includes('>') ? 'less than' : null)),
    rule(/[≤≥]/, ([sign]) => (sign === '≤' ? 'at most' : 'at least')),
    rule(/±|\+\/-/, () => 'plus or minus'),
    rule(/\+{1,3}/, plus),
    rule(/[-–−]/, dash),
    rule(/[~～〜≈]/, (_, { before, after }) => {
        if (!/^ ?\d/.test(after)) {
            return null;
        }
        return /\d ?$/.test(before) ? 'to' : /(?:^|[ (])$/.test(before) && !after.startsWith(' ') ? 'about' : null;
    }),
    rule(/%/, (_, { before }) => (/[\d?] ?$/.test(before) ? 'percent' : null)),
    rule(/&/, (_, place) =>
        isBetweenWords(place) || (/\S $/.test(place.before) && /^ \S/.test(place.after)) ? 'and' : null,
    ),
    rule(/[#№]/, (_, { after, before }) => (/^\d/.test(after) && !/(?:number|no\.) $/i.test(before) ? 'number' : null)),
    rule(/@/, (_, { before, after }) => (/(?:^|[ "“])$/.test(before) && /^ ?\w/.test(after) ? 'at' : null)),
    rule(/=/, (_, place) => (isBetweenWords(place) ? 'equals' : null)),
    rule(/[×*]/, (_, { before, after }) => (/\d ?$/.test(before) && /^ ?\d/.test(after) ? 'times' : null)),
    rule(/[²³]/, ([power], { before }) =>
        /(?:^|[ (=])(?:[b-z]|mc)$/.test(before) ? (power === '²' ? 'squared' : 'cubed') : null,
    ),
    rule(/√/, () => 'the square root of'),
    rule(/≠/, () => 'is not'),
    rule(/[↑↓▲▼]/, ([sign = ''], { before, sentence }) =>
        sentence.isSystem && /[A-Za-z\d] ?\(?$/.test(before) ? ('↑▲'.includes(sign) ? 'up' : 'down') : null,
    ),
    rule(/[♂♀]/, ([sign], { before }) => (/[:|] ?$/.test(before) ? (sign === '♂' ? 'male' : 'female') : null)),
    rule(/\*{3,}/, (_, { before, after }) =>
        /[a-z] $/.test(before) && /^(?:[,.!?]| [a-z])/.test(after) ? 'bleep' : null,
    ),
    rule(/÷/, () => 'divided by'),
    rule(/∞/, () => 'infinity'),
    rule(/\^/, (_, { before, after }) => (/\d$/.test(before) && /^\d/.test(after) ? 'to the power of' : null)),
    rule(
        /\/ ?(s|sec|m|min|h|hr|d|lvl?|second|minute|hour|day|week|month|year|level|turn|use|hit)\b/i,
        ([, period = ''], { before }) =>
            /\d%? ?[A-Za-z]*$/.test(before) ? `per ${PERIODS.get(period.toLowerCase()) ?? period}` : null,
        'i',
    ),
    rule(/\//, (_, { before, after }) => {
        if (
            /(?:^|[ "“])(?:[a-z]{2,}|Yes|His|He|Sir)$/.test(before) &&
            /^[A-Za-z][a-z]+\b(?![/\d])/.test(after) &&
            !/\d\W?\w* ?[a-z]*$/.test(before)
        ) {
            return 'or';
        }
        if (!/\d(?:%| ?[A-Za-z]{1,5})? ?$/.test(before) || !/^ ?\d/.test(after)) {
            return null;
        }
        // "1 HP/5s" is a rate, and "HP120/150" a gauge.
        return /^ ?\d+ ?(?:s|sec|min|h|hr|seconds|minutes|hours)\b/.test(after) && !/\d ?$/.test(before)
            ? 'per'
            : 'out of';
    }),
    rule(/\?{2,}/, (_, { before }) => (/(?:[:|] ?|\b(?:lvl?\.?|level) )$/i.test(before) ? 'unknown' : null)),
    rule(/[★⭐]{1,10}☆*/, ([stars = ''], { before }) => {
        const count = stars.replace(/☆/g, '').length;
        const names = 'one two three four five six seven eight nine ten'.split(' ');
        return /[:|] ?$/.test(before)
            ? `${names[count - 1]} ${count === 1 ? 'star' : 'stars'}`
            : /\d$/.test(before)
              ? 'star'
              : null;
    }),
    rule(/[αβγδθλπσΔΣΩ]/, ([letter = ''], { before }) => (/[(°ﾟ]$/.test(before) ? null : (GREEK.get(letter) ?? null))),
];
