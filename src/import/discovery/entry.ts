import type { NewChapter } from '@/storage/queue-storage';

import { sourceKeyOf, withoutHost } from '../links/source-key';
import { findChapterLabel } from '../text/chapter-number';
import { comparable } from '../text/tidy-text';

/** A chapter as its site presents it. `followsGap` says that the list may skip chapters just before it. */
export type Entry = NewChapter & { url: string; followsGap?: 'fold' | 'numbering' | 'unread-pages' };

export function toEntry(title: string, url: string): Entry {
    return { title, url, sourceKey: sourceKeyOf(url) };
}

export function numberInTitle(title: string): number | null {
    const leading = /^#?(\d+(?:\.\d+)?)(?:$|\s*[-–—.:)])/.exec(title)?.[1];
    return findChapterLabel(title)?.number ?? (leading ? Number(leading) : null);
}

/** Where a page is in a list, or -1. A site may give one chapter two addresses, so a unique title also counts. */
export function findEntry(entries: Entry[], wanted: Entry, isListComplete = false): number {
    const path = withoutHost(wanted.sourceKey);
    const byAddress = entries.findIndex(({ sourceKey }) => withoutHost(sourceKey) === path);
    const title = comparable(wanted.title);
    if (byAddress >= 0 || !isListComplete || !title) {
        return byAddress;
    }
    const namesakes = entries.filter((entry) => comparable(entry.title) === title);
    return namesakes.length === 1 ? entries.indexOf(namesakes[0]!) : -1;
}
