import { withoutFragment } from '../links/source-key';
import { textOf } from '../page/dom';
import type { RuledPage } from '../sites/read-with-rules';
import { differingNumber } from './address-numbers';
import { numberInTitle } from './entry';

const PAGE_COUNT = /\bpage(?:\s|<[^<>]{0,80}>){1,4}1(?:\s|<[^<>]{0,80}>){1,4}(?:of|\/)(?:\s|<[^<>]{0,80}>){1,4}(\d+)/i;

/** `distance` is how many pages on from the first it is. */
type ListPage = { url: string; distance: number };

export function nextListPage({ reading }: RuledPage): string | null {
    return reading.kind === 'contents' ? reading.nextUrl : null;
}

/** The furthest page that the pager links to. `isLast` is false where the pager may show only the nearest few. */
export function furthestListPage(opened: RuledPage): (ListPage & { isLast: boolean }) | null {
    const next = nextListPage(opened);
    if (!next) {
        return null;
    }
    const listed = new Set(opened.reading.chapters.map(({ url }) => url));
    const distances = new Set([1]);
    let furthest = { url: next, distance: 1, isLast: false };
    for (const link of opened.page.all('a[href]')) {
        const url = opened.page.resolve(link.attribs.href);
        const [from, to] = (url &&
            !listed.has(url) &&
            differingNumber(withoutFragment(next), withoutFragment(url))?.values) || [NaN, NaN];
        // The number counts either pages, or the entries to skip.
        const distance = from <= 2 ? to - from + 1 : to / from;
        if (url && Number.isInteger(distance) && distance >= furthest.distance && (from <= 2 || from === listed.size)) {
            furthest = { url, distance, isLast: !/^\d+$/.test(textOf(link)) || !distances.has(distance - 1) };
            distances.add(distance);
        }
    }
    return furthest;
}

/** How many pages follow the first of a newest-first list, going by "Page 1 of 8" or by the numbers in its titles. */
function likelyDistance({ reading: { chapters }, page }: RuledPage): number {
    const lowest = chapters.map(({ title }) => numberInTitle(title)).find((number) => number !== null) ?? 0;
    return Number(PAGE_COUNT.exec(page.html)?.[1]) - 1 || Math.ceil((lowest - 1) / chapters.length);
}

/** Where the last page of a newest-first list may be, likeliest first. */
export function guessLastListPages(opened: RuledPage): ListPage[] {
    const furthest = furthestListPage(opened);
    if (!furthest || furthest.isLast) {
        return furthest ? [furthest] : [];
    }
    const next = withoutFragment(nextListPage(opened)!);
    const counter = differingNumber(
        next,
        next.replace(/\d+(?=\D*$)/, (number) => `${Number(number) + 1}`),
    );
    const [second = NaN] = counter?.values ?? [];
    const likely = likelyDistance(opened);
    if (!counter || likely <= furthest.distance || (second > 2 && second !== opened.reading.chapters.length)) {
        return [furthest];
    }
    // A number that the author skipped makes the list seem longer than it is.
    return [likely, likely - 1].map((distance) => ({
        url: counter.withValue(second <= 2 ? second + distance - 1 : second * distance),
        distance,
    }));
}
