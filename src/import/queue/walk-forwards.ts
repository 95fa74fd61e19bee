import type { ChapterSummary } from '@/models/chapter';
import { getChapter } from '@/storage/chapter-storage';
import { editPlan, getPlan } from '@/storage/import-plan-storage';
import { chapterIdOf, getChapterSummary, insertChapters } from '@/storage/queue-storage';
import { hashText } from '@/utils/hash';

import { carriesOn, entryOf, followLink, linksAt } from '../discovery/follow-link';
import type { KnownAddresses } from '../discovery/known-addresses';
import { hasKind, isSiteFailure } from '../discovery/refusal';
import type { ChapterLinks } from '../discovery/site-reader';
import { isSamePage, sourceKeyOf } from '../links/source-key';
import { checkChapterCount } from '../page/limits';
import { type Job, saveProgress, StoryDeleted } from './job';

const MOST_REMOVED_AT_END = 5;

export type Walk = { job: Job; known: KnownAddresses; limit: number; hasList: boolean };

/** The author may have removed the last chapters, and linked an earlier one to what replaces them. */
async function lastLinks(chapters: ChapterSummary[], { job, hasList }: Walk): Promise<ChapterLinks | null> {
    for (const { url } of chapters.slice(-MOST_REMOVED_AT_END).reverse()) {
        try {
            if (url) {
                return await linksAt(url, job.visit);
            }
        } catch (error) {
            if (hasList && isSiteFailure(error, job.visit.errand.signal)) {
                return null;
            }
            if (!hasKind(error, 'not-found', 'no-text', 'paywall')) {
                throw error;
            }
        }
    }
    return null;
}

async function stopAtCap(job: Job): Promise<'capped'> {
    await saveProgress(job, async (tx) => {
        const leftOut = Math.max(1, (await getPlan(tx, job.storyId)).leftOut);
        await editPlan(tx, job.storyId, { leftOut, isLeftOutFinal: false });
    });
    return 'capped';
}

/**
 * Follows next links from the last of `chapters`, and saves what it finds after it.
 * Returns the key of the saved chapter that it ran into, `capped` where the limit stopped it, or null at the end.
 */
export async function walkForwards(chapters: ChapterSummary[], walk: Walk, most = Infinity): Promise<string | null> {
    const { job, known, limit, hasList } = walk;
    let links = await lastLinks(chapters, walk);
    let anchorId = chapters.at(-1)!.id;
    let count = chapters.length;
    const lastText = (await getChapter(job.db, anchorId))?.text ?? '';
    const passed = new Set([hashText(links?.title ?? '', lastText)]);
    while (links?.next && count - chapters.length < most) {
        if (count >= limit && !known.find(links.next)) {
            return stopAtCap(job);
        }
        const step = await followLink(links, 'next', known.find, job.visit);
        const chapter = step?.chapter;
        // Past the end, some sites serve their last chapter under any number, or loop back under a new address.
        const digest = chapter ? hashText(chapter.title, chapter.text.text) : '';
        const isRepeat = passed.has(digest);
        // Until the earlier chapters are known, a link that loops back to one of them would not be noticed.
        const mayLoop = most < Infinity && chapter && !(chapter.previous && isSamePage(chapter.previous, links.url));
        if (!step || (chapter && (isRepeat || mayLoop || (hasList && !carriesOn(links, chapter))))) {
            return null;
        }
        if (!chapter) {
            return step.knownKey;
        }
        const found = [...step.locked, entryOf(chapter)];
        checkChapterCount(count + found.length);
        await saveProgress(job, async (tx) => {
            const anchor = await getChapterSummary(tx, anchorId);
            if (!anchor) {
                throw new StoryDeleted();
            }
            return insertChapters(tx, job.storyId, anchor.index + 1, found.slice(0, Math.max(0, limit - count)));
        });
        if (count + found.length > limit) {
            return stopAtCap(job);
        }
        found.forEach(known.add);
        if (chapter.pageKeys.includes(sourceKeyOf(links.next))) {
            // The link may have been redirected.
            known.add({ url: links.next, sourceKey: found.at(-1)!.sourceKey });
        }
        anchorId = chapterIdOf(job.storyId, found.at(-1)!.sourceKey);
        count += found.length;
        passed.add(digest);
        links = chapter;
    }
    return null;
}
