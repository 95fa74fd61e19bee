import { parentFolderOf } from '../../links/folders';
import { findChapterLabel } from '../../text/chapter-number';
import { LONGEST_TITLE } from '../about/title-parts';
import { isSameSite, placeOf, resolveUrl } from '../addresses';
import type { Page } from '../page';
import type { PageReading } from '../page-reading';
import { selectFirstOf } from '../select';
import type { FoundList } from './chapter-list';
import { clickTarget } from './clickables';
import type { Direction, Neighbour } from './neighbours';
import { continuesChapter, numberedNextPage, pagerNextPage } from './paging';

type ChapterLinks = Pick<PageReading, 'nextUrl' | 'previousUrl' | 'continuationUrl'>;

function hintedNext(page: Page): Neighbour[] {
    const [link] = selectFirstOf(page, page.hints.next);
    const url = link && resolveUrl(link.attribs.href ?? clickTarget(link), page.base);
    return url ? [{ url, score: Infinity, unit: 'chapter' }] : [];
}

/** The number in "Chapter 3", else in "Part Three" or "(3/9)". */
function installmentOf(title: string): number | undefined {
    const asChapter = title.replace(/\bpart\b|\((?=\d+\/[\d?]+\))/i, ' chapter ');
    return (findChapterLabel(title) ?? findChapterLabel(asChapter))?.number;
}

/** A link that is named only by its chapter's title, where that is numbered one on from this page's. */
function numberedNeighbour({ layout, base, url: pageUrl }: Page, wanted: number): string | undefined {
    // `/series/salt/chapter-6` may link to `/series/iron/chapter-7` in a box of other stories.
    const storyFolder = (url: string) =>
        /^\/\D[^/]*\/(?:(?!vol|arc|book-|chap)[^/]+\/)?/.exec(parentFolderOf(url))?.[0];
    // In a strip of numbers, the address must name the chapter, or the strip may be a pager.
    const isBareNumber = (text: string, href: string) =>
        text === `${wanted}` && findChapterLabel(/[^/]*\/?$/.exec(href.slice(-80))![0])?.number === wanted;
    return layout.links
        .filter(
            ({ text, box, href }) =>
                (text.includes(`${wanted}`) || /(?:chapter|part) [a-z]/i.test(text)) &&
                box.zone !== 'comments' &&
                (installmentOf(text) === wanted || isBareNumber(text, href)),
        )
        .map(({ href }) => resolveUrl(href, base) ?? '')
        .find(
            (url) =>
                url &&
                isSameSite(url, pageUrl) &&
                storyFolder(url) === storyFolder(pageUrl) &&
                placeOf(url) !== placeOf(pageUrl),
        );
}

/** Some blog themes count from the newest post, so that "Next" leads to the chapter before. */
function byStoryOrder(neighbours: Record<Direction, Neighbour[]>, own: number | undefined): typeof neighbours {
    const stepTo = ([best]: Neighbour[]) => (findChapterLabel(best?.label ?? '')?.number ?? NaN) - (own ?? NaN);
    const [ahead, back] = [stepTo(neighbours.next), stepTo(neighbours.previous)];
    const isTurned = (ahead === -1 || back === 1) && ahead !== 1 && back !== -1;
    return isTurned ? { next: neighbours.previous, previous: neighbours.next } : neighbours;
}

/** Where a chapter leads: by a site rule's link, else a link that says "chapter", else the list, else any "next". */
export function chapterLinks(
    page: Page,
    shown: Record<Direction, Neighbour[]>,
    list: FoundList,
    title: string | null,
): ChapterLinks {
    const number = installmentOf(title ?? '') ?? installmentOf(page.title.slice(0, LONGEST_TITLE));
    const neighbours = byStoryOrder(shown, number);
    // A thread's next page holds other people's replies, not the rest of this post.
    const isPost = placeOf(page.url).startsWith('#') || /\/threads\//.test(page.url);
    const isChapter = ({ url }: Neighbour) => !isPost || /post/.test(url);
    const ahead = [...hintedNext(page), ...neighbours.next].filter(isChapter);
    const numbered = isPost ? null : numberedNextPage(page);
    const pages: Neighbour[] = numbered ? [...ahead, { url: numbered, score: 0, unit: 'page' }] : ahead;
    const continuationUrl =
        pages.find((neighbour) => continuesChapter(neighbour, page.url))?.url ?? (isPost ? null : pagerNextPage(page));

    const place = list.current ? list.chapters.indexOf(list.current) : NaN;
    const choose = ([best]: Neighbour[], step: number): string | null => {
        const listed = list.chapters[place + step]?.url;
        const found =
            best?.unit === 'chapter' || list.source === 'links' ? (best?.url ?? listed) : (listed ?? best?.url);
        return found ?? (number === undefined ? undefined : numberedNeighbour(page, number + step)) ?? null;
    };
    return {
        nextUrl: choose(
            ahead.filter(({ url }) => url !== continuationUrl),
            1,
        ),
        previousUrl: choose(neighbours.previous.filter(isChapter), -1),
        continuationUrl,
    };
}
