import type { Element } from 'domhandler';
import { getElementsByTagName } from 'domutils';

import { findChapterLabel } from '../../text/chapter-number';
import { resolveUrl } from '../addresses';
import { namesOf, parentOf, textOf } from '../dom';
import { controlsOf } from '../layout/layout';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';

function isSelected({ attribs }: Element): boolean {
    return attribs.selected !== undefined;
}

/** Turns an option's value into an address: as it stands, through the menu's script, or in place of the current one. */
function addressMaker(page: Page, menu: Element, options: Element[]): (option: Element) => string | null {
    const script = /['"]([^'"]*)['"]\s*\+\s*(?:this|document)\.[^+;]*(?:\+\s*['"]([^'"]*)['"])?/.exec(
        menu.attribs.onchange ?? '',
    );
    const current = options.find(isSelected)?.attribs.value ?? '';
    const place = /^[\w-]+$/.test(current)
        ? [...page.url.matchAll(new RegExp(`(?<=[/=-])${current}(?![\\w-])`, 'g'))].at(-1)
        : null;
    return ({ attribs }) => {
        const value = attribs['data-redirect'] ?? attribs['data-href'] ?? attribs['data-url'] ?? attribs.value ?? '';
        if (script && !/^(?:https?:)?\//.test(value)) {
            return resolveUrl(`${script[1]}${value}${script[2] ?? ''}`, page.base);
        }
        if (/[/?]|\.[a-z]/.test(value)) {
            return resolveUrl(value, page.base);
        }
        return place && value
            ? page.url.slice(0, place.index) + value + page.url.slice(place.index + current.length)
            : null;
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

/** The chapters of the page's `select` menu. */
export function findMenuList(page: Page): MenuList | null {
    for (const menu of controlsOf(page.layout, 'select')) {
        const titles = getElementsByTagName('option', menu, true, 8).map(textOf);
        const numbered = titles.filter((title) => /^\d+[.:] \S/.test(title) || findChapterLabel(title));
        const isNamed = /chap|episode/i.test(`${namesOf(menu)} ${menu.attribs.name}`);
        const isPageMenu =
            titles.some((title) => /\d ?[-–~] ?(?:\D{0,8})\d+章?$|^(?:page )?\d+$/i.test(title)) && !isNamed;
        const list = !isPageMenu && (isNamed || numbered.length * 2 > titles.length) ? readMenu(page, menu) : null;
        if (list && list.listed.length > 0) {
            return list;
        }
    }
    return null;
}
