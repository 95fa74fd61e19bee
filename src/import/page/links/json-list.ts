import { findChapterLabel } from '../../text/chapter-number';
import { tidyText } from '../../text/tidy-text';
import { resolveUrl } from '../addresses';
import { embeddedJson, isJsonObject, type JsonObject, stringAt } from '../embedded-json';
import type { Page } from '../page';
import { dateDirection } from './list-dates';
import { trend } from './list-numbers';
import type { Listing } from './listed-link';

const LIST_KEY = /chapter|episode|^parts$|^toc$/i;
const VOLUMES_KEY = /volume|season|^(?:arcs|sections|groups)$/i;
const TITLE_KEYS = ['title', 'name', 'chapterTitle', 'chapter_title', 'chapterName', 'chapter_name'];
const URL_KEYS = ['url', 'link', 'href', 'permalink', 'path'];
const PLACE_KEYS = ['order', 'position', 'index', 'number'];
const DATE_KEY = /date|publish|created|released/i;
const MENTIONS_LIST = /(?:chapters|episodes|chapter_?list|"parts"|"toc"|"hasPart")["']?\s*[:=]\s*\[/i;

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

function namedLists(object: JsonObject): unknown[][] {
    return Object.entries(object).flatMap(([key, value]) =>
        LIST_KEY.test(key) && Array.isArray(value) ? [value] : [],
    );
}

function directionOf(entries: JsonObject[]): number {
    const placeKey = PLACE_KEYS.find((key) => entries.every((entry) => typeof entry[key] === 'number'));
    const dateKeys = Object.keys(entries[0] ?? {}).filter((key) => DATE_KEY.test(key));
    const byPlace = placeKey ? trend(entries.map((entry) => entry[placeKey] as number)) : 0;
    return byPlace || dateDirection(entries.map((entry) => stringAt(entry, dateKeys) ?? ''));
}

function listingIn(page: Page, array: unknown[], isNamed: boolean): Listing {
    const entries = array
        .filter(isJsonObject)
        .filter((entry) => stringAt(entry, TITLE_KEYS) && entry['@type'] !== 'ListItem');
    const chapterLike = entries.filter(
        (entry) =>
            findChapterLabel(stringAt(entry, TITLE_KEYS)!) || /chapter|episode/i.test(stringAt(entry, URL_KEYS) ?? ''),
    );
    if (entries.length === 0 || !(isNamed || (chapterLike.length > 1 && chapterLike.length * 2 > entries.length))) {
        return { listed: [] };
    }
    const addressOf = addressMaker(page, entries);
    const listed = entries.flatMap((entry) => {
        const url = resolveUrl(addressOf(entry), page.base);
        const title = tidyText(stringAt(entry, TITLE_KEYS)!).trim();
        return url ? [isLocked(entry) ? { title, url, locked: true } : { title, url }] : [];
    });
    return { listed, direction: () => directionOf(entries) };
}

/** The longest list of chapters in the page's scripts, or in a reply that is JSON. */
export function findJsonList(page: Page): Listing {
    const containers = embeddedJson(page, MENTIONS_LIST);
    const arrays = containers.filter(Array.isArray);
    const objects = containers.filter(isJsonObject);
    const volumes = objects.flatMap((object) =>
        Object.entries(object).flatMap(([key, value]) =>
            VOLUMES_KEY.test(key) && Array.isArray(value) ? [value] : [],
        ),
    );
    const joined = volumes.map((list) => list.filter(isJsonObject).flatMap((volume) => namedLists(volume)[0] ?? []));
    const named = new Set([...objects.flatMap(namedLists), ...joined]);
    return [...arrays, ...joined]
        .map((array) => listingIn(page, array, named.has(array)))
        .reduce((longest, list) => (list.listed.length > longest.listed.length ? list : longest), { listed: [] });
}
