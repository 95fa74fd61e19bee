import type { ChapterSummary } from '@/models/chapter';
import type { Transaction } from '@/storage/database';
import {
    type ChapterText,
    findTitleWithText,
    getChapterSummary,
    nextPendingChapters,
    saveChapterFailure,
    saveChapterText,
} from '@/storage/queue-storage';

import { showsTitle } from '../discovery/page-names';
import type { ReadChapter } from '../discovery/read-chapter';
import { hasKind, isSiteFailure } from '../discovery/refusal';
import { isLoopback } from '../links/hosts';
import { comparable } from '../text/tidy-text';
import { type Job, saveProgress } from './job';
import { readListedChapter } from './read-listed-chapter';

const LOOPBACK_LANES = 4;
const LOOPBACK_BATCH = 64;
/** After this many in a row the site is down or refusing, and the rest stay queued. */
const MOST_REFUSALS = 8;

/** Text that the player or sync brought first stays. */
export async function saveFirstText(tx: Transaction, chapterId: string, text: ChapterText): Promise<void> {
    const chapter = await getChapterSummary(tx, chapterId);
    if (chapter && chapter.fetchState !== 'ready') {
        await saveChapterText(tx, chapterId, text);
    }
}

/** Some sites answer a missing address with another chapter's page. A text is saved twice only as its page titles it. */
async function saveUnlessRepeat(tx: Transaction, chapter: ChapterSummary, read: ReadChapter): Promise<void> {
    const twinTitle = await findTitleWithText(tx, chapter, read.text.text);
    const title = comparable(read.title);
    const isRepeat =
        twinTitle !== null &&
        (title !== comparable(chapter.title) || title === comparable(twinTitle) || !showsTitle(read.firstPage, title));
    return isRepeat
        ? saveChapterFailure(tx, chapter.id, 'The site shows another chapter at this address.')
        : saveFirstText(tx, chapter.id, read.text);
}

/** Downloads the story's queued chapters, from the one being listened to. A chapter that fails keeps its place. */
export async function downloadPending(job: Job): Promise<void> {
    const { db, storyId, visit } = job;
    const stops: unknown[] = [];
    let refusals = 0;

    async function download(chapter: ChapterSummary): Promise<void> {
        try {
            const read = await readListedChapter(db, chapter, visit);
            refusals = 0;
            await saveProgress(job, (tx) => saveUnlessRepeat(tx, chapter, read));
        } catch (error) {
            if (!isSiteFailure(error, visit.errand.signal)) {
                throw error;
            }
            await saveProgress(job, (tx) => saveChapterFailure(tx, chapter.id, error.message));
            if (hasKind(error, 'unreachable', 'challenge') && ++refusals >= MOST_REFUSALS) {
                throw error;
            }
        }
    }

    async function runLane(batch: ChapterSummary[]): Promise<void> {
        for (let chapter = batch.shift(); chapter && stops.length === 0; chapter = batch.shift()) {
            await download(chapter).catch((error: unknown) => stops.push(error));
        }
    }

    // One at a time, so that the order follows the listener. Only a loopback site is fast enough to need more.
    let batch = await nextPendingChapters(db, storyId, 1);
    const isLocal = !!batch[0]?.url && isLoopback(new URL(batch[0].url).hostname);
    while (batch.length > 0) {
        await Promise.all(Array.from({ length: isLocal ? LOOPBACK_LANES : 1 }, () => runLane(batch)));
        if (stops.length > 0) {
            throw stops[0];
        }
        batch = await nextPendingChapters(db, storyId, isLocal ? LOOPBACK_BATCH : 1);
    }
}
