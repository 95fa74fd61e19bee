import type { ChapterSummary } from '@/models/chapter';
import type { Transaction } from '@/storage/database';
import { countHeldChapters, holdChapter, listHeldChapters, takeHeldChapters } from '@/storage/held-chapter-storage';
import { editPlan, getPlan } from '@/storage/import-plan-storage';
import { chapterIdOf, countChapters, getChapterSummary, insertChapters } from '@/storage/queue-storage';

import { entryOf, followLink, linksAt } from '../discovery/follow-link';
import { hasKind, isSiteFailure } from '../discovery/refusal';
import type { ChapterLinks } from '../discovery/site-reader';
import { checkChapterCount } from '../page/limits';
import { saveProgress } from './job';
import type { Walk } from './walk-forwards';

const SMALLEST_BATCH = 5;

/** Moves held chapters into the story as far as the limit allows: before the unplaced chapter, else at the end. */
export async function releaseHeldChapters(tx: Transaction, storyId: string, limit = Infinity): Promise<number> {
    const { unplacedKey } = await getPlan(tx, storyId);
    const unplaced = unplacedKey ? await getChapterSummary(tx, chapterIdOf(storyId, unplacedKey)) : null;
    const { total } = await countChapters(tx, storyId);
    const index = unplaced?.index ?? total;
    const chapters = await takeHeldChapters(tx, storyId, limit === Infinity ? null : Math.max(0, limit - total));
    const added = await insertChapters(tx, storyId, index, chapters);
    const leftOut = await countHeldChapters(tx, storyId);
    const earliestKey = leftOut === 0 && unplaced ? chapters[0]?.sourceKey : undefined;
    await editPlan(tx, storyId, { leftOut, isLeftOutFinal: !unplaced, unplacedKey: earliestKey });
    return added;
}

/**
 * Follows previous links from the unplaced chapter. What it finds is held apart, because each chapter would move all
 * the later ones, and because the cap counts from chapter 1.
 */
export async function walkBackwards(unplaced: ChapterSummary, walk: Walk): Promise<void> {
    const { job, known, limit } = walk;
    const { db, storyId, visit } = job;
    const release = () => saveProgress(job, (tx) => releaseHeldChapters(tx, storyId, limit));
    const held = await listHeldChapters(db, storyId, null);
    held.forEach(known.add);
    let count = (await countChapters(db, storyId)).total + held.length;
    let heldCount = held.length;
    try {
        let links: ChapterLinks | null = await linksAt((held[0] ?? unplaced).url!, visit);
        while (links) {
            const step = await followLink(links, 'previous', known.find, visit);
            const found = step?.chapter ? [...step.locked, entryOf(step.chapter)] : [];
            checkChapterCount((count += found.length));
            for (const entry of found) {
                await saveProgress(job, (tx) => holdChapter(tx, storyId, entry));
                known.add(entry);
            }
            heldCount += found.length;
            if (limit === Infinity && heldCount >= Math.max(SMALLEST_BATCH, count / 4)) {
                await release();
                heldCount = 0;
            }
            links = step?.chapter ?? null;
        }
    } catch (error) {
        if (!hasKind(error, 'not-found', 'paywall', 'login')) {
            if (limit === Infinity && isSiteFailure(error, visit.errand.signal)) {
                await release();
            }
            throw error;
        }
    }
    await release();
}
