import type { Chapter } from '@/models/chapter';
import type { Story } from '@/models/story';
import { getChapter, neighbourChapters, resumeChapterId } from '@/storage/chapter-storage';
import { getStory } from '@/storage/story-storage';
import { errorMessage } from '@/utils/error-message';

import { downloadChapter } from './chapter-download';
import { hasText, isAtEnd, savedPlace, within } from './chapter-state';
import type { OpenRequest, PlayerState } from './player';
import type { PlayerSetup } from './player-setup';
import { isListening, type PlayerStore } from './player-store';
import type { Place } from './playhead';
import { finishSkip } from './skip';
import type { Transport } from './transport';

export type Navigation = ReturnType<typeof createNavigation>;

function isLoaded({ storyId, chapterId }: OpenRequest, { story, chapter }: PlayerState): boolean {
    return story?.id === storyId && [undefined, chapter?.id].includes(chapterId);
}

export function asksToMove(request: OpenRequest, loaded: PlayerState): boolean {
    return !isLoaded(request, loaded) || request.offset !== undefined;
}

/** Moves between stories and chapters. Its async functions read the database, and must be run one at a time. */
export function createNavigation(setup: PlayerSetup, store: PlayerStore, transport: Transport) {
    const { database } = setup;
    const { voicing, progress, playhead } = transport;
    const downloading = new Set<string>();

    async function neighbours(chapter: Chapter) {
        const [[previous], [next]] = await Promise.all([
            neighbourChapters(database, chapter.id, 'previous'),
            neighbourChapters(database, chapter.id, 'next'),
        ]);
        return { hasPrevious: previous !== undefined, hasNext: next !== undefined };
    }

    async function neighbour(chapter: Chapter, direction: 'next' | 'previous'): Promise<Chapter | null> {
        const [summary] = await neighbourChapters(database, chapter.id, direction);
        return summary ? getChapter(database, summary.id) : null;
    }

    /** The text itself arrives by way of the database. */
    function download(chapterId: string): void {
        const isShown = () => store.getState().chapter?.id === chapterId;
        downloading.add(chapterId);
        downloadChapter(setup, chapterId, () => isShown() && isListening(store.getState()))
            .catch((error: unknown) => isShown() && transport.fail(errorMessage(error)))
            .finally(() => downloading.delete(chapterId));
    }

    /** Gets whatever the loaded chapter still needs, and applies a change of dictionary or voice. It never rejects. */
    async function prepare(): Promise<void> {
        const { story, chapter, error } = store.getState();
        if (!story || !chapter) {
            return;
        }
        if (!hasText(chapter) && !downloading.has(chapter.id) && error === null) {
            download(chapter.id);
        }
        try {
            if (voicing.cast(story)) {
                playhead.revise();
            }
            if (await voicing.load(story)) {
                playhead.revise();
            }
            playhead.refresh();
            transport.step();
        } catch (failure) {
            transport.fail(errorMessage(failure));
        }
    }

    async function enter(story: Story, place: Place, isStillWanted = () => true): Promise<void> {
        const around = await neighbours(place.chapter);
        if (!isStillWanted()) {
            return;
        }
        void progress.save();
        if (voicing.cast(story)) {
            playhead.discard();
        }
        transport.moveTo(place, { ...around, story, error: null });
        void prepare();
    }

    async function chapterToOpen({ storyId, chapterId, offset }: OpenRequest): Promise<Chapter | null> {
        const id = chapterId ?? (await resumeChapterId(database, storyId));
        const chapter = id ? await getChapter(database, id) : null;
        const isBehind = chapter && !chapterId && offset === undefined && isAtEnd(chapter, chapter.positionChar);
        return (isBehind && (await neighbour(chapter, 'next'))) || chapter;
    }

    /** Where the request names no other place than the loaded one, nothing moves. */
    async function open(request: OpenRequest, beforeMoving: () => void): Promise<void> {
        const loaded = store.getState();
        if (!asksToMove(request, loaded)) {
            return;
        }
        await progress.save();
        const story = await getStory(database, request.storyId);
        const chapter = isLoaded(request, loaded) ? loaded.chapter : await chapterToOpen(request);
        if (!story || chapter?.storyId !== story.id) {
            throw new Error(
                story ? 'That chapter is no longer in the story.' : 'That story is no longer in the library.',
            );
        }
        const offset = request.offset === undefined ? savedPlace(chapter) : within(chapter, request.offset);
        beforeMoving();
        await enter(story, { chapter, offset, announces: offset === 0 });
        if (request.play) {
            // The voice may take seconds to start, and a restart meanwhile should come back to this chapter.
            progress.enter(chapter, offset);
        }
    }

    async function turnChapter(direction: 'next' | 'previous'): Promise<void> {
        await progress.save();
        const { story, chapter: from } = store.getState();
        const chapter = from && (await neighbour(from, direction));
        if (story && chapter) {
            const place = { chapter, offset: savedPlace(chapter), announces: true };
            await enter(story, place);
            keep(place);
        }
    }

    /** Moves to the start of the next chapter, once this one is finished. It resolves with false if there is none. */
    async function runOn(): Promise<boolean> {
        const { story, chapter: from } = store.getState();
        const chapter = from && (await neighbour(from, 'next'));
        if (story && chapter) {
            const isStillAtEnd = () => store.getState().chapter === from && isAtEnd(from, store.getState().position);
            await enter(story, { chapter, offset: 0, announces: true }, isStillAtEnd);
        }
        return Boolean(chapter);
    }

    /** A place that the listener chose is theirs even before it is heard. */
    function keep({ chapter }: Place): void {
        const { position } = store.getState();
        progress.note(chapter, position);
        if (!isListening(store.getState())) {
            progress.enter(chapter, position);
            void progress.save();
        }
    }

    function seek(place: Place): void {
        transport.moveTo(place);
        keep(place);
    }

    async function skip(seconds: number): Promise<void> {
        const { story, chapter, position, charactersPerSecond } = store.getState();
        const lines = voicing.lines();
        if (!story || !chapter || !lines || !hasText(chapter)) {
            return;
        }
        const landing = playhead.findSkip(seconds) ?? { chapter, offset: position, secondsLeft: seconds };
        const place = await finishSkip(database, landing, { charactersPerSecond, scriptOf: lines.scriptOf });
        if (place.chapter.id === store.getState().chapter?.id) {
            seek(place);
            return;
        }
        if (seconds > 0) {
            progress.note(chapter, chapter.text.length);
        }
        await enter(story, place);
        keep(place);
    }

    return { neighbours, prepare, enter, open, turnChapter, runOn, seek, skip };
}
