import { getElementsByTagName } from 'domutils';

import { looksLikeChapter } from '../../text/chapter-number';
import { resolveUrl } from '../addresses';
import { textOf } from '../dom';
import { embeddedJson, isJsonObject, type JsonObject } from '../embedded-json';
import { parseHtml } from '../html/parse-html';
import type { Page } from '../page';
import { isNavigationText } from './link-words';
import { type Listing, listingOf } from './listed-link';

const LIST_FIELD = /^(?:html|body|data|list|result|chapters?_?(?:list|html)?|list_?chap\w*)$/i;
const PAGE_PARAMETER = /([?&](?:page|p|pg|pagenum)=)(\d+)/i;
/** A reply says how it is paged near its top, before its entries. */
const OUTER_OBJECTS = 8;

function outerFields(page: Page): [string, unknown][] {
    const isEntry = (object: JsonObject) => 'title' in object && 'url' in object;
    const objects = embeddedJson(page, /^/).filter(isJsonObject).slice(0, OUTER_OBJECTS);
    return objects.filter((object, at) => at === 0 || !isEntry(object)).flatMap((object) => Object.entries(object));
}

/** The list in a JSON reply that carries it as a piece of HTML. */
export function findWrappedList(page: Page): Listing | null {
    const [, html] =
        outerFields(page).find(
            ([key, value]) => LIST_FIELD.test(key) && typeof value === 'string' && /<a\s/.test(value),
        ) ?? [];
    if (typeof html !== 'string') {
        return null;
    }
    const links = getElementsByTagName('a', parseHtml(html).document).flatMap((element) => {
        const [text, url] = [textOf(element), resolveUrl(element.attribs.href, page.base)];
        return url && text && !isNavigationText(text) && !PAGE_PARAMETER.test(url) ? [{ element, text, url }] : [];
    });
    const isList = page.hints.expectsList ?? links.some(({ text }) => looksLikeChapter(text));
    return isList && links.length > 0 ? listingOf(links) : null;
}

/** The page after a JSON reply: by the address that it gives, or by its word that there is one. */
export function nextJsonPage(page: Page): string | null {
    const fields = outerFields(page);
    const valueAt = (name: RegExp) => fields.find(([key]) => name.test(key.replace(/_/g, '')))?.[1];
    const address = valueAt(/^next(?:page)?(?:url|link)?$/i);
    if (typeof address === 'string' && /[/?]/.test(address)) {
        return resolveUrl(address, page.base);
    }
    const current = Number(PAGE_PARAMETER.exec(page.url)?.[2] ?? 1);
    const pageCount = Number(valueAt(/^(?:lastpage|totalpages?|pagecount|numpages)$/i));
    if (valueAt(/^has(?:next|more)(?:page)?$/i) !== true && !(current < pageCount)) {
        return null;
    }
    return PAGE_PARAMETER.test(page.url)
        ? page.url.replace(PAGE_PARAMETER, (_, name: string) => `${name}${current + 1}`)
        : `${page.url}${page.url.includes('?') ? '&' : '?'}page=2`;
}
