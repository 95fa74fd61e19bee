import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { differingNumber } from './address-numbers';
import { hasSameText, linksOf, openChapter, type Visit, wholeTextOf } from './chapter-page';
import { type Entry, numberInTitle, toEntry } from './entry';
import { entryOf, followLink } from './follow-link';
import { createKnownAddresses } from './known-addresses';
import { excerptOf, type Opening } from './opening';
import { namesOnPage, tellNamesApart } from './page-names';
import { requestsLeft, withinBudget } from './preview-budget';
import { orNull } from './refusal';
import type { ChapterLinks } from './site-reader';

export type FoundChapters = Omit<Opening, 'title' | 'author' | 'authorUrl' | 'language'> & {
    sample: RuledPage;
    /** The story's title, where it took two chapters to tell. */
    title?: string;
};

export function entryOfPage(opened: RuledPage): Entry {
    return {
        ...toEntry(linksOf(opened).title || (opened.reading.storyTitle ?? ''), opened.url),
        text: wholeTextOf(opened),
    };
}

/** Where the addresses count the chapters, chapter 1's can be guessed. */
function guessFirstUrl({ url }: ChapterLinks, number: number): string | undefined {
    const counting = differingNumber(url, url.replace(new RegExp(`(\\D0*)${number}(?=\\D*$)`), `$1${number + 1}`));
    return number > 1 && counting?.values[0] === number ? counting.withValue(1) : undefined;
}

/** "Rain | Salt Road" alone does not say which is the story and which the chapter. A neighbour's names do. */
async function nameByNeighbour({ names, previous, next }: ChapterLinks, visit: Visit) {
    const url = previous ?? next;
    const neighbour = names && url ? await orNull(openChapter(url, visit), visit.errand.signal) : null;
    return names && neighbour ? tellNamesApart(names, namesOnPage(neighbour)) : {};
}

/** In "Salt Road: Rain", over a chapter headed "Rain", the story's title is what comes first. */
function titleBefore({ reading: { storyTitle, chapterTitle } }: RuledPage): string | undefined {
    const ending = `: ${chapterTitle}`;
    return storyTitle?.endsWith(ending) ? storyTitle.slice(0, -ending.length) : undefined;
}

/** Opens a story that has no usable list, at one of its chapters. The preview's spare requests go to finding chapter 1. */
export async function openChain(here: RuledPage, firstUrl: string | null, visit: Visit): Promise<FoundChapters> {
    const sparing = withinBudget(visit);
    let links = linksOf(here);
    const named = await nameByNeighbour(links, sparing);
    const entryNamed = (opened: RuledPage): Entry => {
        const entry = entryOfPage(opened);
        const own = opened === here ? named : tellNamesApart(linksOf(opened).names ?? [], linksOf(here).names ?? []);
        return { ...entry, title: own.chapter ?? entry.title };
    };
    const chapter = entryNamed(here);
    const hasMorePages = here.reading.continuationUrl !== null;
    const isAlone = !links.next && !links.previous && !hasMorePages;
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
        title: named.story === here.reading.storyTitle ? undefined : (named.story ?? titleBefore(here)),
    });

    const number = numberInTitle(links.title) ?? 0;
    // The rest of this chapter is needed sooner than those before it.
    const isTooFar = number > requestsLeft(visit) + 1 || hasMorePages;
    const startUrl = firstUrl ?? (isTooFar || !links.previous ? guessFirstUrl(links, number) : undefined);
    if (startUrl && !isSamePage(startUrl, here.url)) {
        // With no previous link to walk, this is the only way to the start.
        const first = await orNull(openChapter(startUrl, links.previous ? sparing : visit), visit.errand.signal);
        // Something may come before it, such as a prologue, and then only a walk backwards finds the start.
        if (
            first &&
            !isSamePage(first.url, here.url) &&
            !hasSameText(first, here) &&
            !(links.previous && linksOf(first).previous)
        ) {
            return found([entryNamed(first)], null, first.reading.content.text, linksOf(first).next ? number - 1 : 0);
        }
    }

    const chapters = [chapter];
    const known = createKnownAddresses(chapters);
    while (links.previous && !isTooFar) {
        const step = await orNull(followLink(links, 'previous', known.find, sparing), visit.errand.signal);
        if (!step?.chapter || step.locked.length > 0) {
            break;
        }
        links = step.chapter;
        chapters.unshift(entryOf(step.chapter));
        known.add(chapters[0]!);
    }
    const { text } = here.reading.content;
    // The link to the chapter before may be on this one's last page.
    return links.previous || (hasMorePages && number > 1)
        ? found([], null, text)
        : found(chapters, chapters.length - 1, chapters[0]!.text?.text ?? text);
}
