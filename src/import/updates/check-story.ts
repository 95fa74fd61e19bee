import { saveCheckFailure, saveCheckSuccess } from '@/storage/check-storage';
import { editPlan, getPlan } from '@/storage/import-plan-storage';
import { requeueFailedChapters } from '@/storage/queue-storage';

import { isSiteFailure } from '../discovery/refusal';
import { type Job, saveProgress } from '../queue/job';
import { walkStory } from '../queue/walk-story';
import { refreshList } from './refresh-list';

/** Adds every chapter that the site has and the story lacks, with no cap. Returns how many. */
export async function checkStory(idleJob: Job, sourceUrl: string): Promise<number> {
    const job = { ...idleJob, news: { count: 0 } };
    const { db, storyId } = job;
    try {
        const failure = await refreshList(job, sourceUrl, null);
        if ((await getPlan(db, storyId)).step !== 'done') {
            await walkStory(job);
        }
        if (failure && job.news.count === 0) {
            throw failure;
        }
    } catch (error) {
        // Being offline is no fault of the site's, so it earns no warning.
        if (isSiteFailure(error, job.visit.errand.signal)) {
            await saveProgress(job, (tx) => saveCheckFailure(tx, storyId));
        }
        throw error;
    }
    await saveProgress(job, async (tx) => {
        await saveCheckSuccess(tx, storyId);
        await requeueFailedChapters(tx, storyId);
        await editPlan(tx, storyId, { isCancelled: false });
    });
    return job.news.count;
}
