import { fragmentOf, placeOf, resolveUrl } from '../addresses';
import { selectFirstOf } from '../dom';
import type { Page } from '../page';
import type { PageReading } from '../page-reading';
import type { FoundList } from './chapter-list';
import { clickTarget, continuesChapter, type Direction, type Neighbour } from './neighbours';
import { numberedNextPage } from './story-links';

type ChapterLinks = Pick<PageReading, 'nextUrl' | 'previousUrl' | 'continuationUrl'>;

function hintedNext(page: Page): Neighbour[] {
    const [link] = selectFirstOf(page.hints.next, page.document);
    const url = link && resolveUrl(link.attribs.href ?? clickTarget(link), page.base);
    return url ? [{ url, score: Infinity, unit: 'chapter' }] : [];
}

/** Where a chapter leads: by a site rule's link, else a link that says "chapter", else the list, else any "next". */
export function chapterLinks(page: Page, neighbours: Record<Direction, Neighbour[]>, list: FoundList): ChapterLinks {
    // A thread's next page holds other people's replies, not the rest of this post.
    const isPost = placeOf(page.url) === `#${fragmentOf(page.url)}` || /\/threads\//.test(page.url);
    const ahead = [...hintedNext(page), ...neighbours.next].filter(({ url }) => !isPost || /post/.test(url));
    const numbered = isPost ? null : numberedNextPage(page);
    const candidates: Neighbour[] = numbered ? [...ahead, { url: numbered, score: 0, unit: 'page' }] : ahead;
    const continuation = candidates.find((neighbour) => continuesChapter(neighbour, page.url));

    const place = list.current ? list.chapters.indexOf(list.current) : -1;
    const choose = (links: Neighbour[], step: number): string | null => {
        const listed = place < 0 ? undefined : list.chapters[place + step]?.url;
        const [best] = links;
        return (best?.unit === 'chapter' || list.isGuess ? (best?.url ?? listed) : (listed ?? best?.url)) ?? null;
    };
    return {
        nextUrl: choose(
            ahead.filter(({ url }) => url !== continuation?.url),
            1,
        ),
        previousUrl: choose(
            neighbours.previous.filter(({ url }) => !isPost || /post/.test(url)),
            -1,
        ),
        continuationUrl: continuation?.url ?? null,
    };
}
