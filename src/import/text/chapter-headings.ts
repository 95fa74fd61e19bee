import { numeralValue, openingChapterLabel, ROMAN_NUMERAL, UNNUMBERED_CHAPTER } from './chapter-number';
import type { Paragraph } from './paragraph';

const LONGEST_HEADING = 140;
/** Headings with less than this between them are the entries of a list. */
const FEWEST_CHAPTER_WORDS = 25;
const ROMAN_HEADING = new RegExp(`^(${ROMAN_NUMERAL})(?:\\.?$|(?:[.:]| [—–-]) ?(?=[^a-z ]))`);
const DECORATION = /^[#*_=~[\s-]+|[#*_=~\]\s]+$/g;

/** `form` is what follows the number: nothing, a title, or words that could as well be a sentence. */
type Candidate = { index: number; number: number; isRoman: boolean; form: 'bare' | 'titled' | 'sentence' };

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

function candidateAt({ text, role }: Paragraph, index: number): Candidate[] {
    if (text.length > LONGEST_HEADING) {
        return [];
    }
    const title = headingTitle(text);
    const label = openingChapterLabel(title);
    const roman = label ? null : ROMAN_HEADING.exec(title);
    const form = (label || roman) && formOf(title.slice(label?.end ?? roman?.[0].length), role === 'heading');
    return form ? [{ index, form, isRoman: !label, number: label?.number ?? numeralValue(roman![1]!) }] : [];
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
        const { number, form, isRoman } = candidate;
        const last = kept.at(-1);
        const next = candidates[at + 1];
        const yieldsToNext = next?.number === number && form === 'sentence' && next.form !== 'sentence';
        const follows = last !== undefined && number === last.number + 1;
        const opens = !last ? number === 1 || next?.number === number + 1 : number === 1 && last.number > 1;
        const restartHolds = !last || (next?.number === 2 && next.form === form);
        if ((!isRoman && form !== 'sentence') || (!yieldsToNext && (follows || (opens && restartHolds)))) {
            kept.push(candidate);
        }
    });
    return kept;
}

/** The indexes of the paragraphs that open chapters. `wordsBefore[i]` counts the words before paragraph `i`. */
export function findChapterHeadings(paragraphs: Paragraph[], wordsBefore: number[]): number[] {
    const candidates = paragraphs.flatMap(candidateAt);
    const [labelled, roman] = [false, true].map((isRoman) =>
        inSequence(
            withoutContents(
                candidates.filter((candidate) => candidate.isRoman === isRoman),
                wordsBefore,
            ),
        ).map(({ index }) => index),
    ) as [number[], number[]];
    const numbered = labelled.length > 1 ? labelled : roman;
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
