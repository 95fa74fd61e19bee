import { findChapterLabel } from '../../text/chapter-number';
import { placeOf, resolveUrl } from '../addresses';
import { isPlainElement, textOf } from '../dom';
import { isJsonReply } from '../embedded-json';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';
import { selectFirstOf } from '../select';
import { clickTarget } from './clickables';
import { findJsonList } from './json-list';
import { findWrappedList } from './json-reply';
import { findLinkList } from './link-list';
import { type ChapterList, inReadingOrder } from './list-order';
import { type Listing, listingOf } from './listed-link';
import { findMenuList, menuOf, readMenu } from './menu-list';

/** `source` says how sure the list is, since plain links may only look like one. `current` is the entry for the page itself. */
export type FoundList = ChapterList & {
    source: 'rule' | 'data' | 'links';
    isAside: boolean;
    current: ListedChapter | undefined;
};

function hintedList(page: Page): Listing & { current?: ListedChapter } {
    const elements = selectFirstOf(page, page.hints.chapterLinks);
    if (elements[0]?.name === 'option') {
        return readMenu(page, menuOf(elements[0]));
    }
    const links = elements.flatMap((element) => {
        const url = resolveUrl(element.attribs.href, page.base);
        return url ? [{ element, text: textOf(element), url }] : [];
    });
    return listingOf(links);
}

/** Rows that a script makes into links. */
function clickableRows({ layout, base }: Page): ListedChapter[] {
    const rows = layout.boxes.flatMap(({ element, firstLink, endLink }) => {
        const url = element && firstLink === endLink && resolveUrl(clickTarget(element), base);
        return url ? [{ element, text: textOf(element.children.find(isPlainElement) ?? element), url }] : [];
    });
    const numbered = rows.filter(({ text }) => findChapterLabel(text));
    return numbered.length > 2 ? listingOf(numbered).listed : [];
}

/** On a chapter's page, a few links that include its own are more likely its neighbours or the latest posts. */
export function listsWholeStory({ source, current, chapters }: FoundList): boolean {
    if (source !== 'links') {
        return source === 'rule' || current !== undefined;
    }
    const firstNumber = findChapterLabel(chapters[0]?.title ?? '')?.number ?? NaN;
    return (
        current !== undefined &&
        chapters.length > 3 &&
        (firstNumber <= 1 || (Number.isNaN(firstNumber) && chapters.length > 12))
    );
}

function linksToItself({ url, layout }: Page): boolean {
    const lastName = /[^/]*$/.exec(placeOf(url))![0];
    return layout.links.some(({ href }) => href.includes(lastName));
}

/** `isChapter` spares the search of plain links on a page that cannot be in such a list. */
export function findChapterList(page: Page, isChapter: boolean): FoundList {
    const found = ({ listed, direction }: Listing, more: Partial<FoundList> = {}): FoundList => ({
        ...inReadingOrder(listed, direction),
        source: 'data',
        isAside: false,
        ...more,
        current: more.current ?? listed.find(({ url }) => placeOf(url) === placeOf(page.url)),
    });

    const hinted = hintedList(page);
    if (hinted.listed.length > 0) {
        return found(hinted, { source: 'rule', current: hinted.current });
    }
    const wrapped = isJsonReply(page) && findWrappedList(page);
    if (wrapped) {
        return found(wrapped);
    }
    const menu = findMenuList(page);
    if (menu?.current) {
        return found(menu, { current: menu.current });
    }
    const links = isChapter && !linksToItself(page) ? null : findLinkList(page);
    const json = findJsonList(page);
    const longest = menu && menu.listed.length > json.listed.length ? menu : json;
    if (links && links.listed.length > longest.listed.length) {
        return found(links, { source: 'links', isAside: links.isAside });
    }
    return found(longest.listed.length > 0 || isChapter ? longest : { listed: clickableRows(page) });
}
