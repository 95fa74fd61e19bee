import type { SupportLink } from '@/models/chapter';

import { checkChapterCount } from '../page/limits';
import type { ChapterDraft } from '../page/page-reading';
import { findChapterHeadings, headingTitle, isVolumeHeading } from './chapter-headings';
import { type CleanText, withoutSpareBreaks } from './clean-paragraphs';
import { countWords } from './count-words';
import { type Paragraph, toContent } from './paragraph';

/** A text of more words than this is split into chapters. */
export const LONGEST_UNSPLIT_WORDS = 20_000;
const PART_WORDS = 5000;
/** Less than this before the first heading is a title page, and opens chapter 1. */
const FEWEST_OPENING_WORDS = 150;

type Cut = { index: number; title: string };

function evenCuts(wordsBefore: number[]): Cut[] {
    const total = wordsBefore.at(-1)!;
    const partWords = total / Math.round(total / PART_WORDS);
    const cuts = [{ index: 0, title: 'Part 1' }];
    for (let index = 1; index < wordsBefore.length - 1; index++) {
        const middle = (wordsBefore[index]! + wordsBefore[index + 1]!) / 2;
        if (middle > cuts.length * partWords && wordsBefore[index]! < total) {
            cuts.push({ index, title: `Part ${cuts.length + 1}` });
        }
    }
    return cuts;
}

function headingCuts(paragraphs: Paragraph[], headings: number[], wordsBefore: number[]): Cut[] {
    const cuts = headings.map((index, at) => {
        const hasVolume = index - 1 > (headings[at - 1] ?? -1) && isVolumeHeading(paragraphs[index - 1]!);
        return { index: hasVolume ? index - 1 : index, title: headingTitle(paragraphs[index]!.text) };
    });
    const [first, ...rest] = cuts as [Cut, ...Cut[]];
    if (wordsBefore[first.index]! < FEWEST_OPENING_WORDS) {
        return [{ ...first, index: 0 }, ...rest];
    }
    return [{ index: 0, title: 'Opening' }, ...cuts];
}

function draft(title: string, paragraphs: Paragraph[], supportLinks: SupportLink[], wordCount: number): ChapterDraft {
    return { title, wordCount, ...toContent(withoutSpareBreaks(paragraphs), supportLinks) };
}

/** Splits a very long text at its chapter headings, else evenly. A shorter one stays one chapter, called `title`. */
export function splitStory(title: string, { paragraphs, supportLinks }: CleanText): ChapterDraft[] {
    const wordsBefore = [0];
    paragraphs.forEach(({ text }, index) => wordsBefore.push(wordsBefore[index]! + countWords(text)));
    const total = wordsBefore.at(-1)!;
    if (total <= LONGEST_UNSPLIT_WORDS) {
        return [draft(title, paragraphs, supportLinks, total)];
    }

    const headings = findChapterHeadings(paragraphs, wordsBefore);
    const cuts = headings.length > 0 ? headingCuts(paragraphs, headings, wordsBefore) : evenCuts(wordsBefore);
    checkChapterCount(cuts.length);
    const marked = [...paragraphs];
    headings.forEach((index) => (marked[index] = { ...paragraphs[index]!, role: 'heading' }));
    return cuts.map((cut, at) => {
        const end = cuts[at + 1]?.index ?? paragraphs.length;
        return draft(
            cut.title,
            marked.slice(cut.index, end),
            supportLinks,
            wordsBefore[end]! - wordsBefore[cut.index]!,
        );
    });
}
