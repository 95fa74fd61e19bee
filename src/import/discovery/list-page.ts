import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { filter } from 'domutils';

import { parentFolderOf } from '../links/folders';
import { isSamePage, sourceKeyOf } from '../links/source-key';
import { isSameSite } from '../page/addresses';
import { textOf } from '../page/dom';
import { isNavigationText } from '../page/links/link-words';
import type { RuledPage } from '../sites/read-with-rules';
import { differingNumber } from './address-numbers';
import { type Entry, toEntry } from './entry';
import { runningAs } from './list-direction';

const FOLD_LABEL =
    /^\W{0,40}?(?:…|⋯|\.\.\.|[\d,]+ (?:more|hidden)\b.{0,30}|(?:show|load) (?:[\d,]+ )?(?:more|all|hidden)\b.{0,30})\W{0,40}$/i;
// More than this, and the ellipses are part of each row.
const MOST_FOLDS = 5;

export type ListedEntry = Entry & { isLocked?: boolean; foldUrl?: string };

function isFoldMarker(node: AnyNode): boolean {
    return isTag(node)
        ? 'data-fetchurl' in node.attribs
        : isText(node) && node.data.length < 200 && FOLD_LABEL.test(node.data.trim());
}

function enclosingLink(node: AnyNode | null): Element | null {
    while (node && !(isTag(node) && (node.name === 'a' || 'data-fetchurl' in node.attribs))) {
        node = node.parent;
    }
    return node;
}

/** Marks the entries that follow a fold: an ellipsis, or a "40 hidden" control, between two rows of the list. */
function markFolds({ page }: RuledPage, entries: ListedEntry[]): void {
    const nodes = filter((node) => isFoldMarker(node) || (isTag(node) && node.name === 'a'), page.document);
    if (!nodes.some(isFoldMarker)) {
        return;
    }
    const places = new Map(entries.map(({ sourceKey }, index) => [sourceKey, index]));
    const targetOf = (link: Element | null) => page.resolve(link?.attribs['data-fetchurl'] ?? link?.attribs.href);
    const folds: { index: number; url?: string }[] = [];
    let lastPlace = NaN;
    let fold: { url?: string } | undefined;
    for (const node of nodes) {
        const url = targetOf(enclosingLink(node));
        const place = url ? places.get(sourceKeyOf(url)) : undefined;
        if (place === undefined) {
            if (isFoldMarker(node)) {
                fold = { url: fold?.url ?? url };
            }
            continue;
        }
        if (fold && Math.abs(place - lastPlace) === 1) {
            folds.push({ ...fold, index: Math.max(place, lastPlace) });
        }
        fold = undefined;
        lastPlace = place;
    }
    for (const { index, url } of folds.length <= MOST_FOLDS ? folds : []) {
        Object.assign(entries[index]!, { followsGap: 'fold', foldUrl: url });
    }
}

/** The chapters that one page lists, in reading order. */
export function entriesOf(opened: RuledPage): ListedEntry[] {
    const entries = opened.reading.chapters.map(({ title, url, locked }) => ({
        ...toEntry(title, url),
        isLocked: locked,
    }));
    markFolds(opened, entries);
    return entries;
}

/** A last page may hold too few links to pass for a list. They are then the ones that are new, and filed like the rest. */
export function entriesOfLaterPage(opened: RuledPage, first: RuledPage): ListedEntry[] {
    const { listedNewestFirst } = first.reading;
    if (opened.reading.chapters.length > 0) {
        return entriesOf(runningAs(opened, listedNewestFirst));
    }
    const linksOn = ({ page }: RuledPage) =>
        page.all('a[href]').flatMap((link) => {
            const url = page.resolve(link.attribs.href);
            return url ? [toEntry(textOf(link), url)] : [];
        });
    const old = new Set([...linksOn(first), toEntry('', first.url)].map(({ sourceKey }) => sourceKey));
    const folder = parentFolderOf(first.reading.chapters[0]!.url);
    const shown = linksOn(opened).filter(({ title, url, sourceKey }) => {
        const isPager = title === '' || isNavigationText(title) || differingNumber(url, opened.url) !== null;
        return (
            !old.has(sourceKey) &&
            !isPager &&
            isSameSite(url, opened.url) &&
            parentFolderOf(url) === folder &&
            !isSamePage(url, opened.url)
        );
    });
    return listedNewestFirst ? shown.reverse() : shown;
}
