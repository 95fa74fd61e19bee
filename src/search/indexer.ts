import type { Database } from '@/storage/database';
import { chaptersToIndex, saveChapterWords } from '@/storage/search-storage';
import type { Clock } from '@/utils/clock';

import { fold } from './fold';
import { wordsOf } from './words';

const CHAPTERS_PER_PIECE = 6;
/** Lets a burst of downloads gather, so that they are indexed in one write. */
const SETTLE_MS = 2000;
/** It rests this many times as long as it works. */
const REST_RATIO = 3;

/** Indexes the next few chapters, and says whether there were any. */
export async function indexPiece(db: Database, count = CHAPTERS_PER_PIECE): Promise<boolean> {
    const chapters = await chaptersToIndex(db, count);
    if (chapters.length === 0) {
        return false;
    }
    await saveChapterWords(
        db,
        chapters.map(({ indexId, title, text }) => ({ indexId, words: wordsOf(fold(`${title}\n${text}`)) })),
    );
    return true;
}

/** Runs a piece of work when playback can spare the processor. */
export type WhenSpare = (work: () => Promise<boolean>) => Promise<boolean | undefined>;

/** Indexes what is waiting, now and after each change of chapters. */
export function keepIndexed(db: Database, clock: Clock, whenSpare: WhenSpare): void {
    let isRunning = false;
    let hasChanged = false;

    async function indexAndRest(): Promise<boolean> {
        let workMs = 0;
        const hadWork = await whenSpare(async () => {
            const startedAt = clock.now();
            const result = await indexPiece(db);
            workMs = clock.now() - startedAt;
            return result;
        });
        await clock.sleep(Math.min(SETTLE_MS, workMs * REST_RATIO));
        return hadWork === true;
    }

    async function catchUp(): Promise<void> {
        hasChanged = true;
        if (isRunning) {
            return;
        }
        isRunning = true;
        while (hasChanged) {
            await clock.sleep(SETTLE_MS);
            hasChanged = false;
            // After a failure, such as a full disk, search still reads these chapters, and the next change tries again.
            while (await indexAndRest().catch(() => false)) {}
        }
        isRunning = false;
    }

    db.subscribe(['chapters'], () => void catchUp());
    void catchUp();
}
