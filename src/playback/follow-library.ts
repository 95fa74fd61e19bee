import type { Chapter, ChapterSummary } from '@/models/chapter';
import type { Story } from '@/models/story';
import { getChapter, resumeChapterId } from '@/storage/chapter-storage';
import { getChapterSummary } from '@/storage/queue-storage';
import { speakerMapStamp } from '@/storage/speaker-storage';
import { getStory } from '@/storage/story-storage';

import { hasText, isAtEnd, isSameContent, savedPlace, within } from './chapter-state';
import type { Navigation } from './navigation';
import type { PlayerSetup } from './player-setup';
import { isListening, update, type PlayerStore } from './player-store';
import type { TaskQueue } from './task-queue';
import type { Transport } from './transport';

type Parts = { store: PlayerStore; transport: Transport; navigation: Navigation; inTurn: TaskQueue };

/** Keeps the player in step with the database. Returns the way to ask for a look without a write. */
export function followLibrary({ database }: PlayerSetup, { store, transport, navigation, inTurn }: Parts): () => void {
    /** The loaded chapter's row, as it was at the last look. */
    let seen: { chapter: Chapter; summary: ChapterSummary } | null = null;
    let seenSpeakers: { chapterId: string; stamp: number } | null = null;
    let isQueued = false;

    const isAtRest = () => !isListening(store.getState()) && transport.progress.isSettled();

    async function reopen(story: Story): Promise<void> {
        const id = await resumeChapterId(database, story.id);
        const chapter = id ? await getChapter(database, id) : null;
        transport.pause();
        if (!chapter) {
            transport.close();
            return;
        }
        await navigation.enter(story, { chapter, offset: savedPlace(chapter) });
    }

    async function reloadText(story: Story, old: Chapter): Promise<void> {
        const chapter = await getChapter(database, old.id);
        const { position, chapter: shown } = store.getState();
        const isNew = chapter && hasText(chapter) && (chapter.text !== old.text || !hasText(old));
        if (isNew && shown === old) {
            const offset = within(chapter, position);
            await navigation.enter(story, { chapter, offset, announces: !hasText(old) && offset === 0 });
        }
    }

    /** Only the loaded chapter's map counts, so that paid sound is not dropped for another chapter's. */
    async function haveSpeakersChanged(story: Story, chapterId: string): Promise<boolean> {
        const before = seenSpeakers;
        seenSpeakers = { chapterId, stamp: await speakerMapStamp(database, chapterId) };
        return story.speakerDetection && before?.chapterId === chapterId && before.stamp !== seenSpeakers.stamp;
    }

    async function look(): Promise<void> {
        isQueued = false;
        const { story: oldStory, chapter } = store.getState();
        if (!oldStory || !chapter) {
            return;
        }
        const wasAtRest = isAtRest();
        const [story, summary, around, isNextStale, isRecast] = await Promise.all([
            getStory(database, oldStory.id),
            getChapterSummary(database, chapter.id),
            navigation.neighbours(chapter),
            transport.nextChapters.recheck(chapter),
            haveSpeakersChanged(oldStory, chapter.id),
        ]);
        if (!story) {
            transport.close();
            return;
        }
        if (isNextStale || isRecast) {
            transport.playhead.revise();
        }
        if (store.getState().chapter !== chapter) {
            return;
        }
        const before = seen?.chapter === chapter ? seen.summary : chapter;
        update(store, { ...around, story: JSON.stringify(story) === JSON.stringify(oldStory) ? oldStory : story });

        // Listening on another device moves this one only while it is at rest.
        const mayFollow = wasAtRest && isAtRest();
        const hasMovedOn =
            story.currentChapterId !== oldStory.currentChapterId && story.currentChapterId !== chapter.id;
        if (!summary || (mayFollow && hasMovedOn)) {
            return reopen(story);
        }
        seen = { chapter, summary };
        if (!isSameContent(before, summary) || hasText(before) !== hasText(summary)) {
            return reloadText(story, chapter);
        }
        const offset = summary.positionChar;
        if (
            mayFollow &&
            offset !== before.positionChar &&
            !isAtEnd(summary, offset) &&
            !transport.progress.wrote(chapter, offset)
        ) {
            transport.moveTo({ chapter, offset });
        }
        void navigation.prepare();
    }

    function lookSoon(): void {
        // Also with nothing loaded: an open that is under way may have read the database before this write.
        if (!isQueued) {
            isQueued = true;
            void inTurn(look);
        }
    }

    database.subscribe(['stories', 'chapters', 'progress', 'dictionary', 'speakers'], lookSoon);
    return lookSoon;
}
