import { editPlan, getPlan } from '@/storage/import-plan-storage';

import { isSiteFailure } from '../discovery/refusal';
import { refreshList } from '../updates/refresh-list';
import { downloadPending } from './download-pending';
import { type Job, saveProgress } from './job';
import { releaseHeldChapters } from './walk-backwards';
import { walkStory } from './walk-story';

/** Does all that the story's plan has left. A step that the site fails stays in the plan, and the others go on. */
export async function advanceStory(job: Job, sourceUrl: string | null): Promise<void> {
    const { db, storyId } = job;
    const plan = await getPlan(db, storyId);
    if (plan.isCancelled) {
        return;
    }
    const failures: unknown[] = [];
    const goOn = (error: unknown) => {
        if (!isSiteFailure(error, job.visit.errand.signal)) {
            throw error;
        }
        failures.push(error);
    };

    if (plan.step === 'list' && !sourceUrl) {
        await saveProgress(job, async (tx) => {
            await releaseHeldChapters(tx, storyId);
            await editPlan(tx, storyId, { step: 'done' });
        });
    }
    if (plan.step === 'list' && sourceUrl) {
        await refreshList(job, sourceUrl, plan.chapterLimit).catch(goOn);
    }
    await downloadPending(job);
    if (['tail', 'chain'].includes((await getPlan(db, storyId)).step)) {
        await walkStory(job).catch(goOn);
        await downloadPending(job);
    }
    if (failures.length > 0) {
        throw failures[0];
    }
}
