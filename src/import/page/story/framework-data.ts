// Where web frameworks put a page's data, other than as plain JSON in a script. Nothing here is run.
import { containersIn, isJsonObject, type JsonObject, parsed, scriptsOf } from '../embedded-json';
import type { Page } from '../page';
import { select } from '../select';

const STREAM_CHUNK = /^\s*self\.__next_f\.push\((\[1,[^]*\])\)\W*$/;
const MOST_STREAMED_TEXTS = 20;

/** Inertia, Astro and Livewire write JSON into an attribute. */
export function attributeObjects(page: Page): JsonObject[] {
    const holders = ['[data-page]', 'astro-island', '[wire\\:snapshot]'].flatMap((selector) => select(page, selector));
    const values = holders.map(({ attribs }) => attribs['data-page'] ?? attribs.props ?? attribs['wire:snapshot']);
    return containersIn(values.map((json) => parsed(json ?? ''))).filter(isJsonObject);
}

/** Nuxt writes one flat array, in which an object's values are the indexes of its real ones. */
export function flattenedObjects(page: Page): JsonObject[] {
    const items = scriptsOf(page, ({ id }) => id === '__NUXT_DATA__').flatMap(parsed);
    const resolved = (object: JsonObject) => Object.entries(object).map(([key, at]) => [key, items[Number(at)]]);
    return items.filter(isJsonObject).map((object) => Object.fromEntries(resolved(object)) as JsonObject);
}

/** The strings that `code` gives to any of `keys`, whether it is JSON or JavaScript. */
function stringsUnder(keys: string[], code: string): string[] {
    const opening = new RegExp(`[{,]\\s*"?(?:${keys.join('|')})"?\\s*:\\s*"`, 'g');
    const quoteOrEscape = /\\.|"/g;
    const strings: unknown[] = [];
    while (opening.test(code)) {
        const start = opening.lastIndex;
        quoteOrEscape.lastIndex = start;
        let found = quoteOrEscape.exec(code);
        while (found && found[0] !== '"') {
            found = quoteOrEscape.exec(code);
        }
        opening.lastIndex = found ? quoteOrEscape.lastIndex : code.length;
        strings.push(parsed(code.slice(start - 1, opening.lastIndex)));
    }
    return strings.filter((value) => typeof value === 'string');
}

/** SvelteKit and older Nuxt write object literals, whose keys have no quotes. */
export function scriptStrings(page: Page, keys: string[]): string[] {
    const isData = (code: string) => /__sveltekit|__NUXT__/.test(code);
    return scriptsOf(page).flatMap((code) => (isData(code) ? stringsUnder(keys, code) : []));
}

/** The start of `text` that takes `byteLength` bytes in UTF-8. */
function firstBytes(text: string, byteLength: number): string {
    let end = 0;
    for (let bytes = 0; bytes < byteLength && end < text.length; end++) {
        const unit = text.charCodeAt(end);
        const isHalfOfPair = unit >= 0xd800 && unit <= 0xdfff;
        bytes += unit < 0x80 ? 1 : unit < 0x800 || isHalfOfPair ? 2 : 3;
    }
    return text.slice(0, end);
}

/** Next.js streams rows in chunks. A long string is a row of its own, `2f:T<length>,…`, that `"$2f"` refers to. */
export function streamedStrings(page: Page, keys: string[]): string[] {
    const chunks = scriptsOf(page).map((code) => parsed(STREAM_CHUNK.exec(code)?.[1] ?? '[]') as unknown[] | null);
    const stream = chunks.map((chunk) => (typeof chunk?.[1] === 'string' ? chunk[1] : '')).join('');
    const strings = stringsUnder(keys, stream);
    const rowIds = strings.flatMap((value) => /^\$([\da-f]{1,6})$/.exec(value)?.[1] ?? []);
    const rows = rowIds.slice(0, MOST_STREAMED_TEXTS).flatMap((id) => {
        const head = new RegExp(`(?:^|[^\\da-f])${id}:T([\\da-f]+),`).exec(stream);
        return head ? [firstBytes(stream.slice(head.index + head[0].length), parseInt(head[1]!, 16))] : [];
    });
    return [...strings, ...rows];
}
