import { findChapterLabel } from '../../text/chapter-number';
import { isSameSite, pathOf, placeOf, resolveUrl } from '../addresses';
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

/** A link that is named only by its chapter's title, where that is numbered one on from this page's. */
function numberedNeighbour({ layout, base, url: pageUrl }: Page, wanted: number): string | undefined {
    const firstFolder = (url: string) => /^\/\D[^/]*\//.exec(pathOf(url))?.[0];
    return layout.links
        .filter(
            ({ text, box }) =>
                text.includes(`${wanted}`) && box.zone !== 'comments' && findChapterLabel(text)?.number === wanted,
        )
        .map(({ href }) => resolveUrl(href, base) ?? '')
        .find(
            (url) =>
                url &&
                isSameSite(url, pageUrl) &&
                firstFolder(url) === firstFolder(pageUrl) &&
                placeOf(url) !== placeOf(pageUrl),
        );
}

/** Where a chapter leads: by a site rule's link, else a link that says "chapter", else the list, else any "next". */
export function chapterLinks(
    page: Page,
    neighbours: Record<Direction, Neighbour[]>,
    list: FoundList,
    title: string | null,
): ChapterLinks {
    // A thread's next page holds other people's replies, not the rest of this post.
    const isPost = placeOf(page.url).startsWith('#') || /\/threads\//.test(page.url);
    const isChapter = ({ url }: Neighbour) => !isPost || /post/.test(url);
    const ahead = [...hintedNext(page), ...neighbours.next].filter(isChapter);
    const numbered = isPost ? null : numberedNextPage(page);
    const pages: Neighbour[] = numbered ? [...ahead, { url: numbered, score: 0, unit: 'page' }] : ahead;
    const continuationUrl =
        pages.find((neighbour) => continuesChapter(neighbour, page.url))?.url ?? (isPost ? null : pagerNextPage(page));

    const place = list.current ? list.chapters.indexOf(list.current) : NaN;
    const number = findChapterLabel(title ?? '')?.number;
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
