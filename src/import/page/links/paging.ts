import { folderOf, pathOf, resolveUrl } from '../addresses';
import { isPlainElement, textOf } from '../dom';
import { isJsonReply } from '../embedded-json';
import { controlsOf } from '../layout/layout';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';
import { clickables } from './clickables';
import { nextJsonPage } from './json-reply';
import { titleNumber } from './list-numbers';
import type { Neighbour } from './neighbours';

const PAGE_NUMBER = /(?:[?&](?:page|p|pg|toc|pagenum)=|\/(?:page|trang)[-/]?|index_)(\d{1,4})(?!\d)/i;
const PAGE_SUFFIX = /(?:[_-](\d{1,2})(?=\.\w+$|$)|\/(?:page[/-]?)?(\d{1,2})$|[?&](?:page|p|pg)=(\d+)$)/;
const PAGE_FOLDER = /(?:\/(?:page|trang))?[/_-]\d{1,3}\/$|\/$/;
const RANGE = /^\D{0,10}(\d+) ?[-–~] ?\D{0,3}?(\d+)\D{0,3}$/;
const OLDER =
    /^\W{0,3}(?:older(?: (?:posts|entries|chapters))?|(?:load|show) more(?: chapters)?|more chapters)\W{0,3}$/i;

function stemOf(url: string): string {
    return folderOf(url.replace(PAGE_NUMBER, (part) => (part.startsWith('?') ? '?' : '')).replace(/\/\.\w+$/, ''));
}

/** The page after this one by its number in the address, since pagers often have no "next". */
export function numberedNextPage({ url: pageUrl, base, layout }: Page): string | null {
    const countsFromZero = () =>
        layout.links.some(({ text, href }) => text === '2' && PAGE_NUMBER.exec(href)?.[1] === '1');
    const wanted = Number(PAGE_NUMBER.exec(pageUrl)?.[1] ?? (countsFromZero() ? 0 : 1)) + 1;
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
    const unnumbered = (address: string) => folderOf(address).replace(PAGE_FOLDER, '');
    // A story's own address may end in a number too.
    return [unnumbered(pageUrl), folderOf(pageUrl).slice(0, -1)].includes(unnumbered(url));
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

/** In a pager of ranges such as "1-100 101-200", as links or as a menu, the range after this page's. */
function nextRange({ url: pageUrl, base, layout }: Page, chapters: ListedChapter[]): string | undefined {
    const options = controlsOf(layout, 'select').flatMap(({ children }) => children.filter(isPlainElement));
    const choices = options.map((option) => ({ text: textOf(option), href: option.attribs.value }));
    const listed = new Set(chapters.map(({ url }) => url));
    const ranges = [...layout.links, ...choices].flatMap(({ text, href }) => {
        const [, from, to] = RANGE.exec(text) ?? [];
        const url = from && /^[^#]*[/?.]/.test(href ?? '') && resolveUrl(href, base);
        return url && !listed.has(url) && isPageOfSame(url, pageUrl) ? [{ url, from: +from, to: +to! }] : [];
    });
    const highest = chapters.reduce((most, chapter) => Math.max(most, titleNumber(chapter) || 0), 0);
    const own = ranges.find(({ url }) => pathOf(url) === pathOf(pageUrl));
    const reached = own?.to ?? ranges.find(({ from, to }) => from <= highest && highest <= to)?.to ?? highest;
    return ranges.find(({ from }) => from === (reached || chapters.length) + 1)?.url;
}

/** A blog's archive runs newest first, so it goes on with "Older posts". */
function olderPosts({ url: pageUrl, base, layout }: Page): string | undefined {
    const link = clickables(layout).find(({ text }) => OLDER.test(text));
    const url = resolveUrl(link?.href, base);
    return url && isPageOfSame(url, pageUrl) ? url : undefined;
}

/** A menu of page numbers in a form, which sends the chosen one in the query. */
function nextInPageMenu({ url: pageUrl, layout }: Page): string | undefined {
    const menu = controlsOf(layout, 'select').find(({ attribs }) => /^(?:page|pg|p)$/.test(attribs.name ?? ''));
    if (!menu) {
        return undefined;
    }
    const url = new URL(pageUrl);
    const wanted = `${Number(url.searchParams.get(menu.attribs.name!) ?? 1) + 1}`;
    url.searchParams.set(menu.attribs.name!, wanted);
    return menu.children.filter(isPlainElement).some(({ attribs }) => attribs.value === wanted) ? url.href : undefined;
}

/** A list's next page is the list's own address with a little added, and never one of its chapters. */
export function nextListPage(page: Page, neighbours: Neighbour[], chapters: ListedChapter[]): string | null {
    if (isJsonReply(page)) {
        return nextJsonPage(page);
    }
    const stem = folderOf(page.url).replace(PAGE_FOLDER, '');
    const pageNumber = (url: string) => Number(PAGE_NUMBER.exec(url)?.[1] ?? NaN);
    // On a blog's last page, the link that the theme calls "next" leads back to newer posts.
    const isMoreOfList = ({ url, unit, label = '' }: Neighbour) =>
        unit !== 'chapter' &&
        !(pageNumber(url) < pageNumber(page.url)) &&
        !/newer/i.test(label) &&
        pathOf(url).startsWith(stem) &&
        !chapters.some((chapter) => chapter.url === url);
    return (
        numberedNextPage(page) ??
        neighbours.slice(0, 10).find(isMoreOfList)?.url ??
        labelledNextPage(page, chapters) ??
        nextRange(page, chapters) ??
        olderPosts(page) ??
        nextInPageMenu(page) ??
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
