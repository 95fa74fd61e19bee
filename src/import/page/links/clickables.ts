import type { Element } from 'domhandler';

import { textOf } from '../dom';
import { controlsOf, type Layout, type PageLink } from '../layout/layout';

export type Clickable = Omit<PageLink, 'box'>;

/** The address that a button's script goes to. */
export function clickTarget({ attribs }: Element): string | undefined {
    const scripted = /location(?:\.href)?\s*=\s*["']([^"']+)["']\s*(?:;|$)/.exec(attribs.onclick ?? '')?.[1];
    return scripted ?? attribs['data-href'] ?? attribs['data-url'];
}

/** Links, and buttons that act as links. */
export function clickables(layout: Layout): Clickable[] {
    const buttons = [...controlsOf(layout, 'button'), ...controlsOf(layout, 'input')].flatMap((element) => {
        const href = clickTarget(element);
        return href ? [{ element, href, text: element.attribs.value ?? textOf(element), line: -1 }] : [];
    });
    return [...layout.links, ...buttons];
}
