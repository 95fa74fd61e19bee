import { listChapters } from '@/storage/chapter-storage';
import { countHeldChapters } from '@/storage/held-chapter-storage';
import { editPlan, getPlan } from '@/storage/import-plan-storage';
import { listKnownChapters } from '@/storage/queue-storage';
import { errorMessage } from '@/utils/error-message';

import { createKnownAddresses } from '../discovery/known-addresses';
import { hasKind, orNull } from '../discovery/refusal';
import { type Job, saveProgress } from './job';
import { walkBackwards } from './walk-backwards';
import { type Walk, walkForwards } from './walk-forwards';

/** Fetched before the earlier chapters are, so that the listener does not run out meanwhile. */
const CHAPTERS_AHEAD = 3;

/** Finds the chapters before the unplaced one. Returns false where the cap leaves some of them out. */
async function placeChapter(unplacedKey: string, walk: Walk): Promise<boolean> {
    const { db, storyId, visit } = walk.job;
    const chapters = await listChapters(db, storyId);
    const at = chapters.findIndex(({ sourceKey }) => sourceKey === unplacedKey);
    if (at < 0) {
        return true;
    }
    const ahead = CHAPTERS_AHEAD - (chapters.length - 1 - at);
    if (walk.limit === Infinity && ahead > 0) {
        await orNull(walkForwards(chapters, walk, ahead), visit.errand.signal);
    }
    const canWalkUpTo = at > 0 && (await countHeldChapters(db, storyId)) === 0;
    const reached = canWalkUpTo ? await walkForwards(chapters.slice(0, at), walk) : null;
    if (reached === null && !walk.hasList) {
        await walkBackwards(chapters[at]!, walk);
    }
    return (await getPlan(db, storyId)).leftOut === 0;
}

/** Finds the chapters that no list names, by the links between them. */
export async function walkStory(job: Job): Promise<void> {
    const { db, storyId } = job;
    const plan = await getPlan(db, storyId);
    const known = createKnownAddresses(await listKnownChapters(db, storyId));
    const walk = { job, known, limit: plan.chapterLimit ?? Infinity, hasList: plan.step === 'tail' };
    let problem: string | undefined;
    try {
        if (!plan.unplacedKey || (await placeChapter(plan.unplacedKey, walk))) {
            await saveProgress(job, (tx) => editPlan(tx, storyId, { unplacedKey: null }));
            await walkForwards(await listChapters(db, storyId), walk);
        }
    } catch (error) {
        // These end the story for now, and asking again at each launch would not help.
        if (!hasKind(error, 'paywall', 'login', 'too-large')) {
            throw error;
        }
        problem = errorMessage(error);
    }
    await saveProgress(job, (tx) => editPlan(tx, storyId, { step: 'done', problem }));
}
