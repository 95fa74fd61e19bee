import type { ChapterSummary } from '@/models/chapter';

import type { Entry } from '../discovery/entry';
import { sourceKeyOf, withoutHost } from '../links/source-key';
import { comparable } from '../text/tidy-text';

/** For each entry of a list, the saved chapter that it is. */
export type Matches = (ChapterSummary | undefined)[];

/** Pairs the entries and chapters that are still unmatched and that share a label, where no others have it. */
function pairBy(
    matches: Matches,
    entries: Entry[],
    chapters: ChapterSummary[],
    labelOf: (item: Entry | ChapterSummary) => string,
): void {
    const matched = new Set(matches);
    const free = new Map<string, ChapterSummary | undefined>();
    for (const chapter of chapters.filter((chapter) => !matched.has(chapter))) {
        const label = labelOf(chapter);
        free.set(label, label === '' || free.has(label) ? undefined : chapter);
    }
    for (const [index, entry] of free.size > 0 ? entries.entries() : []) {
        if (!matches[index]) {
            matches[index] = free.get(labelOf(entry));
            free.delete(labelOf(entry));
        }
    }
}

/**
 * Matches by address, which is keyed afresh so that a newer version of the app agrees with an older one's records.
 * A chapter with no text has nothing to lose, so its title is enough to follow it to a new address.
 */
export function matchByAddress(entries: Entry[], chapters: ChapterSummary[]): Matches {
    const byKey = new Map<string, ChapterSummary>();
    for (const chapter of chapters) {
        const key = chapter.url && sourceKeyOf(chapter.url);
        if (key && (byKey.get(key)?.deleted ?? true)) {
            byKey.set(key, chapter);
        }
    }
    const matches: Matches = entries.map(({ sourceKey }) => byKey.get(sourceKey));
    pairBy(matches, entries, chapters, ({ url }) => (url ? withoutHost(sourceKeyOf(url)) : ''));
    const textless = chapters.filter(({ fetchState, deleted }) => fetchState !== 'ready' && !deleted);
    pairBy(matches, entries, textless, ({ title }) => comparable(title));
    return matches;
}
