import { toCardinal, toOrdinal } from 'n2words/en-US';

import { sumRomanDigits } from '@/utils/roman-numeral';

import { wordMap } from '../text/vocabulary';

/** A whole or decimal number, with or without commas between its thousands. */
export const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;

export const END = '(?![A-Za-z0-9])';
export const SCALES = wordMap('k:thousand, m:million, mil:million, b:billion, bn:billion, t:trillion');

const MOST_DIGITS = 24;
const DIGITS = 'zero one two three four five six seven eight nine'.split(' ');

export function digitByDigit(digits: string): string {
    return [...digits.replace(/\D/g, '')].map((digit) => DIGITS[Number(digit)]).join(' ');
}

export function cardinal(written: string): string {
    const [whole = '', decimals] = written.replace(/,/g, '').split('.');
    const isCode = /^0\d/.test(whole) || whole.length > (written.includes(',') ? MOST_DIGITS : 12);
    const said = whole === '' || isCode ? digitByDigit(whole) : toCardinal(whole);
    return decimals ? `${said} point ${digitByDigit(decimals)}` : said;
}

export function ordinal(written: string): string {
    const digits = written.replace(/,/g, '').replace(/^0+/, '');
    if (digits === '') {
        return 'zeroth';
    }
    return digits.length > MOST_DIGITS ? digitByDigit(digits) : toOrdinal(digits);
}

/** Minutes and the end of a year: "oh five", "forty-five". */
export function lastPair(digits: string): string {
    return digits.startsWith('0') ? `oh ${cardinal(digits.slice(1))}` : cardinal(digits);
}

export function year(digits: string): string {
    if (digits.length !== 4 || /^\d00\d$/.test(digits)) {
        return cardinal(digits);
    }
    return `${cardinal(digits.slice(0, 2))} ${digits.endsWith('00') ? 'hundred' : lastPair(digits.slice(2))}`;
}

export function plural(words: string): string {
    if (/(?:foot|half|penny)$/.test(words)) {
        return words
            .replace(/foot$/, 'feet')
            .replace(/half$/, 'halves')
            .replace(/penny$/, 'pence');
    }
    if (/(?:yen|won|yuan|hertz)$/.test(words)) {
        return words;
    }
    return /(?:x|ch)$/.test(words) ? `${words}es` : `${words.replace(/ty$/, 'tie')}s`;
}

/** "one dollar", "two miles per hour". */
export function counted(written: string, unit: string): string {
    const [head = '', ...rest] = unit.split(/(?= per | [CF])/);
    return `${cardinal(written)} ${written === '1' ? head : plural(head)}${rest.join('')}`;
}

export function fraction(above: string, below: string): string {
    const part = below === '2' ? 'half' : below === '4' ? 'quarter' : ordinal(below).replace(/^one /, '');
    return counted(above, part);
}

const ROMAN = /^(?=.)(M{0,3})(CM|CD|D?C{0,3})(XC|XL|L?X{0,3})(IX|IV|V?I{0,3})$/;

/** The value in digits, or null for letters that are no numeral. */
export function romanValue(numeral: string): string | null {
    return ROMAN.test(numeral) ? String(sumRomanDigits(numeral)) : null;
}
