import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { differingNumber } from './address-numbers';
import { type Entry, numberInTitle, toEntry } from './entry';
import { entryOf, followLink } from './follow-link';
import { createKnownAddresses } from './known-addresses';
import { excerptOf, type Opening } from './opening';
import { linksOf, openChapter, type Visit, wholeTextOf } from './read-chapter';
import { orNull } from './refusal';
import type { ChapterLinks } from './site-reader';

export type FoundChapters = Omit<Opening, 'title' | 'author' | 'language'> & { sample: RuledPage };

export function entryOfPage(opened: RuledPage): Entry {
    const { chapterTitle, storyTitle } = opened.reading;
    return { ...toEntry(chapterTitle ?? storyTitle ?? '', opened.url), text: wholeTextOf(opened) };
}

/** Where the addresses count the chapters, chapter 1's can be guessed. */
function guessFirstUrl({ url }: ChapterLinks, number: number): string | undefined {
    const counting = differingNumber(url, url.replace(new RegExp(`(\\D0*)${number}(?=\\D*$)`), `$1${number + 1}`));
    return number > 1 && counting?.values[0] === number ? counting.withValue(1) : undefined;
}

/** Opens a story that has no usable list, at one of its chapters. `budget` requests may go to finding chapter 1. */
export async function openChain(
    here: RuledPage,
    firstUrl: string | null,
    visit: Visit,
    budget: number,
): Promise<FoundChapters> {
    const chapter = entryOfPage(here);
    let links = linksOf(here);
    const isAlone = !links.next && !links.previous && !here.reading.continuationUrl;
    const found = (chapters: Entry[], index: number | null, text: string, leastIndex = index ?? 0): FoundChapters => ({
        sourceUrl: (chapters[0] ?? chapter).url,
        excerpt: excerptOf(text),
        chapters,
        linked: { chapter, index, leastIndex, isAsked: true },
        count: chapters.length + (index === null ? 1 : 0),
        isCountFinal: isAlone && index !== null,
        nextStep: 'chain',
        neighbourUrls: [links.previous, links.next, linksOf(here).previous].filter((url) => url !== null),
        sample: here,
    });

    const number = numberInTitle(links.title) ?? 0;
    const isTooFar = number > budget + 1;
    const startUrl = firstUrl ?? (isTooFar || !links.previous ? guessFirstUrl(links, number) : undefined);
    if (startUrl && !isSamePage(startUrl, here.url)) {
        const first = await orNull(openChapter(startUrl, visit), visit.errand.signal);
        // Something may come before it, such as a prologue, and then only a walk backwards finds the start.
        if (first && !isSamePage(first.url, here.url) && !(links.previous && linksOf(first).previous)) {
            return found([entryOfPage(first)], null, first.reading.content.text, linksOf(first).next ? number - 1 : 0);
        }
        budget--;
    }

    const chapters = [chapter];
    const known = createKnownAddresses(chapters);
    for (; links.previous && budget > 0 && !isTooFar; budget--) {
        const step = await orNull(followLink(links, 'previous', known.find, visit), visit.errand.signal);
        if (!step?.chapter || step.locked.length > 0) {
            break;
        }
        links = step.chapter;
        chapters.unshift(entryOf(step.chapter));
        known.add(chapters[0]!);
    }
    const { text } = here.reading.content;
    return links.previous
        ? found([], null, text)
        : found(chapters, chapters.length - 1, chapters[0]!.text?.text ?? text);
}
