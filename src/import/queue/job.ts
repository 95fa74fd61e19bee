import type { Database, Topic, Transaction } from '@/storage/database';
import { addToNewChapterBadge } from '@/storage/check-storage';
import { findChapterBySource } from '@/storage/queue-storage';

import type { Visit } from '../discovery/chapter-page';
import type { SiteReader } from '../discovery/site-reader';
import { type Errand, throwIfStopped } from '../fetch/page-fetcher';

/** One run of background work on a story. It may be stopped at any moment: what is left to do is in the database. */
export type Job = {
    db: Database;
    storyId: string;
    visit: Visit;
    /** Set during a check for new chapters, which counts what it adds. */
    news: { count: number } | null;
    onProgress(): void;
};

export function visitFor(db: Database, reader: SiteReader, errand: Errand): Visit {
    return { reader, errand, isSaved: async (sourceKey) => (await findChapterBySource(db, sourceKey)) !== null };
}

export class StoryDeleted extends Error {
    constructor() {
        super('The story is no longer in the library.');
    }
}

/** A write that cannot bring back a story that was deleted meanwhile, here or by sync. */
export function writeToStory<Result>(
    db: Database,
    storyId: string,
    topics: Topic[],
    work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
    return db.write(topics, async (tx) => {
        if (!(await tx.first('SELECT 1 FROM stories WHERE id = ? AND deleted = 0', [storyId]))) {
            throw new StoryDeleted();
        }
        return work(tx);
    });
}

/** `work` returns the number of chapters that it added, if any. */
export async function saveProgress(job: Job, work: (tx: Transaction) => Promise<number | void>): Promise<void> {
    const topics: Topic[] = job.news ? ['chapters', 'imports', 'stories'] : ['chapters', 'imports'];
    const added = await writeToStory(job.db, job.storyId, topics, async (tx) => {
        throwIfStopped(job.visit.errand.signal);
        const count = (await work(tx)) ?? 0;
        if (job.news && count > 0) {
            await addToNewChapterBadge(tx, job.storyId, count);
        }
        return count;
    });
    if (job.news) {
        job.news.count += added;
    }
    job.onProgress();
}
