import { sumRomanDigits } from '@/utils/roman-numeral';

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const UNITS =
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
        ' ',
    );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = 'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

const NUMBER_WORD = `(?:${[...TENS, ...[...UNITS].reverse(), ...ORDINALS, 'hundred'].join('|')})\\b`;
export const ROMAN_NUMERAL = '(?=[IVXLC])C{0,3}(?:XC|XL|L?X{0,3})(?:IX|IV|V?I{0,3})(?<=[IVXLC])';
const CHAPTER_WORD =
    'chapter|chapitre|cap[ií]tulo|capitolo|kapitel|hoofdstuk|rozdział|глава|розділ|chương|bab|bölüm|ตอนที่|الفصل';
const NUMBER = `\\d+(?:\\.\\d+)?|${ROMAN_NUMERAL}(?![a-zà-ÿ'’])|(?:the )?${NUMBER_WORD}(?:[ -](?:and )?${NUMBER_WORD}){0,3}`;
const UNSPACED_LABEL = '(?:[第제] ?|(?=\\d{1,4}화))([\\d０-９零〇一二两三四五六七八九十百千]{1,8}) ?[章話话回节節화장]';

const LABEL = new RegExp(
    `(?:^|[^a-zà-ÿ])(?:${CHAPTER_WORD}|episode|épisode|episodio|chap|ch|ep|cap)[ .#-]{0,3}(${NUMBER})|${UNSPACED_LABEL}`,
    'i',
);
const PART_LABEL = new RegExp(`^part (?:${NUMBER})`, 'i');
const HEADING_LABEL = new RegExp(`^(?:(?:${CHAPTER_WORD}) ?(${NUMBER})|${UNSPACED_LABEL})`, 'i');

export const UNNUMBERED_CHAPTER =
    /^(?:prologue|epilogue|interlude|side story|pr[oó]logo|ep[ií]logo|épilogue|prolog|epilog|пролог|эпилог)(?![a-zа-я])|^(?:序章|楔子|終章|终章|尾声|番外|プロローグ|エピローグ|프롤로그)/i;

function chineseValue(numeral: string): number {
    let total = 0;
    let digits = 0;
    for (const character of numeral.replace(/〇/g, '零').replace(/两/g, '二')) {
        const unit = CHINESE_UNITS[character];
        total += unit ? (digits || 1) * unit : 0;
        digits = unit ? 0 : digits * 10 + CHINESE_DIGITS.indexOf(character);
    }
    return total + digits;
}

function spelledValue(words: string): number {
    return words
        .toLowerCase()
        .split(/[ -]/)
        .reduce((sum, word) => {
            const tens = TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : 0;
            return word === 'hundred'
                ? (sum || 1) * 100
                : sum + Math.max(tens, UNITS.indexOf(word), ORDINALS.indexOf(word));
        }, 0);
}

export function numeralValue(numeral: string): number {
    if (/^[\d０-９]/.test(numeral)) {
        return parseFloat(numeral.normalize('NFKC'));
    }
    if (/^[IVXLC]+$/i.test(numeral)) {
        return sumRomanDigits(numeral);
    }
    return /^[a-z]/i.test(numeral) ? spelledValue(numeral) : chineseValue(numeral);
}

export type ChapterLabel = { number: number; start: number; end: number };

function labelOf(match: RegExpExecArray | null): ChapterLabel | null {
    return (
        match && { number: numeralValue(match[1] ?? match[2]!), start: match.index, end: match.index + match[0].length }
    );
}

/** "Chapter 12", "Ch. XII", "第十二章" and the like, anywhere in a title. */
export function findChapterLabel(title: string): ChapterLabel | null {
    return labelOf(LABEL.exec(title));
}

/** The same, only spelled out in full and at the very start. */
export function openingChapterLabel(text: string): ChapterLabel | null {
    return labelOf(HEADING_LABEL.exec(text));
}

export function looksLikeChapter(title: string): boolean {
    return (
        /^#?\d+(?:[.:)、 -]|$)/.test(title) ||
        PART_LABEL.test(title) ||
        LABEL.test(title) ||
        UNNUMBERED_CHAPTER.test(title)
    );
}
