import type { AnyNode, Element, Text } from 'domhandler';

import { tidyText } from '../text/tidy-text';

/** Shared by all tags that have none, so that the work of reading them can be skipped. */
export const NO_ATTRIBUTES: Element['attribs'] = {};

// Comparing `type` in place is several times faster than the library's guards on an engine with no JIT.
export function isText(node: AnyNode): node is Text {
    return (node.type as string) === 'text';
}

export function isPlainElement(node: AnyNode): node is Element {
    return (node.type as string) === 'tag';
}

export function parentOf({ parent }: AnyNode): Element | null {
    return parent && isPlainElement(parent) ? parent : null;
}

const LONGEST_NAMES = 400;

/** The element's class and id, where a page's author says what it is for. */
export function namesOf({ attribs }: Element): string {
    if (attribs === NO_ATTRIBUTES) {
        return '';
    }
    const names = attribs.id ? `${attribs.class ?? ''} ${attribs.id}` : (attribs.class ?? '');
    return names.length > LONGEST_NAMES ? names.slice(0, LONGEST_NAMES) : names;
}

const STANDS_APART = /^(?:br|p|div|li|td|h\d|time|small)$/;

function rawText(element: Element): string {
    let text = '';
    for (const child of element.children) {
        if (isText(child)) {
            text += child.data;
        } else if (isPlainElement(child) && child.name !== 'svg' && child.name !== 'rt') {
            text += STANDS_APART.test(child.name) ? ` ${rawText(child)} ` : rawText(child);
        }
    }
    return text;
}

export function textOf(element: Element): string {
    return tidyText(rawText(element)).trim();
}
