import { isBeneath, parentFolderOf } from '../links/folders';
import { isSamePage } from '../links/source-key';
import type { RuledPage } from '../sites/read-with-rules';
import { identifyChapter } from '../sites/site-rules';
import { holdsText, linksOf, mayBeBlurb } from './chapter-page';
import { type Entry, findEntry, toEntry } from './entry';
import { entryOfPage } from './open-chain';
import type { ChapterList } from './read-list-pages';

/** A chapter that the list has under another address still links to the entries on both sides of its own. */
function placeByNeighbours(start: RuledPage, { entries, isComplete }: ChapterList): number {
    const { previous, next } = linksOf(start);
    const before = previous ? findEntry(entries, toEntry('', previous)) : -1;
    const after = next ? findEntry(entries, toEntry('', next)) : entries.length;
    const areBothKnown = (!previous || before >= 0) && (next ? after >= 0 : isComplete && previous !== null);
    return areBothKnown && after - before === 2 ? before + 1 : -1;
}

/** The page that the link led to, if that is a chapter: a landing page's blurb reads like one too. */
export function findLinked(start: RuledPage, list: ChapterList): { chapter: Entry; index: number } | null {
    const here = entryOfPage(start);
    const named = findEntry(list.entries, here, list.isComplete && holdsText(start));
    const between = holdsText(start) ? placeByNeighbours(start, list) : -1;
    const index = named < 0 ? between : named;
    if (index >= 0) {
        const entry = list.entries[index]!;
        const text = index === between || (holdsText(start) && isSamePage(entry.url, here.url)) ? here.text : undefined;
        return { chapter: { ...entry, text }, index };
    }
    const isOnUnreadPage = !list.isComplete && parentFolderOf(start.url) === parentFolderOf(list.entries[0]!.url);
    const looksLikeChapter = !mayBeBlurb(start) || isOnUnreadPage || identifyChapter(start.page.url) !== null;
    const isAbove = isBeneath(list.entries[0]!.url, start.url) || start.rule?.storyUrl?.(start.page) === start.url;
    return holdsText(start) && looksLikeChapter && !isAbove && !list.isWhole ? { chapter: here, index } : null;
}
