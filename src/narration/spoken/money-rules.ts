import { wordMap } from '../text/vocabulary';
import { cardinal, counted, END, NUMBER, plural, SCALES } from './number-words';
import { type Place, type Rule, rule } from './saying';

const CURRENCIES = wordMap('$:dollar cent, £:pound penny, €:euro cent, ¥:yen, ￥:yen, ₩:won, ₹:rupee, ₽:ruble, ¢:cent');
const COINS = wordMap('g:gold, s:silver, c:copper');

function money(symbol: string, amount: string, scale: string | undefined, { after, before }: Place): string {
    const [unit = '', small] = CURRENCIES.get(symbol)?.split(' ') ?? [];
    if (scale) {
        const word = scale.trim().toLowerCase();
        return `${cardinal(amount)} ${SCALES.get(word) ?? word} ${plural(unit)}`;
    }
    const [whole = '', cents = ''] = amount.split('.');
    if (small && cents.length === 2) {
        const parts = [
            Number(whole) === 0 ? '' : counted(whole, unit),
            cents === '00' ? '' : counted(String(Number(cents)), small),
        ];
        return parts.filter(Boolean).join(' and ') || counted('0', unit);
    }
    // "a $20 bill"
    return /\ban? $/i.test(before) && /^ [a-z]/.test(after) ? `${cardinal(amount)} ${unit}` : counted(amount, unit);
}

export const MONEY_RULES: Rule[] = [
    rule(
        String.raw`([$£€¥])(${NUMBER})[-–]\1?(${NUMBER})${END}`,
        ([, symbol = '', from = '', to = ''], place) => `${cardinal(from)} to ${money(symbol, to, undefined, place)}`,
    ),
    rule(String.raw`US\$(${NUMBER})`, ([, amount = '']) => counted(amount, 'U S dollar')),
    rule(/([1-9]\d?)p/, ([, amount = '']) => counted(amount, 'penny')),
    rule(
        String.raw`([$£€¥￥₩₹₽]) ?(${NUMBER})([kKmMbBT]|bn| (?:thousand|million|billion|trillion))?${END}`,
        ([, symbol = '', amount = '', scale], place) => money(symbol, amount, scale, place),
    ),
    rule(String.raw`(${NUMBER}) ?([$£€¥₩₽¢])(?!\d)`, ([, amount = '', symbol = ''], place) =>
        money(symbol, amount, undefined, place),
    ),
    rule(/([$£€])(\.\d\d)/, ([, symbol = '', cents = ''], place) => money(symbol, `0${cents}`, undefined, place)),
    rule(/\$(\d+)s/, ([, amount = '']) => plural(cardinal(amount))),
    rule(/\d+g \d+s(?: \d+c)?|\d+[gs] \d+c/, ([purse = '']) =>
        purse.replace(/(\d+)([gsc])/g, (_, amount: string, coin: string) => `${cardinal(amount)} ${COINS.get(coin)}`),
    ),
    rule(String.raw`(${NUMBER}) ?([gc])p${END}`, ([, amount = '', coin = '']) =>
        counted(amount, `${COINS.get(coin)} piece`),
    ),
];
