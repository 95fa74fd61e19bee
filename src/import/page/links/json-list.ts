import { findChapterLabel } from '../../text/chapter-number';
import { tidyText } from '../../text/tidy-text';
import { resolveUrl } from '../addresses';
import { embeddedJson, isJsonObject, type JsonObject, stringAt } from '../embedded-json';
import type { Page } from '../page';
import type { ListedChapter } from '../page-reading';

const LIST_KEY = /chapter|episode|^parts$|^toc$/i;
const TITLE_KEYS = ['title', 'name', 'chapterTitle', 'chapter_title', 'chapterName', 'chapter_name'];
const URL_KEYS = ['url', 'link', 'href', 'permalink', 'path'];

function isLocked(entry: JsonObject): boolean {
    const isSet = (key: string) => entry[key] === true || entry[key] === 1;
    return (
        entry.isUnlocked === false || ['locked', 'isLocked', 'is_locked', 'premium', 'isPremium', 'isVip'].some(isSet)
    );
}

/** A list of ids or slugs has no addresses, but one link on the page to any entry shows how they are made. */
function addressMaker(page: Page, entries: JsonObject[]): (entry: JsonObject) => string | undefined {
    if (entries.every((entry) => stringAt(entry, URL_KEYS))) {
        return (entry) => stringAt(entry, URL_KEYS);
    }
    for (const key of ['slug', 'id', 'number', 'index']) {
        const values = new Set(entries.map((entry) => String(entry[key])));
        const lastName = /[^/]+(?=\/?$)/;
        const model = page.layout.links.find(
            ({ href }) =>
                href.length < 300 && /chap|episode|read/i.test(href) && values.has(lastName.exec(href)?.[0] ?? ''),
        );
        if (model && values.size === entries.length) {
            return (entry) => model.href.replace(lastName, () => String(entry[key]));
        }
    }
    return () => undefined;
}

/** The longest list of chapters in the page's scripts, or in a reply that is JSON. */
export function findJsonList(page: Page): ListedChapter[] {
    const containers = embeddedJson(page, /(?:chapters|episodes|chapter_?list|"parts"|"toc")["']?\s*[:=]\s*\[/i);
    const named = new Set(
        containers
            .filter(isJsonObject)
            .flatMap((object) => Object.keys(object).flatMap((key) => (LIST_KEY.test(key) ? [object[key]] : []))),
    );
    const lists = containers.filter(Array.isArray).map((array) => {
        const entries = array
            .filter(isJsonObject)
            .filter((entry) => stringAt(entry, TITLE_KEYS) && entry['@type'] !== 'ListItem');
        const chapterLike = entries.filter(
            (entry) =>
                findChapterLabel(stringAt(entry, TITLE_KEYS)!) ||
                /chapter|episode/i.test(stringAt(entry, URL_KEYS) ?? ''),
        );
        if (
            entries.length === 0 ||
            !(named.has(array) || (chapterLike.length > 1 && chapterLike.length * 2 > entries.length))
        ) {
            return [];
        }
        const addressOf = addressMaker(page, entries);
        return entries.flatMap((entry) => {
            const url = resolveUrl(addressOf(entry), page.base);
            const title = tidyText(stringAt(entry, TITLE_KEYS)!).trim();
            return url ? [isLocked(entry) ? { title, url, locked: true } : { title, url }] : [];
        });
    });
    return lists.reduce((longest, list) => (list.length > longest.length ? list : longest), []);
}
