import type { AnyNode, Element } from 'domhandler';
import { textContent } from 'domutils';

import { withoutTracking } from '../../links/find-link';
import { findChapterLabel } from '../../text/chapter-number';
import { tidyText } from '../../text/tidy-text';
import { isPlainElement, namesOf, parentOf, textOf } from '../dom';
import type { ListedChapter } from '../page-reading';
import { dateDirection } from './list-dates';
import { listedOnce } from './list-order';
import { dateTextOf, rowsOf, titleInRow } from './list-rows';

const LOCK_NAME = /(?:^|[\s_-])(?:lock|locked|padlock|premium|vip|paid|coin)(?![a-z]|-open)/i;
const SIDE_NAME = /date|time|views?\b|count|update|release|muted|badge/i;
const LOCK_BADGE = /^\W*(?:locked|premium|vip|(?:patrons?|members?|subscribers?)[ -]only|\d+ coins?)\W*$/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DETAIL = [
    '\\d+ (?:second|minute|hour|day|week|month|year)s? ago',
    '\\(?\\d{4}[-/]\\d\\d[-/]\\d\\d\\)?',
    `(?:${MONTH} \\d\\d?,|\\d\\d? ${MONTH}) \\d{4}`,
    '\\d[\\d,.]{2,8}k? (?:words|views)',
].join('|');
const TRAILING_DETAILS = new RegExp(`(?<![:–—-])(?: (?:${DETAIL})){1,3}$`, 'i');

function showsLock(element: Element, depth: number): boolean {
    const { attribs, children } = element;
    const picture = element.name === 'img' ? `${attribs.alt} ${/[^/]*$/.exec(attribs.src?.slice(-40) ?? '')![0]}` : '';
    if (LOCK_NAME.test(`${namesOf(element)} ${picture}`) || /^(?:1|true)$/.test(attribs['data-locked'] ?? '')) {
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

/** An editor may leave one link in pieces that stand side by side. */
function wholeLabel(link: Element, text: string): string {
    const isPiece = (node: AnyNode | null): node is Element =>
        node !== null && isPlainElement(node) && node.name === 'a' && node.attribs.href === link.attribs.href;
    const pieces = [link.prev, link, link.next].filter(isPiece);
    return pieces.length > 1 ? tidyText(textContent(pieces)).trim() : text;
}

/** A card may open with its place in the list, in a box of its own that no space follows. */
function withoutPlace(link: Element, text: string): string {
    const [first, second] = /^\d/.test(text) ? link.children.filter(isPlainElement) : [];
    const place = first && second ? textOf(first) : '';
    if (!/^\d+$/.test(place) || !text.startsWith(place)) {
        return text;
    }
    const rest = text.slice(place.length).trim();
    return findChapterLabel(rest) ? rest : `${place}. ${rest}`;
}

function listedChapter(link: Element, text: string, address: string): ListedChapter {
    // Parsing every address is slow, and few of them track.
    const url = /[?&](?:utm_|r=|ref)/.test(address) ? withoutTracking(address) : address;
    const title =
        cardTitle(link, withoutPlace(link, wholeLabel(link, text))).replace(TRAILING_DETAILS, '') ||
        link.attribs.title ||
        '';
    const row = parentOf(link);
    const isOwnRow =
        row !== null &&
        row.children.length < 12 &&
        row.children.filter((child) => (child as Element).name === 'a').length === 1;
    const hasBadge =
        isOwnRow && row.children.some((part) => part !== link && isPlainElement(part) && LOCK_BADGE.test(textOf(part)));
    return hasBadge || showsLock(isOwnRow ? row : link, 3) || text.includes('🔒')
        ? { title, url, locked: true }
        : { title, url };
}

/** A list in the order shown. `direction` is below zero where its dates say that it is newest first. It is slow. */
export type Listing = { listed: ListedChapter[]; direction?(): number };

export function listingOf(links: { element: Element; text: string; url: string }[]): Listing {
    const elements = new Map(links.map(({ element, text, url }) => [listedChapter(element, text, url), element]));
    const listed = listedOnce([...elements.keys()]);
    const rows = () => rowsOf(listed.map((chapter) => elements.get(chapter)!));
    const label = listed[0]?.title ?? '';
    const isButtons = listed.length > 2 && listed.every(({ title }) => title === label);
    return {
        listed: isButtons ? rows().map((row, at) => ({ ...listed[at]!, title: titleInRow(row, label) })) : listed,
        direction: () => dateDirection(rows().map(dateTextOf)),
    };
}
