import type { ChapterSummary } from '@/models/chapter';
import type { Transaction } from '@/storage/database';
import {
    type ChapterText,
    getChapterSummary,
    nextPendingChapters,
    saveChapterFailure,
    saveChapterText,
} from '@/storage/queue-storage';

import { readChapter } from '../discovery/read-chapter';
import { hasKind, isSiteFailure } from '../discovery/refusal';
import { ImportError } from '../import-error';
import { isLoopback } from '../links/hosts';
import { type Job, saveProgress } from './job';

const LOOPBACK_LANES = 4;
/** After this many in a row the site is down or refusing, and the rest stay queued. */
const MOST_REFUSALS = 8;

/** Text that the player or sync brought first stays. */
export async function saveFirstText(tx: Transaction, chapterId: string, text: ChapterText): Promise<void> {
    const chapter = await getChapterSummary(tx, chapterId);
    if (chapter && chapter.fetchState !== 'ready') {
        await saveChapterText(tx, chapterId, text);
    }
}

export function addressOf({ url }: ChapterSummary): string {
    if (!url) {
        throw new ImportError('not-found', 'This chapter has no page to download it from.');
    }
    return url;
}

/** Downloads the story's queued chapters, from the one being listened to. A chapter that fails keeps its place. */
export async function downloadPending(job: Job): Promise<void> {
    const { db, storyId, visit } = job;
    const [first] = await nextPendingChapters(db, storyId, 1);
    const laneCount = first?.url && isLoopback(new URL(first.url).hostname) ? LOOPBACK_LANES : 1;
    const taken = new Set<string>();
    const stops: unknown[] = [];
    let refusals = 0;

    async function download(chapter: ChapterSummary): Promise<void> {
        try {
            const { text } = await readChapter(addressOf(chapter), visit);
            refusals = 0;
            await saveProgress(job, (tx) => saveFirstText(tx, chapter.id, text));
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

    async function runLane(): Promise<void> {
        while (stops.length === 0) {
            const chapter = (await nextPendingChapters(db, storyId, laneCount * 2)).find(({ id }) => !taken.has(id));
            if (!chapter) {
                return;
            }
            taken.add(chapter.id);
            await download(chapter);
        }
    }

    await Promise.all(Array.from({ length: laneCount }, () => runLane().catch((error: unknown) => stops.push(error))));
    if (stops.length > 0) {
        throw stops[0];
    }
}
