import {
    findChapterLabel,
    numeralValue,
    openingChapterLabel,
    ROMAN_NUMERAL,
    UNNUMBERED_CHAPTER,
} from './chapter-number';
import type { Paragraph } from './paragraph';

const LONGEST_HEADING = 140;
/** Old books sum a chapter up in its heading. */
const LONGEST_SUMMARY_HEADING = 400;
const LONGEST_PREFIX = 60;
/** Headings with less than this between them are the entries of a list. */
const FEWEST_CHAPTER_WORDS = 25;
const ROMAN_HEADING = new RegExp(`^([A-Z][A-Za-z]{2,11} )??(${ROMAN_NUMERAL})(?:\\.?$|(?:[.:]| [—–-]) ?(?=[^a-z ]))`);
const DECORATION = /^[#*_=~[\s—–-]+|[#*_=~\]\s—–-]+$/g;
const VOLUME = /^(?:(?:book|part|volume|vol\.|arc) (?:the )?\w+\b|第.{1,4}[卷部])/i;
const BEFORE_CHAPTER = new RegExp(`(?:${VOLUME.source}|^\\d{1,4}\\.)[,:. —–-]{0,3}`, 'i');

/**
 * `family` is equal for the headings of one style: "chapter", "roman", or the words before the number.
 * `form` is what follows the number: nothing, a title, or words that could as well be a sentence.
 */
type Candidate = { index: number; number: number; family: string; form: 'bare' | 'titled' | 'sentence' };

/** A line such as "BOOK II", which belongs with the chapter heading below it. */
export function isVolumeHeading({ text }: Paragraph): boolean {
    const title = text.length <= LONGEST_HEADING ? headingTitle(text) : '';
    const label = VOLUME.exec(title);
    return label !== null && /^(?:\.?$|[.:]? ?[^a-z.!?]*$|(?::| [—–-]) .*[^.!?]$)/.test(title.slice(label[0].length));
}

export function headingTitle(text: string): string {
    return text.replace(DECORATION, '');
}

function formOf(rest: string, isMarked: boolean): Candidate['form'] | null {
    if (/^[.:]?$/.test(rest)) {
        return 'bare';
    }
    if (isMarked) {
        return 'titled';
    }
    if (/^(?:[,;'’]| ?\p{Ll})/u.test(rest) || /[。，]$/.test(rest)) {
        return null;
    }
    return /[.!?]["”’]?$/.test(rest) && / \p{Ll}/u.test(rest) ? 'sentence' : 'titled';
}

/** Spells a heading's variants one way: "Ⅱ", "ii.", "C H A P T E R 2", "Chapter: 2" and "The Second Chapter". */
function respelled(title: string): string {
    return title
        .replace(/[\u2160-\u216f]+/, (numeral) => numeral.normalize('NFKC'))
        .replace(/^[ivxl]+\.?$/, (numeral) => numeral.toUpperCase())
        .replace(/^(?:C H A P T E R|chapter:)/i, 'Chapter')
        .replace(/^(?:the )?(\w+) chapter\.?$/i, 'Chapter $1');
}

function numberingOf(title: string): (Pick<Candidate, 'number' | 'family'> & { rest: string }) | null {
    const unprefixed = title.replace(BEFORE_CHAPTER, '');
    const label = openingChapterLabel(unprefixed);
    if (label) {
        return { number: label.number, family: 'chapter', rest: unprefixed.slice(label.end) };
    }
    const roman = ROMAN_HEADING.exec(title);
    if (roman) {
        return { number: numeralValue(roman[2]!), family: roman[1] ?? 'roman', rest: title.slice(roman[0].length) };
    }
    // "Ch. 2", or the story's name and then "Chapter 2".
    const later = /[,.!?”"。]$/.test(title) && title.length > 16 ? null : findChapterLabel(title);
    const isHeading = later && later.start < LONGEST_PREFIX && !/^\W?[a-z]/.test(title.slice(later.start));
    return isHeading
        ? { number: later.number, family: title.slice(0, later.start), rest: title.slice(later.end) }
        : null;
}

function candidateAt({ text, role }: Paragraph, index: number): Candidate[] {
    if (text.length > LONGEST_HEADING) {
        const label = text.length <= LONGEST_SUMMARY_HEADING ? openingChapterLabel(text) : null;
        const isSummary = label && /^(?:[.:]| [—–-]) /.test(text.slice(label.end));
        return isSummary ? [{ index, number: label.number, family: 'chapter', form: 'sentence' }] : [];
    }
    const numbering = numberingOf(respelled(headingTitle(text)));
    const form = numbering && formOf(numbering.rest, role === 'heading');
    return form ? [{ index, form, family: numbering.family, number: numbering.number }] : [];
}

/** Drops a table of contents: a rising run of entries with next to nothing between them. */
function withoutContents(candidates: Candidate[], wordsBefore: number[]): Candidate[] {
    const runs: Candidate[][] = [];
    candidates.forEach((candidate, at) => {
        const last = candidates[at - 1];
        const between = last ? wordsBefore[candidate.index]! - wordsBefore[last.index + 1]! : Infinity;
        if (last && between < FEWEST_CHAPTER_WORDS && candidate.number > last.number) {
            runs.at(-1)!.push(candidate);
        } else {
            runs.push([candidate]);
        }
    });
    const lastIndexOf = new Map(candidates.map(({ number, index }) => [number, index]));
    const isListedAgain = ({ number, index }: Candidate) => lastIndexOf.get(number)! > index;
    return runs.flatMap((run) => (run.length > 1 && run.filter(isListedAgain).length * 2 > run.length ? [] : run));
}

/** A numeral alone, or a line that reads as a sentence, is a heading only where the numbering calls for it. */
function inSequence(candidates: Candidate[]): Candidate[] {
    const kept: Candidate[] = [];
    candidates.forEach((candidate, at) => {
        const { number, form, family } = candidate;
        const last = kept.at(-1);
        const next = candidates[at + 1];
        const yieldsToNext = next?.number === number && form === 'sentence' && next.form !== 'sentence';
        const follows = last !== undefined && number === last.number + 1;
        const opens = !last ? number === 1 || next?.number === number + 1 : number === 1 && last.number > 1;
        const restartHolds = !last || (next?.number === 2 && next.form === form);
        if ((family === 'chapter' && form !== 'sentence') || (!yieldsToNext && (follows || (opens && restartHolds)))) {
            kept.push(candidate);
        }
    });
    return kept;
}

/** The indexes of the paragraphs that open chapters. `wordsBefore[i]` counts the words before paragraph `i`. */
export function findChapterHeadings(paragraphs: Paragraph[], wordsBefore: number[]): number[] {
    const families = new Map<string, Candidate[]>();
    for (const candidate of paragraphs.flatMap(candidateAt)) {
        families.set(candidate.family, families.get(candidate.family) ?? []);
        families.get(candidate.family)!.push(candidate);
    }
    const headingsOf = (family: string) =>
        inSequence(withoutContents(families.get(family) ?? [], wordsBefore)).map(({ index }) => index);
    const labelled = headingsOf('chapter');
    const others = labelled.length > 1 ? [] : [...families.keys()].map(headingsOf);
    const numbered = others.sort((a, b) => b.length - a.length)[0] ?? labelled;
    if (numbered.length < 2) {
        return [];
    }

    const opensUnnumbered = ({ text, role }: Paragraph, index: number): boolean => {
        const label = text.length <= LONGEST_HEADING && UNNUMBERED_CHAPTER.exec(headingTitle(text));
        const form = label && formOf(headingTitle(text).slice(label[0].length), role === 'heading');
        const wordsAfter = wordsBefore[Math.min(index + 4, paragraphs.length)]! - wordsBefore[index + 1]!;
        const isListed = [index - 1, index + 1].some((at) => paragraphs[at] && candidateAt(paragraphs[at], at).length);
        return (form === 'bare' || form === 'titled') && wordsAfter >= FEWEST_CHAPTER_WORDS && !isListed;
    };
    const unnumbered = paragraphs.flatMap((paragraph, index) => (opensUnnumbered(paragraph, index) ? [index] : []));
    return [...numbered, ...unnumbered].sort((a, b) => a - b);
}
