import type { Element } from 'domhandler';

import type { Paragraph } from '../../text/paragraph';

/** What an element's tag, names or style say of it. It is only a claim: a wrapper may be called "has-sidebar". */
export type Zone = 'furniture' | 'comments' | 'note' | 'hidden' | 'footnotes' | 'system' | 'dropped';

/** A block element. It holds the lines from `firstLine` up to `endLine`, and the links likewise. */
export type Box = {
    element: Element | null;
    parent: Box | null;
    children: Box[];
    zone: Zone | null;
    firstLine: number;
    endLine: number;
    firstLink: number;
    endLink: number;
};

/** A run of text that a browser would show as one paragraph, in the innermost box around it. */
export type Line = Paragraph & { box: Box };

/** `line` is the index of the line that the link is on, or of the next line for a link with no text. */
export type PageLink = { element: Element; href: string; text: string; box: Box; line: number };

/** A page as a reader sees it, from one walk of its tree. Everything else is judged from this. */
export type Layout = {
    root: Box;
    /** In document order, so a box comes before those inside it. */
    boxes: Box[];
    lines: Line[];
    links: PageLink[];
    /** Elements that show no story text but say something of the page, by tag: meta, link, script, select and so on. */
    controls: Map<string, Element[]>;
};

export function isInside(inner: Box | null, outer: Box): boolean {
    let box = inner;
    while (box && box !== outer) {
        box = box.parent;
    }
    return box !== null;
}

export function controlsOf({ controls }: Layout, tag: string): Element[] {
    return controls.get(tag) ?? [];
}

/** Sums a number over any range of items in constant time. */
export function rangeSums(values: number[]): (first: number, end: number) => number {
    const before = new Float64Array(values.length + 1);
    for (let index = 0; index < values.length; index++) {
        before[index + 1] = before[index]! + values[index]!;
    }
    return (first, end) => before[end]! - before[first]!;
}

/** A value for each box that is worked out once, from its parent's. */
export function inherited<Value>(atRoot: Value, derive: (box: Box, outer: Value) => Value): (box: Box) => Value {
    const known = new Map<Box, Value>();
    return function valueOf(box: Box): Value {
        // Most boxes are single paragraphs, which are not worth remembering.
        if (box.children.length === 0 && box.parent) {
            return derive(box, valueOf(box.parent));
        }
        let value = known.get(box);
        if (value === undefined) {
            value = box.parent ? derive(box, valueOf(box.parent)) : atRoot;
            known.set(box, value);
        }
        return value;
    };
}
