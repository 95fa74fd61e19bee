import { wordMap } from '../text/vocabulary';
import { ENDS_WITH_GAUGE, STARTS_WITH_GAUGE } from './game-terms';
import { cardinal, counted, digitByDigit, END, fraction, NUMBER, ordinal, plural, SCALES } from './number-words';
import { type Place, type Rule, rule } from './saying';

const UNITS = wordMap(`
    mm:millimeter, cm:centimeter, m:meter, km:kilometer, mi:mile, ft:foot, yd:yard, yds:yard, mg:milligram, g:gram,
    kg:kilogram, kgs:kilogram, lb:pound, lbs:pound, oz:ounce, ml:milliliter, mL:milliliter, L:liter, ms:millisecond,
    s:second, sec:second, secs:second, min:minute, mins:minute, h:hour, hr:hour, hrs:hour, d:day, yr:year, yrs:year,
    mph:mile per hour, kph:kilometer per hour, km/h:kilometer per hour, m/s:meter per second, KB:kilobyte, MB:megabyte,
    GB:gigabyte, TB:terabyte, Hz:hertz, kHz:kilohertz, MHz:megahertz, kW:kilowatt, pt:point, pts:point, pcs:piece, wk:week, wks:week, kcal:kilocalorie,
    kmh:kilometer per hour, ft/s:foot per second, GHz:gigahertz, MW:megawatt, kV:kilovolt, dB:decibel, ly:light year, nm:nanometer,
    tsp:teaspoon, tbsp:tablespoon, gal:gallon, Kg:kilogram, KG:kilogram, KM:kilometer, Km:kilometer, MPH:mile per hour,
    °C:degree Celsius, °F:degree Fahrenheit, ℃:degree Celsius, ℉:degree Fahrenheit, °:degree, º:degree
`);
const UNIT = [...UNITS.keys()].sort((a, b) => b.length - a.length).join('|');
const RICHES =
    /^ ?(?:gold|coins?|credits?|dollars?|yuan|yen|won|people|views|followers|subscribers|points|spirit|xp|exp)\b/i;
const EXTENT = /^ (?:tall|long|wide|deep|high|thick|across|apart|away)\b/;
const VULGAR_FRACTIONS = '[¼½¾⅐-⅞]';

function measure(
    [, amount = '', space, symbol = '', power]: string[],
    { before, after, sentence }: Place,
): string | null {
    const isGameBox = sentence.isSystem || ENDS_WITH_GAUGE.test(before);
    if ((space && /^[sdhL]$/.test(symbol)) || (symbol === 'd' && !isGameBox)) {
        return null;
    }
    if (symbol === 'm' && RICHES.test(after)) {
        return `${cardinal(amount)} million`;
    }
    const isMinutes =
        symbol === 'm' && (/\dh ?$|(?:cooldown|duration|time\b[a-z ]*)\W*$/i.test(before) || /^ ?\d+s\b/.test(after));
    const isGold = symbol === 'g' && /(?:cost|price|reward|paid|pay|worth|sold|sell|gold)/i.test(before);
    if (isGold) {
        return `${cardinal(amount)} gold`;
    }
    const unit = `${power === '²' ? 'square ' : power === '³' ? 'cubic ' : ''}${isMinutes ? 'minute' : UNITS.get(symbol)}`;
    return /\ban? $/i.test(before) && /^[ -][a-z]/.test(after) ? `${cardinal(amount)} ${unit}` : counted(amount, unit);
}

function loneFraction(above: string, below: string, after: string): string {
    return above === '1' && below === '2' && /^ an?\b/.test(after) ? 'half' : fraction(above, below);
}

function ratio([, above = '', below = '']: string[], { before, after, sentence }: Place): string {
    const isGauge = sentence.isSystem || ENDS_WITH_GAUGE.test(before) || STARTS_WITH_GAUGE.test(after);
    if (/\b(?:part|page|step|round|wave|phase|stage) $/i.test(before)) {
        return `${cardinal(above)} of ${cardinal(below)}`;
    }
    if (!isGauge && /^(?:24\/7|50\/50|20\/20|9\/11|60\/40|70\/30)$/.test(`${above}/${below}`)) {
        return `${cardinal(above)} ${cardinal(below)}`;
    }
    const isProper = /^[1-9]$/.test(above) && /^[1-9]\d{0,3}$/.test(below) && Number(above) < Number(below);
    const isPart = isProper && (/^ (?:of|the|an?)\b/.test(after) || (!isGauge && /^[2348]$/.test(below)));
    if (isPart && /\d $/.test(before)) {
        return `and ${fraction(above, below).replace(/^one/, 'a')}`;
    }
    return isPart ? loneFraction(above, below, after) : `${cardinal(above)} out of ${cardinal(below)}`;
}

export const QUANTITY_RULES: Rule[] = [
    rule(
        String.raw`(\d{1,3}(?:,\d{3})+|\d+)(?:st|nd|rd|th|ST|ND|RD|TH)(s?)${END}`,
        ([, digits = '', ending]) => ordinal(digits) + ending,
    ),
    rule(
        /(\d)['’′] ?(\d{1,2})(?:["”″]|['’]{2})?(?!\w)/,
        ([, feet = '', inches = '']) => `${cardinal(feet)} foot ${cardinal(inches)}`,
    ),
    rule(/(\d+)(["”″'’′])(?= [a-z])/, ([, amount = '', mark = ''], { before, after }) => {
        const unit = /["”″]/.test(mark) ? 'inch' : 'foot';
        if (EXTENT.test(after)) {
            return counted(amount, unit);
        }
        return /[″′]/.test(mark) || /\b[Aa]n? $/.test(before) ? `${cardinal(amount)} ${unit}` : null;
    }),
    // "a 50-ft wall"
    rule(String.raw`(${NUMBER})-(${UNIT})${END}\.?(?= [a-z])`, ([, amount = '', symbol = '']) =>
        symbol.length > 1 ? `${cardinal(amount)} ${UNITS.get(symbol)}` : null,
    ),
    // "F-16s"
    rule(/(\d+)s/, ([, digits = ''], { before }) => (/[A-Z]-$/.test(before) ? plural(cardinal(digits)) : null)),
    rule(
        String.raw`(${NUMBER})(?:in${END}\.?| in\.(?= [a-z])| in(?= (?:tall|long|wide|deep|high|thick)\b))`,
        ([, amount = '']) => counted(amount, 'inch'),
    ),
    rule(
        /(\d) ?ft\.? (\d\d?) ?in\b\.?/,
        ([, feet = '', inches = '']) => `${counted(feet, 'foot')} ${counted(inches, 'inch')}`,
    ),
    rule(String.raw`(${NUMBER}) ?sq\.? ?(ft|m|km|mi|yd|cm)${END}\.?`, ([, amount = '', unit = '']) =>
        counted(amount, `square ${UNITS.get(unit)}`),
    ),
    rule(/\d{1,3}(?:\.\d{3}){2,}|\d{1,3}(?: \d{3})* 000(?!\d)/, ([whole = '']) => cardinal(whole.replace(/\D/g, ','))),
    rule(/50-50/, () => 'fifty fifty'),
    rule(String.raw`(\d+)\/(\d+)(?:th|rd)s?${END}`, ([, above = '', below = '']) => fraction(above, below)),
    rule(String.raw`(${NUMBER}) ?\/ ?(${NUMBER})${END}`, ratio),
    rule(String.raw`(\d*) ?(${VULGAR_FRACTIONS})`, ([, whole, part = ''], { after }) => {
        const [above = '', below = ''] = part.normalize('NFKD').split('⁄');
        return whole
            ? `${cardinal(whole)} and ${fraction(above, below).replace(/^one/, 'a')}`
            : loneFraction(above, below, after);
    }),
    rule(String.raw`[xX×] ?(${NUMBER})${END}`, ([whole = '', amount = ''], { before }) =>
        whole.startsWith('X ') && !/\d $/.test(before) ? null : `times ${cardinal(amount)}`,
    ),
    // "20x30 ft"
    rule(
        String.raw`(${NUMBER}) ?[x×] ?((${NUMBER})( ?)(${UNIT}))(?![A-Za-z0-9'’])(?:\.(?= [a-z]))?`,
        ([, width = '', ...length], place) => {
            const said = measure(length, place);
            return said && `${cardinal(width)} by ${said}`;
        },
    ),
    rule(
        String.raw`(${NUMBER}) ?[x×] ?(${NUMBER})${END}`,
        ([, a = '', b = ''], { after }) => `${cardinal(a)} ${/^ ?=/.test(after) ? 'times' : 'by'} ${cardinal(b)}`,
    ),
    // "2x damage" multiplies, and "3x Wolf Pelt" counts.
    rule(String.raw`(${NUMBER})(?:[xX]| ?[x×])${END}`, ([, amount = '']) => `${cardinal(amount)} times`),
    rule(String.raw`(\d+) ?vs?\.? ?(\d+)${END}`, ([, a = '', b = '']) => `${cardinal(a)} versus ${cardinal(b)}`),
    rule(String.raw`(${NUMBER})([kKMB]|bn|mil)${END}`, ([, amount = '', scale = ''], { before, after }) => {
        const isLabel =
            /\b(?:room|class|flat|apartment|unit|seat|floor|level|section|block|cell|platform|gate) $/i.test(before);
        const isScale =
            scale !== 'B' || RICHES.test(after) || amount.includes('.') || /^ [a-z]{2,}[^aius]s\b/.test(after);
        return isLabel || !isScale ? null : `${cardinal(amount)} ${SCALES.get(scale.toLowerCase())}`;
    }),
    rule(String.raw`(${NUMBER})( ?)(${UNIT})([²³]?)(?![A-Za-z0-9'’])(?:\.(?= [a-z]))?`, measure),
    rule(
        String.raw`(${NUMBER})([²³])`,
        ([, amount = '', power]) => `${cardinal(amount)} ${power === '²' ? 'squared' : 'cubed'}`,
    ),
    rule(/(?:1-)?(?:\d{3}-)?\d{3}-\d{4}(?![\d-])/, ([whole = '']) =>
        /00$/.test(whole) ? null : whole.split('-').map(digitByDigit).join(' '),
    ),
    rule(/911|999|112/, ([digits = ''], { before }) =>
        /\b(?:call|dial|rang|ring|phone)\w* $/i.test(before) ? digitByDigit(digits) : null,
    ),
    rule(
        /[vV]?\d+(?:\.\d+){2,}|[vV]\d+\.\d+/,
        ([whole = '']) =>
            (/^v/i.test(whole) ? 'version ' : '') + whole.replace(/^v/i, '').split('.').map(cardinal).join(' point '),
    ),
    rule(/\.(\d+)/, ([, digits = ''], { before, after }) => {
        const isCalibre = /^(?:22|38|44|45|50)$/.test(digits) && !/^ ?(?:%|sec|percent)/.test(after);
        return /(?:^|[ (])$/.test(before) ? (isCalibre ? cardinal(digits) : `point ${digitByDigit(digits)}`) : null;
    }),
    rule(NUMBER + END, ([amount = ''], { sentence }) =>
        cardinal(sentence.isHeading || /^0\d$/.test(amount) ? amount.replace(/^0+(?=\d)/, '') : amount),
    ),
];
