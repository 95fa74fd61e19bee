import { folderOf, pathOf, resolveUrl } from '../addresses';
import { isPlainElement } from '../dom';
import { controlsOf } from '../layout/layout';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';
import type { Neighbour } from './neighbours';

const PAGE_NUMBER = /(?:[?&](?:page|p|pg|toc|pagenum)=|\/(?:page|trang)[-/]?|index_)(\d{1,4})(?!\d)/i;
const PAGE_SUFFIX = /(?:[_-](\d{1,2})(?=\.\w+$|$)|\/(?:page[/-]?)?(\d{1,2})$|[?&](?:page|p|pg)=(\d+)$)/;

function stemOf(url: string): string {
    return folderOf(url.replace(PAGE_NUMBER, (part) => (part.startsWith('?') ? '?' : '')).replace(/\/\.\w+$/, ''));
}

/** The page after this one by its number in the address, since pagers often have no "next". */
export function numberedNextPage({ url: pageUrl, base, layout }: Page): string | null {
    const wanted = Number(PAGE_NUMBER.exec(pageUrl)?.[1] ?? 1) + 1;
    const options = controlsOf(layout, 'select').flatMap(({ children }) => children.filter(isPlainElement));
    const hrefs = [...layout.links.map(({ href }) => href), ...options.map(({ attribs }) => attribs.value ?? '')];
    const urls = hrefs
        .filter((href) => href.includes(`${wanted}`) && Number(PAGE_NUMBER.exec(href)?.[1]) === wanted)
        .map((href) => resolveUrl(href, base));
    return (
        urls.find((url) => url && !/comment|review/.test(url) && stemOf(url) === stemOf(pageUrl))?.replace(/#.*/, '') ??
        null
    );
}

/** Whether two addresses differ only in their query or in a page number at the end. */
export function isPageOfSame(url: string, pageUrl: string): boolean {
    const unnumbered = (address: string) => folderOf(address).replace(/(?:\/page)?[/_-]\d{1,3}\/$|\/$/, '');
    return unnumbered(url) === unnumbered(pageUrl);
}

/** In a pager such as "1 2 [3] 4", the link after the number that is no link or links to this page. */
function labelledNextPage({ url: pageUrl, base, layout }: Page, chapters: ListedChapter[]): string | undefined {
    const listed = new Set(chapters.map(({ url }) => url));
    const pages = new Map<number, string>();
    for (const { text, href } of layout.links) {
        const url = /^\d{1,3}$/.test(text) ? resolveUrl(href, base) : null;
        if (
            url &&
            !listed.has(url) &&
            !/comment|review/.test(url) &&
            isPageOfSame(url, pageUrl) &&
            pathOf(url) !== pathOf(pageUrl)
        ) {
            pages.set(Number(text), url);
        }
    }
    return [...pages].find(([number]) => !pages.has(number - 1) && (number === 2 || pages.has(number - 2)))?.[1];
}

/** A list's next page is the list's own address with a little added, and never one of its chapters. */
export function nextListPage(page: Page, neighbours: Neighbour[], chapters: ListedChapter[]): string | null {
    const stem = folderOf(page.url).replace(/(?:\/page)?[/_-]\d{1,3}\/$|\/$/, '');
    const isMoreOfList = ({ url, unit }: Neighbour) =>
        unit !== 'chapter' && pathOf(url).startsWith(stem) && !chapters.some((chapter) => chapter.url === url);
    return (
        numberedNextPage(page) ??
        neighbours.slice(0, 10).find(isMoreOfList)?.url ??
        labelledNextPage(page, chapters) ??
        null
    );
}

/** Whether `url` is the page after `pageUrl` in one chapter: `12.html`, `12_2.html`, `12_3.html`, or `?page=2`. */
export function continuesChapter({ url, unit }: Neighbour, pageUrl: string): boolean {
    const [next, current] = [pathOf(url), pathOf(pageUrl)];
    const suffix = PAGE_SUFFIX.exec(next);
    if (!suffix) {
        return false;
    }
    const number = Number(suffix[1] ?? suffix[2] ?? suffix[3]);
    const stem = next.replace(PAGE_SUFFIX, '');
    if (stem === current) {
        return number === 2 && (unit !== 'chapter' || /^[_?&]/.test(suffix[0]));
    }
    // `/story/2` to `/story/3` is as often the next chapter, so it needs more than its shape.
    const isPaged = /page|pg=/.test(suffix[0]) || /\d_\d{1,2}(?:\.\w+)?$/.test(next);
    const isUnderChapter = unit === 'page' && /chap|\d(?:\.\w+)?$/.test(stem.split('/').at(-1)!);
    return (isPaged || isUnderChapter) && number > 2 && stem === current.replace(PAGE_SUFFIX, '');
}

/** The next page of a post that ends in "Pages: 1 2 3". */
export function pagerNextPage({ url, base, layout }: Page): string | null {
    const wanted = `${Number(/\/(\d{1,2})$/.exec(pathOf(url))?.[1] ?? 1) + 1}`;
    const link = layout.links.find(
        ({ text, line }) => text === wanted && /^pages? ?:/i.test(layout.lines[line]?.text ?? ''),
    );
    return resolveUrl(link?.href, base);
}
