import type { Chapter } from '@/models/chapter';
import type { Story } from '@/models/story';
import type { Narrator } from '@/narration/script';
import type { ProcessorBudget } from '@/playback/processor-budget';
import { createStoryLines, type StoryLines } from '@/playback/reading/story-lines';
import { getChapter } from '@/storage/chapter-storage';
import type { Database } from '@/storage/database';

import type { RenderedVoice, SpeechChunk } from '../voice';
import type { CachePlan } from './cache-plan';
import { chapterRecipe } from './clip-key';
import type { ClipStore } from './clip-store';
import { createRecordingVoice } from './recording-voice';

export type RenderSetup = {
    db: Database;
    clips: ClipStore;
    live: RenderedVoice;
    budget: ProcessorBudget;
    loadNarrator(): Promise<Narrator>;
    /** What the player wraps the cached voice in for this story, so that both ask for the same clips. */
    castFor(story: Story, voice: RenderedVoice): RenderedVoice;
};

/** Makes sure that every sentence of the plan is stored. Progress is counted in chapters, with a fraction. */
export async function renderPlan(
    { db, clips, live, budget, loadNarrator, castFor }: RenderSetup,
    plan: CachePlan,
    signal: AbortSignal,
    onProgress: (chaptersDone: number) => Promise<void>,
): Promise<void> {
    const { story, voiceId, expression, dictionary, keptChapterIds } = plan;

    /** Yields at least once for each line, so that no step is long. */
    async function* steps(chapter: Chapter, lines: StoryLines, place: number): AsyncGenerator<SpeechChunk | null> {
        const chapterId = chapter.id;
        const keys = new Set<string>();
        const voice = castFor(story, createRecordingVoice({ clips, live, chapterId, keptChapterIds }, keys));
        for (let line = lines.textAt(chapter, 0); line; line = lines.after(line)) {
            yield* voice.render({ chapterId, sentence: line.said, voiceId, expression, isUrgent: false }, signal);
            await onProgress(place + (line.said.end - 1) / chapter.text.length);
            yield null;
        }
        await clips.keepOnly(chapterId, keys);
        await onProgress(place + 1);
    }

    const chapters: Chapter[] = [];
    // All are opened first, so that a later chapter's outdated clips leave room for the nearest one.
    for (const id of plan.chapterIds) {
        const chapter = await getChapter(db, id);
        if (chapter && !signal.aborted) {
            await clips.openChapter(id, voiceId, chapterRecipe(plan, chapter.text));
            chapters.push(chapter);
        }
    }
    const lines = createStoryLines({ narrator: await loadNarrator(), language: story.language, dictionary });
    for (const [place, chapter] of chapters.entries()) {
        const paced = budget.pace('spare', signal, steps(chapter, lines, place))[Symbol.asyncIterator]();
        while (!(await paced.next()).done) {}
    }
}
