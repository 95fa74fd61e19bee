import type { Element } from 'domhandler';
import { getElementsByTagName } from 'domutils';

import { findChapterLabel } from '../../text/chapter-number';
import { pathOf, resolveUrl } from '../addresses';
import { namesOf, parentOf, textOf } from '../dom';
import { controlsOf } from '../layout/layout';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';

function isSelected({ attribs }: Element): boolean {
    return attribs.selected !== undefined;
}

function formOf(element: Element | null): Element | null {
    return element && element.name !== 'form' ? formOf(parentOf(element)) : element;
}

/** Turns an option's value into an address: as it stands, through the menu's script, or in place of the current one. */
function addressMaker(page: Page, menu: Element, options: Element[]): (option: Element) => string | null {
    const script = /['"]([^'"]*)['"]\s*\+\s*(?:this|document)\.[^+;]*(?:\+\s*['"]([^'"]*)['"])?/.exec(
        menu.attribs.onchange ?? '',
    );
    const current = options.find(isSelected)?.attribs.value ?? '';
    // A story's own address may show its first chapter, and then the menu's form names that chapter.
    const formUrl = resolveUrl(formOf(menu)?.attribs.action, page.base);
    const model = formUrl?.includes(current) && !page.url.includes(current) ? formUrl : page.url;
    const place = /^[\w-]+$/.test(current)
        ? [...model.matchAll(new RegExp(`(?<=[/=-])${current}(?![\\w-])`, 'g'))].at(-1)
        : null;
    return ({ attribs }) => {
        const value = attribs['data-redirect'] ?? attribs['data-href'] ?? attribs['data-url'] ?? attribs.value ?? '';
        if (script && !/^(?:https?:)?\//.test(value)) {
            return resolveUrl(`${script[1]}${value}${script[2] ?? ''}`, page.base);
        }
        if (/[/?]|\.[a-z]/.test(value)) {
            return resolveUrl(value, page.base);
        }
        return place && value ? model.slice(0, place.index) + value + model.slice(place.index + current.length) : null;
    };
}

export function menuOf(option: Element): Element {
    const parent = parentOf(option) ?? option;
    return parent.name === 'optgroup' ? (parentOf(parent) ?? parent) : parent;
}

export type MenuList = { listed: ListedChapter[]; current: ListedChapter | undefined };

export function readMenu(page: Page, menu: Element): MenuList {
    const options = getElementsByTagName('option', menu);
    const addressOf = addressMaker(page, menu, options);
    const list: MenuList = { listed: [], current: undefined };
    for (const option of options) {
        const url = addressOf(option);
        if (url) {
            list.listed.push({ title: textOf(option).replace(/^\d+\. (?=\S)/, ''), url });
            list.current = isSelected(option) ? list.listed.at(-1) : list.current;
        }
    }
    return list;
}

/** A menu whose values count from 1, and whose chosen value ends the page's address. */
function countsPages({ url }: Page, menu: Element): boolean {
    const options = getElementsByTagName('option', menu);
    const chosen = options.find(isSelected)?.attribs.value;
    const isCount = options.every(({ attribs }, at) => attribs.value === `${at + 1}`);
    return isCount && options.length > 1 && pathOf(url).endsWith(`/${chosen}`);
}

/** The chapters of the page's `select` menu. */
export function findMenuList(page: Page): MenuList | null {
    for (const menu of controlsOf(page.layout, 'select')) {
        const titles = getElementsByTagName('option', menu, true, 8).map(textOf);
        const numbered = titles.filter((title) => /^\d+[.:] \S/.test(title) || findChapterLabel(title));
        const isNamed = /chap|episode/i.test(`${namesOf(menu)} ${menu.attribs.name}`);
        const isPageMenu =
            titles.some((title) => /\d ?[-–~] ?(?:\D{0,8})\d+章?$|^(?:page )?\d+$/i.test(title)) && !isNamed;
        const list =
            !isPageMenu && (isNamed || numbered.length * 2 > titles.length || countsPages(page, menu))
                ? readMenu(page, menu)
                : null;
        if (list && list.listed.length > 0) {
            return list;
        }
    }
    return null;
}
