import { compile } from 'css-select';
import type { AnyNode, Element, ParentNode } from 'domhandler';

import type { ParsedHtml } from './html/parse-html';

type Query = { matches(element: Element): boolean; names: string[] };

const queries = new Map<string, Query>();
const elementsByDocument = new WeakMap<ParentNode, Element[]>();

function queryFor(selector: string): Query {
    let query = queries.get(selector);
    if (!query) {
        const isPlain = !/[,(\\]/.test(selector);
        const names = isPlain ? (selector.replace(/\[[^\]]*\]/g, '').match(/(?<=[.#])[\w-]+/g) ?? []) : [];
        query = { matches: compile<AnyNode, Element>(selector), names };
        queries.set(selector, query);
    }
    return query;
}

function collectElements(parent: ParentNode, elements: Element[]): Element[] {
    for (let node = parent.children[0] as Element | null | undefined; node; node = node.next as Element | null) {
        if (node.attribs) {
            elements.push(node);
            collectElements(node, elements);
        }
    }
    return elements;
}

/** The elements that match, in document order. A selector whose names are nowhere in the source costs no walk. */
export function select({ attributeText, document }: ParsedHtml, selector: string): Element[] {
    const { matches, names } = queryFor(selector);
    if (!names.every((name) => attributeText.includes(name))) {
        return [];
    }
    const elements = elementsByDocument.get(document) ?? collectElements(document, []);
    elementsByDocument.set(document, elements);
    return elements.filter((element) => matches(element));
}

/** All matches of the first selector that has any. */
export function selectFirstOf(source: ParsedHtml, selectors: string[] = []): Element[] {
    for (const selector of selectors) {
        const found = select(source, selector);
        if (found.length > 0) {
            return found;
        }
    }
    return [];
}
