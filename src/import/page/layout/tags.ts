import type { ChildNode, Element } from 'domhandler';

import { endsSentence } from '../../text/sentence-ends';
import { isText, textOf } from '../dom';
import type { Line } from './layout';

export const LONGEST_INLINE = 400;
const LONGEST_HEADING = 200;
const SHORTEST_TYPED_TEXT = 1000;

export type TagKind = 'block' | 'heading' | 'italic' | 'bold' | 'control' | 'unseen';

export const TAGS = new Map<string, TagKind>();
for (const [kind, names] of Object.entries({
    block: 'p div li ul ol dl dt dd table tbody thead tfoot tr td th caption blockquote pre center section article aside main header footer nav form fieldset legend figure figcaption details summary address dialog hgroup body html',
    heading: 'h1 h2 h3 h4 h5 h6',
    italic: 'i em cite',
    bold: 'b strong',
    control: 'meta link base title script select button input iframe',
    unseen: 'style svg template noscript textarea audio video object canvas map rt rp',
})) {
    names.split(' ').forEach((name) => TAGS.set(name, kind as TagKind));
}

/** An inline element that holds whole passages is judged as a box, since it may turn out to be the story. */
export function holdsPassages(element: Element): boolean {
    return (
        element.children.some((child) => TAGS.get((child as Element).name) === 'block') ||
        textOf(element).length > LONGEST_INLINE
    );
}

/** A heading that was never closed, or was chosen for its large type, holds prose. A short first line stays a heading. */
export function demoteOverlongHeading(lines: Line[]): void {
    if (lines.reduce((length, { text }) => length + text.length, 0) <= LONGEST_HEADING) {
        return;
    }
    lines.forEach((line, index) => {
        if (line.role === 'heading' && (index > 0 || line.text.length > LONGEST_HEADING)) {
            line.role = null;
        }
    });
}

/** A long run of text whose only structure is its line ends. A stylesheet in another file must be keeping them. */
export function holdsTypedText({ name, children }: Element): boolean {
    let length = 0;
    for (let child: ChildNode | null | undefined = children[0]; child; child = child.next) {
        if (isText(child)) {
            length += child.data.length;
        } else if ((child as Element).name === 'br' || TAGS.get((child as Element).name) === 'block') {
            return false;
        }
    }
    if (length < SHORTEST_TYPED_TEXT) {
        return false;
    }
    const text = children.map((child) => (isText(child) ? child.data : '')).join('');
    const lines = text.split('\n').map((line) => line.trim());
    const filled = lines.filter(Boolean);
    const hasBlankLines = name !== 'p' && lines.length - filled.length > 4;
    return filled.length > 3 && (hasBlankLines || filled.filter(endsSentence).length > filled.length * 0.6);
}
