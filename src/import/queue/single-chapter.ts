import type { ChapterSummary } from '@/models/chapter';
import { getChapter } from '@/storage/chapter-storage';
import { getPlan } from '@/storage/import-plan-storage';
import { getChapterSummary, saveChapterFailure, saveChapterText } from '@/storage/queue-storage';

import { readChapter } from '../discovery/read-chapter';
import { isSiteFailure } from '../discovery/refusal';
import { createSiteReader } from '../discovery/site-reader';
import type { Engine } from '../engine';
import { ImportError } from '../import-error';
import { isPositional } from '../sites/site-rules';
import { fingerprintOf, isRevisionOf, isStubOf } from '../updates/fingerprint';
import { saveFirstText } from './download-pending';
import { StoryDeleted, visitFor, writeToStory } from './job';
import { addressOf, readListedChapter } from './read-listed-chapter';

async function freshReader({ db, network }: Engine, chapter: ChapterSummary) {
    return createSiteReader(network, chapter.url, (await getPlan(db, chapter.storyId)).allowAdult);
}

/** Fetches a chapter that has no text yet, ahead of the queue and without any timer. */
export async function fetchForPlayer(
    engine: Engine,
    chapter: ChapterSummary,
    waiter: 'player' | 'listener' = 'player',
): Promise<void> {
    const { db, jobs, status } = engine;
    const { id, storyId } = chapter;
    // The running job may hold the page already, but for a failed chapter what it holds is the failure.
    const reader = (chapter.fetchState === 'pending' && jobs.readerOf(storyId)) || (await freshReader(engine, chapter));
    try {
        const { text } = await readListedChapter(db, chapter, visitFor(db, reader, { waiter }));
        await writeToStory(db, storyId, ['chapters'], (tx) => saveFirstText(tx, id, text));
    } catch (error) {
        // Where the site did not answer, the queue still has its more patient turn.
        if (isSiteFailure(error, undefined) && error.kind !== 'unreachable' && chapter.url) {
            await db.write(['chapters'], (tx) => saveChapterFailure(tx, id, error.message));
        }
        throw error;
    } finally {
        void status.report(storyId);
    }
}

/** Replaces a chapter's text with what its site has now, unless that is a stub or another chapter. */
export async function downloadAgain(engine: Engine, chapterId: string, hasChecked = false): Promise<void> {
    const { db, jobs } = engine;
    const chapter = await getChapter(db, chapterId);
    if (!chapter) {
        throw new StoryDeleted();
    }
    if (chapter.fetchState !== 'ready') {
        return fetchForPlayer(engine, chapter, 'listener');
    }
    const url = addressOf(chapter);
    const { text } = await readChapter(url, visitFor(db, await freshReader(engine, chapter), { waiter: 'listener' }));
    const [online, saved] = [fingerprintOf(text.text), fingerprintOf(chapter.text)];
    if (isStubOf(online, saved)) {
        throw new ImportError(
            'no-text',
            'The site now has only a few lines of this chapter, so the saved text was kept.',
        );
    }
    if (!isRevisionOf(online, saved) && isPositional(url) && !hasChecked) {
        // The chapters may have moved up or down, and a check finds where this one is now.
        await jobs.check(chapter.storyId, { isAsked: true });
        return downloadAgain(engine, chapterId, true);
    }
    await writeToStory(db, chapter.storyId, ['chapters', 'progress'], async (tx) => {
        if (text.text !== chapter.text && (await getChapterSummary(tx, chapterId))) {
            await saveChapterText(tx, chapterId, text);
            await tx.run('UPDATE chapters SET positionChar = MIN(positionChar, charCount) WHERE id = ?', [chapterId]);
        }
    });
}
