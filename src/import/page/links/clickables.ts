import type { Element } from 'domhandler';

import { isPlainElement, parentOf, textOf } from '../dom';
import { controlsOf, type Layout, type PageLink } from '../layout/layout';

export type Clickable = Omit<PageLink, 'box'>;

const SETS_LOCATION = /location(?:\.href)?\s*=\s*["']([^"']+)["']\s*(?:;|$)/;
const PASSES_ADDRESS = /^[\w.]+\(\s*["']((?:https?:|\.{0,2})\/[^"'\s]+|[^"'\s]+\.(?:html?|php))["']\s*\)/;

/** The address that a button's script goes to. */
export function clickTarget({ attribs }: Element): string | undefined {
    const script = attribs.onclick ?? '';
    const scripted = (SETS_LOCATION.exec(script) ?? PASSES_ADDRESS.exec(script))?.[1];
    return scripted ?? attribs['data-href'] ?? attribs['data-url'] ?? attribs['hx-get'];
}

/** A form that holds only its button is a link. */
function formTarget(button: Element): string | undefined {
    const form = parentOf(button);
    const isLink = form?.name === 'form' && !/post/i.test(form.attribs.method ?? '');
    return isLink && form.children.filter(isPlainElement).length === 1 ? form.attribs.action : undefined;
}

/** Links, and buttons that act as links. */
export function clickables(layout: Layout): Clickable[] {
    const buttons = [...controlsOf(layout, 'button'), ...controlsOf(layout, 'input')].flatMap((element) => {
        const href = clickTarget(element) ?? formTarget(element);
        return href ? [{ element, href, text: element.attribs.value ?? textOf(element), line: -1 }] : [];
    });
    return [...layout.links, ...buttons];
}
