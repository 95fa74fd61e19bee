import type { Element } from 'domhandler';
import { findOne } from 'domutils';

import { isText, parentOf, textOf } from '../dom';

const DEEPEST_ROW = 4;

function ancestorsOf(link: Element | undefined): Element[] {
    const ancestors: Element[] = [];
    for (let at = link && parentOf(link); at && ancestors.length < DEEPEST_ROW * 2; at = parentOf(at)) {
        ancestors.push(at);
    }
    return ancestors;
}

/** For each link of a list, the widest element around it that it does not share with its neighbours. */
export function rowsOf(links: Element[]): Element[] {
    return links.map((link, at) => {
        const shared = new Set([...ancestorsOf(links[at - 1]), ...ancestorsOf(links[at + 1])]);
        const own = ancestorsOf(link).filter((ancestor, depth) => depth < DEEPEST_ROW && !shared.has(ancestor));
        return own.at(-1) ?? link;
    });
}

/** The part of a row that may hold its date. A row that is only a link has it in the text that follows. */
export function dateTextOf(row: Element): string {
    const stated = findOne(({ attribs }) => attribs.datetime !== undefined, row.children)?.attribs.datetime;
    return stated ?? `${textOf(row)} ${row.next && isText(row.next) ? row.next.data : ''}`;
}

/** The title in a row whose link says only "Read". */
export function titleInRow(row: Element, label: string): string {
    const named = findOne((element) => textOf(element) !== '' && !textOf(element).includes(label), row.children);
    return named ? textOf(named) : textOf(row).replace(label, '').trim();
}
