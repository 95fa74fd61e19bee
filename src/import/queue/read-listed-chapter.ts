import type { ChapterSummary } from '@/models/chapter';
import type { Reader } from '@/storage/database';
import { getChapterAt } from '@/storage/queue-storage';

import type { Visit } from '../discovery/chapter-page';
import { numberInTitle } from '../discovery/entry';
import { linksAt } from '../discovery/follow-link';
import { type ReadChapter, readChapter } from '../discovery/read-chapter';
import { hasKind, orNull } from '../discovery/refusal';
import { ImportError } from '../import-error';
import { isSamePage, sourceKeyOf } from '../links/source-key';
import { isSameSite } from '../page/addresses';
import { comparable } from '../text/tidy-text';

export function addressOf({ url }: ChapterSummary): string {
    if (!url) {
        throw new ImportError('not-found', 'This chapter has no page to download it from.');
    }
    return url;
}

/** A hand-made list may hold a dead link to a chapter that the one before it still leads to. */
async function findMovedChapter(db: Reader, chapter: ChapterSummary, visit: Visit): Promise<ReadChapter | null> {
    const before = await getChapterAt(db, chapter.storyId, chapter.index - 1);
    if (!before?.url || !chapter.url || before.fetchState === 'failed') {
        return null;
    }
    const url = (await orNull(linksAt(before.url, visit), visit.errand.signal))?.next;
    if (
        !url ||
        !isSameSite(url, before.url) ||
        isSamePage(url, chapter.url) ||
        (await visit.isSaved?.(sourceKeyOf(url)))
    ) {
        return null;
    }
    const read = await orNull(readChapter(url, visit), visit.errand.signal);
    const nameOf = (title: string) => numberInTitle(title) ?? comparable(title);
    return read && nameOf(read.title) === nameOf(chapter.title) ? read : null;
}

export async function readListedChapter(db: Reader, chapter: ChapterSummary, visit: Visit): Promise<ReadChapter> {
    try {
        return await readChapter(addressOf(chapter), visit);
    } catch (error) {
        const moved = hasKind(error, 'not-found') && (await findMovedChapter(db, chapter, visit));
        if (!moved) {
            throw error;
        }
        return moved;
    }
}
