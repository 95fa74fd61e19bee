import { listChapters } from '@/storage/chapter-storage';
import { countHeldChapters } from '@/storage/held-chapter-storage';
import { editPlan, getPlan, type ImportPlan } from '@/storage/import-plan-storage';
import { listKnownChapters, numberUnnamedChapters } from '@/storage/queue-storage';
import { errorMessage } from '@/utils/error-message';

import { createKnownAddresses } from '../discovery/known-addresses';
import { hasKind, isSiteFailure, orNull } from '../discovery/refusal';
import { findChapterLabel } from '../text/chapter-number';
import { type Job, saveProgress } from './job';
import { walkBackwards } from './walk-backwards';
import { type Walk, walkForwards } from './walk-forwards';

/** Fetched before the earlier chapters are, so that the listener does not run out meanwhile. */
const CHAPTERS_AHEAD = 3;
const LONGEST_SKIP = 2;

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
    const failures: unknown[] = [];
    // What one link refuses may still be reached from the other side, and the later chapters do not depend on it.
    const goOn = (error: unknown) => {
        if (walk.limit !== Infinity || !isSiteFailure(error, visit.errand.signal)) {
            throw error;
        }
        failures.push(error);
        return null;
    };
    const canWalkUpTo = at > 0 && (await countHeldChapters(db, storyId)) === 0;
    const limit = walk.limit - (chapters.length - at);
    const reached = canWalkUpTo ? await walkForwards(chapters.slice(0, at), { ...walk, limit }).catch(goOn) : null;
    if (reached === null && !walk.hasList) {
        await walkBackwards(chapters[at]!, walk).catch(goOn);
    }
    if (failures.length > 0) {
        await walkForwards(await listChapters(db, storyId), walk);
        throw failures[0];
    }
    return (await getPlan(db, storyId)).leftOut === 0;
}

/** Links make up for a list that failed if they led anywhere, and may themselves stop short of chapter 1. */
async function problemAfter({ job, hasList }: Walk, plan: ImportPlan, countBefore: number): Promise<string | null> {
    const chapters = await listKnownChapters(job.db, job.storyId);
    if (hasList) {
        return chapters.length > countBefore ? null : plan.problem;
    }
    const numbers = chapters.map(({ title }) => findChapterLabel(title)?.number ?? NaN);
    // Authors skip a number now and then, so only a longer jump is taken for a broken link.
    const afterHole = chapters.find((_, at) =>
        at === 0 ? numbers[0]! >= 2 : numbers[at]! - numbers[at - 1]! > LONGEST_SKIP,
    );
    return afterHole && !job.news
        ? `No link leads to the chapters before “${afterHole.title}”. Import the story’s contents page to get them.`
        : null;
}

/** Finds the chapters that no list names, by the links between them. */
export async function walkStory(job: Job): Promise<void> {
    const { db, storyId } = job;
    const plan = await getPlan(db, storyId);
    const before = await listKnownChapters(db, storyId);
    const known = createKnownAddresses(before);
    const walk = { job, known, limit: plan.chapterLimit ?? Infinity, hasList: plan.step === 'tail' };
    let problem: string | null;
    try {
        if (!plan.unplacedKey || (await placeChapter(plan.unplacedKey, walk))) {
            await saveProgress(job, (tx) => editPlan(tx, storyId, { unplacedKey: null }));
            await walkForwards(await listChapters(db, storyId), walk);
        }
        problem = await problemAfter(walk, plan, before.length);
    } catch (error) {
        // These end the story for now, and asking again at each launch would not help.
        if (!hasKind(error, 'paywall', 'login', 'too-large')) {
            throw error;
        }
        problem = errorMessage(error);
    }
    await saveProgress(job, async (tx) => {
        await editPlan(tx, storyId, { step: 'done', problem });
        await (walk.hasList ? undefined : numberUnnamedChapters(tx, storyId));
    });
}
