const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTHS.join('|')})[a-z]{0,6}\\.?`;
const YEAR_FIRST = /\b((?:19|20)\d\d)[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)/;
const YEAR_LAST = /\b(\d\d?)[-/.](\d\d?)[-/.]((?:19|20)?\d\d)\b/;
const SPELLED = new RegExp(
    `\\b(?:(\\d\\d?)(?:st|nd|rd|th)? ${MONTH}|${MONTH} (\\d\\d?)(?:st|nd|rd|th)?),? (\\d{4})\\b`,
    'i',
);
const AGE = /\b(\d+|an?) (sec|min|hour|day|week|month|year)[a-z]* ago\b/i;
const DAYS_IN: Record<string, number> = { sec: 1e-5, min: 7e-4, hour: 0.04, day: 1, week: 7, month: 30, year: 365 };
/** Sites give an age only for their latest chapters, so any age counts as later than any date. */
const TODAY = 1e7;
const LONGEST_ROW = 400;

function dayOf(year = '', month: string | number = '', day = ''): number {
    return (Number(year) % 100) * 372 + (year.startsWith('19') ? -37_200 : 0) + Number(month) * 31 + Number(day);
}

function timeIn(text: string, isDayFirst: boolean): number {
    const [yearFirst, yearLast, spelled, age] = [YEAR_FIRST, YEAR_LAST, SPELLED, AGE].map((form) => form.exec(text));
    if (yearFirst) {
        return dayOf(yearFirst[1], yearFirst[2], yearFirst[3]);
    }
    if (yearLast) {
        return dayOf(yearLast[3], yearLast[isDayFirst ? 2 : 1], yearLast[isDayFirst ? 1 : 2]);
    }
    if (spelled) {
        const month = MONTHS.indexOf((spelled[2] ?? spelled[3]!).toLowerCase()) + 1;
        return dayOf(spelled[5], month, spelled[1] ?? spelled[4]);
    }
    return age ? TODAY - (Number(age[1]) || 1) * DAYS_IN[age[2]!.toLowerCase()]! : NaN;
}

/** 1 where the dates in a list's rows plainly rise, -1 where they plainly fall, and otherwise 0. */
export function dateDirection(rowTexts: string[]): number {
    const texts = rowTexts.map((text) => text.slice(0, LONGEST_ROW));
    const isDayFirst = texts.some((text) => Number(YEAR_LAST.exec(text)?.[1]) > 12);
    const times = texts.map((text) => timeIn(text, isDayFirst)).filter((time) => !Number.isNaN(time));
    const rises = times.filter((time, at) => time > times[at - 1]!).length;
    const falls = times.filter((time, at) => time < times[at - 1]!).length;
    // A chapter that was edited or posted again is dated out of line.
    const isPlain = Math.max(rises, falls) >= Math.max(Math.min(2, texts.length - 1), Math.min(rises, falls) * 3);
    return isPlain && times.length * 2 > texts.length ? Math.sign(rises - falls) : 0;
}
