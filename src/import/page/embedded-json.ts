import type { Element } from 'domhandler';

import { isText } from './dom';
import { controlsOf } from './layout/layout';
import type { Page } from './page';

export type JsonObject = Record<string, unknown>;

const ASSIGNMENT = /[\w\]]\s*=\s*(?=\[\s*\{\s*"|\{\s*")/g;
const MOST_ASSIGNMENTS = 40;

export function parsed(json: string): unknown {
    try {
        return JSON.parse(json);
    } catch {
        return null;
    }
}

/** Where the array or object that opens at `start` closes. */
function literalEnd(code: string, start: number): number {
    const token = /\\.|["[\]{}]/g;
    token.lastIndex = start;
    let depth = 0;
    let isInString = false;
    for (let match = token.exec(code); match; match = token.exec(code)) {
        isInString = isInString !== (match[0] === '"');
        depth += isInString ? 0 : Number('[{'.includes(match[0])) - Number(']}'.includes(match[0]));
        if (depth === 0) {
            return token.lastIndex;
        }
    }
    return code.length;
}

function valuesIn(code: string): unknown[] {
    if (/^\s*[[{]/.test(code)) {
        return [parsed(code)];
    }
    const values: unknown[] = [];
    ASSIGNMENT.lastIndex = 0;
    while (values.length < MOST_ASSIGNMENTS && ASSIGNMENT.test(code)) {
        const start = ASSIGNMENT.lastIndex;
        ASSIGNMENT.lastIndex = literalEnd(code, start);
        values.push(parsed(code.slice(start, ASSIGNMENT.lastIndex)));
    }
    return values;
}

export function isJsonReply({ html }: Pick<Page, 'html'>): boolean {
    return /^\s*(?:\{\s*"|\[\s*\{)/.test(html.slice(0, 100));
}

/** The code of the page's scripts, or of those whose attributes are wanted. */
export function scriptsOf(page: Page, isWanted: (attributes: Element['attribs']) => boolean = () => true): string[] {
    return controlsOf(page.layout, 'script').flatMap(({ attribs, children: [code] }) =>
        code && isText(code) && isWanted(attribs) ? [code.data] : [],
    );
}

/** Every object and array in the page's scripts that mention `topic`, or in the reply if it is JSON. No script is run. */
export function embeddedJson(page: Page, topic: RegExp): (JsonObject | unknown[])[] {
    const sources = isJsonReply(page) ? [page.html] : scriptsOf(page).filter((code) => topic.test(code));
    return containersIn(sources.flatMap(valuesIn));
}

/** The objects and arrays among `values`, and all that lie inside them. */
export function containersIn(values: unknown[]): (JsonObject | unknown[])[] {
    const found = values.filter(isContainer);
    for (let at = 0; at < found.length; at++) {
        Object.values(found[at]!).forEach((value) => isContainer(value) && found.push(value));
    }
    return found;
}

function isContainer(value: unknown): value is JsonObject | unknown[] {
    return typeof value === 'object' && value !== null;
}

export function isJsonObject(value: unknown): value is JsonObject {
    return isContainer(value) && !Array.isArray(value);
}

/** The first of `keys` that holds some text. */
export function stringAt(object: JsonObject, keys: string[]): string | undefined {
    return keys.map((key) => object[key]).find((value): value is string => typeof value === 'string' && value !== '');
}
