import type { Chapter } from '@/models/chapter';
import { savePosition } from '@/storage/progress-storage';
import { setCurrentChapter } from '@/storage/story-storage';
import { errorMessage } from '@/utils/error-message';

import type { PlayerSetup } from './player-setup';

/** Writes the listener's place. A chapter that was only looked at keeps the place that it had. */
export type ProgressKeeper = {
    /** The listener has heard up to here, or chose to move here. */
    note(chapter: Chapter, position: number): void;
    /** Makes this the story's current chapter. */
    enter(chapter: Chapter, position: number): void;
    saveIfDue(): void;
    save(): Promise<void>;
    /** Saves, and lets sync know. */
    rest(): Promise<void>;
    /** Nothing is unsaved or being written, so a different place in the database came from elsewhere. */
    isSettled(): boolean;
    /** Whether this is the place that the player itself saved last. */
    wrote(chapter: Chapter, position: number): boolean;
};

const SAVE_EVERY_MS = 10_000;

export function createProgressKeeper({ database, clock, notify, onRestingPoint }: PlayerSetup): ProgressKeeper {
    const unsaved = new Map<string, number>();
    let lastSaved = new Map<string, number>();
    let savedAt = clock.now();
    let writing: Promise<unknown> = Promise.resolve();
    let writeCount = 0;
    let isFailing = false;

    function write(work: Promise<void>, onFailure?: () => void): void {
        writeCount++;
        const outcome = work.then(
            () => void (isFailing = false),
            (error: unknown) => {
                onFailure?.();
                if (!isFailing) {
                    notify(`Your place could not be saved: ${errorMessage(error)}`);
                }
                isFailing = true;
            },
        );
        // The database writes in order, so the last write stands for them all.
        writing = outcome.finally(() => writeCount--);
    }

    async function save(): Promise<void> {
        savedAt = clock.now();
        for (const [chapterId, position] of unsaved) {
            const keepForLater = () => unsaved.set(chapterId, unsaved.get(chapterId) ?? position);
            write(savePosition(database, chapterId, position), keepForLater);
        }
        lastSaved = unsaved.size > 0 ? new Map(unsaved) : lastSaved;
        unsaved.clear();
        await writing;
    }

    return {
        note: (chapter, position) => void unsaved.set(chapter.id, position),
        enter(chapter, position) {
            // A chapter that is begun again must not still look finished, or the next launch would pass over it.
            if (position === 0) {
                unsaved.set(chapter.id, 0);
            }
            write(setCurrentChapter(database, chapter.storyId, chapter.id));
        },
        saveIfDue: () => void (clock.now() - savedAt >= SAVE_EVERY_MS && save()),
        save,
        // Sync keeps its own failures, and tries again by itself.
        rest: () =>
            save()
                .then(onRestingPoint)
                .catch(() => undefined),
        isSettled: () => unsaved.size === 0 && writeCount === 0,
        wrote: (chapter, position) => lastSaved.get(chapter.id) === position,
    };
}
