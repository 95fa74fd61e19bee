import { resumeChapterId } from '@/storage/chapter-storage';
import type { Transaction } from '@/storage/database';
import { removeChaptersOf } from '@/storage/delete-story';
import { holdChapter } from '@/storage/held-chapter-storage';
import { editPlan, FINISHED_PLAN } from '@/storage/import-plan-storage';
import { addChapters, chapterIdOf } from '@/storage/queue-storage';
import { putRow } from '@/storage/rows';
import { getStory } from '@/storage/story-storage';

import type { Opening } from '../discovery/opening';
import type { SiteReader } from '../discovery/site-reader';
import type { Engine } from '../engine';
import type { ImportCap, ImportPreview } from '../importer';
import { findAuthorAt } from '../queue/find-author';

type Source = { storyId: string; opening: Opening; reader?: SiteReader; allowAdult: boolean };

/** Until chapter 1 is found, the linked chapter is all there is to listen to and to walk from. */
function isLinkedLeftOut({ linked, chapters }: Opening, limit: number): boolean {
    return linked !== null && linked.leastIndex >= limit && chapters.length > 0;
}

function capOf(opening: Opening, limit: number): ImportCap | null {
    const linkedChapterLeftOut = isLinkedLeftOut(opening, limit);
    const count = Math.max(opening.count, linkedChapterLeftOut ? opening.linked!.leastIndex + 1 : 0);
    return count > limit
        ? { leftOut: count - limit, isLeftOutFinal: opening.isCountFinal, linkedChapterLeftOut }
        : null;
}

async function saveStory(tx: Transaction, { storyId, opening, allowAdult }: Source, limit: number): Promise<string> {
    const { title, author, language, sourceUrl, linked, nextStep } = opening;
    const cap = capOf(opening, limit);
    const kept = linked && !isLinkedLeftOut(opening, limit) ? linked : null;
    const unplaced = kept?.index === null ? [kept.chapter] : [];
    const chapters = [...opening.chapters.slice(0, limit - unplaced.length), ...unplaced];
    const current = kept?.isAsked ? kept.chapter : (chapters.slice(0, 3).find(({ text }) => text) ?? chapters[0]!);
    const currentChapterId = chapterIdOf(storyId, current.sourceKey);

    const tombstone = await tx.first<{ updatedAt: number }>('SELECT updatedAt FROM stories WHERE id = ?', [storyId]);
    const now = tx.now();
    await removeChaptersOf(tx, storyId);
    await putRow(tx, 'stories', {
        ...{ id: storyId, title, author, language, sourceUrl, currentChapterId },
        ...{
            sourceType: sourceUrl ? 'url' : 'paste',
            autoImport: sourceUrl !== null,
            lastCheckedAt: sourceUrl ? now : null,
        },
        ...{ voiceId: null, shelfIds: [], speakerDetection: false, premiumVoice: false, listenedAt: null },
        ...{ newChapterCount: 0, failedCheckCount: 0, deleted: false, createdAt: now },
        updatedAt: Math.max(now, (tombstone?.updatedAt ?? 0) + 1),
    });
    await addChapters(
        tx,
        storyId,
        chapters.map((chapter, index) => ({ ...chapter, index })),
    );
    // A paste cannot be fetched again, so what the cap leaves of it is kept.
    for (const chapter of sourceUrl ? [] : opening.chapters.slice(limit).reverse()) {
        await holdChapter(tx, storyId, chapter);
    }
    await editPlan(tx, storyId, {
        ...FINISHED_PLAN,
        step: opening.chapters.length > limit && nextStep !== 'list' ? 'done' : nextStep,
        chapterLimit: limit === Infinity ? null : limit,
        leftOut: cap?.leftOut ?? 0,
        isLeftOutFinal: opening.isCountFinal,
        linkedKey: linked?.isAsked ? linked.chapter.sourceKey : null,
        unplacedKey: unplaced[0]?.sourceKey ?? null,
        allowAdult,
    });
    return currentChapterId;
}

export function previewNewStory({ db, jobs, status, chapterLimit }: Engine, source: Source): ImportPreview {
    const { storyId, opening, reader } = source;
    const { title, author, authorUrl, language, excerpt, linked } = opening;
    return {
        title,
        author,
        language,
        excerpt,
        chapterCount: opening.count,
        isCountFinal: opening.isCountFinal,
        linkedChapter: linked?.isAsked ? { title: linked.chapter.title, index: linked.index } : null,
        isStartPlaced: linked?.index !== null,
        isInLibrary: false,
        // Read when asked for, since Pro can be bought from the preview.
        get cap() {
            return capOf(opening, chapterLimit() ?? Infinity);
        },
        async confirm() {
            // A job may be left from before the story was deleted.
            await jobs.stop(storyId);
            const chapterId = await db.write(['stories', 'chapters', 'imports'], async (tx) => {
                const saved = (await getStory(tx, storyId)) && (await resumeChapterId(tx, storyId));
                return saved || saveStory(tx, source, chapterLimit() ?? Infinity);
            });
            jobs.start(storyId, reader, authorUrl ? (job) => findAuthorAt(job, authorUrl, title) : undefined);
            await status.report(storyId, { phase: 'working' });
            return { storyId, chapterId };
        },
    };
}
