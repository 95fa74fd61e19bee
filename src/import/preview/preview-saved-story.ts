import type { StorySummary } from '@/models/story';
import { getChapter, listChapters, resumeChapterId } from '@/storage/chapter-storage';
import { editPlan, getPlan } from '@/storage/import-plan-storage';
import { findChapterBySource, type NewChapter, requeueFailedChapters } from '@/storage/queue-storage';
import { editStory, setCurrentChapter } from '@/storage/story-storage';

import { createKnownAddresses } from '../discovery/known-addresses';
import { excerptOf } from '../discovery/opening';
import { orNull } from '../discovery/refusal';
import type { SiteReader } from '../discovery/site-reader';
import type { Engine } from '../engine';
import type { ImportPreview } from '../importer';
import { sourceKeyOf } from '../links/source-key';
import { StoryDeleted, writeToStory } from '../queue/job';

/** `listUrl` is the chapter list that the link led to, if any. */
type Link = { chapter?: NewChapter; listUrl?: string; reader?: SiteReader; allowAdult?: boolean };

/** The preview of a story that is in the library already. Confirming opens it at the linked chapter. */
export async function previewSavedStory(
    { db, jobs, chapterLimit }: Engine,
    story: StorySummary,
    link: Link = {},
): Promise<ImportPreview> {
    const { id: storyId, title, author, language, chapterCount } = story;

    async function findLinked() {
        const chapters = await listChapters(db, storyId);
        const key = link.chapter?.url && createKnownAddresses(chapters).find(link.chapter.url);
        return { first: chapters[0], linked: chapters.find(({ sourceKey }) => sourceKey === key) };
    }

    const { first, linked } = await findLinked();
    const { step, leftOut, isLeftOutFinal } = await getPlan(db, storyId);
    const isLinkedMissing = link.chapter !== undefined && !linked;
    return {
        title,
        author,
        language,
        chapterCount,
        isCountFinal: step === 'done' || step === 'tail',
        excerpt: excerptOf((first && (await getChapter(db, first.id)))?.text ?? ''),
        linkedChapter: link.chapter ? { title: (linked ?? link.chapter).title, index: linked?.index ?? null } : null,
        isStartPlaced: true,
        isInLibrary: true,
        cap: leftOut > 0 ? { leftOut, isLeftOutFinal, linkedChapterLeftOut: isLinkedMissing } : null,
        async confirm() {
            if (link.allowAdult) {
                await writeToStory(db, storyId, ['chapters', 'imports'], async (tx) => {
                    await editPlan(tx, storyId, { allowAdult: true });
                    await requeueFailedChapters(tx, storyId);
                });
                jobs.start(storyId, link.reader);
            }
            const hadNoList = story.sourceUrl && (await findChapterBySource(db, sourceKeyOf(story.sourceUrl)));
            if (hadNoList && link.listUrl && link.listUrl !== story.sourceUrl) {
                await editStory(db, storyId, { sourceUrl: link.listUrl });
                await writeToStory(db, storyId, ['imports'], (tx) =>
                    editPlan(tx, storyId, { step: 'list', chapterLimit: chapterLimit() }),
                );
                jobs.start(storyId, link.reader);
            }
            if (isLinkedMissing && step === 'done' && (await getPlan(db, storyId)).leftOut === 0) {
                await orNull(jobs.check(storyId, { reader: link.reader, isAsked: true }));
            }
            const linkedId = (await findLinked()).linked?.id;
            if (linkedId) {
                await setCurrentChapter(db, storyId, linkedId);
            }
            const chapterId = await resumeChapterId(db, storyId);
            if (!chapterId) {
                throw new StoryDeleted();
            }
            return { storyId, chapterId };
        },
    };
}
