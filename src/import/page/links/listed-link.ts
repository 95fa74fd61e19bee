import type { Element } from 'domhandler';

import { isPlainElement, namesOf, parentOf, textOf } from '../dom';
import type { ListedChapter } from '../page-reading';

const LOCK_NAME = /(?:^|[\s_-])(?:lock|locked|padlock|premium|vip|paid|coin)(?![a-z]|-open)/i;
const SIDE_NAME = /date|time|views?\b|count|update|release|muted|badge/i;
const TRAILING_DATE = / (?:\d+ (?:second|minute|hour|day|week|month|year)s? ago|\(?\d{4}[-/]\d\d[-/]\d\d\)?)$/i;

function showsLock(element: Element, depth: number): boolean {
    const { attribs, children } = element;
    if (LOCK_NAME.test(namesOf(element)) || /^(?:1|true)$/.test(attribs['data-locked'] ?? '')) {
        return true;
    }
    return depth > 0 && children.some((child) => isPlainElement(child) && showsLock(child, depth - 1));
}

/** A link that is a whole card also holds a date and counts. Its title is in the parts that have words. */
function cardTitle(link: Element, text: string): string {
    const parts = link.children.filter(isPlainElement);
    const isAside = (part: Element) =>
        part.name === 'time' || SIDE_NAME.test(namesOf(part)) || /^[\d,.]+[km]?$/i.test(textOf(part));
    const aside = parts.length > 1 ? parts.slice(1).filter(isAside).map(textOf).join(' ') : '';
    return aside && text.endsWith(aside) ? text.slice(0, -aside.length).trim() : text;
}

export function listedChapter(link: Element, text: string, url: string): ListedChapter {
    const title = cardTitle(link, text).replace(TRAILING_DATE, '') || link.attribs.title || '';
    const row = parentOf(link);
    const isOwnRow =
        row !== null &&
        row.children.length < 12 &&
        row.children.filter((child) => (child as Element).name === 'a').length === 1;
    return showsLock(isOwnRow ? row : link, 3) || text.includes('🔒') ? { title, url, locked: true } : { title, url };
}
