import type { Clock } from '@/utils/clock';

import { update, type PlayerStore } from './player-store';
import { usualPace } from './usual-pace';

const GUESS_SECONDS = 20;
const MEMORY_SECONDS = 300;
// The time left would jitter if every small change were shown.
const LEAST_CHANGE = 0.04;

/** Learns how fast this story is being read, for the time left and for skips beyond the rendered sound. */
export function measurePace(store: PlayerStore, clock: Clock): void {
    let total = { characters: 0, seconds: 0 };
    let guessedStoryId: string | null = null;
    /** The start of the sentence that is being timed. */
    let mark: { offset: number; at: number } | null = null;

    function note(characters: number, seconds: number, shown: number): void {
        const kept = Math.exp(-seconds / MEMORY_SECONDS);
        total = { characters: total.characters * kept + characters, seconds: total.seconds * kept + seconds };
        const pace = total.characters / total.seconds;
        if (Math.abs(pace / shown - 1) > LEAST_CHANGE) {
            update(store, { charactersPerSecond: pace });
        }
    }

    store.subscribe(({ story, chapter, sentence, status, speed, charactersPerSecond }, before) => {
        if (!story) {
            guessedStoryId = null;
        } else if (story.id !== guessedStoryId && chapter?.text) {
            const guess = usualPace(chapter.text);
            guessedStoryId = story.id;
            total = { characters: guess * GUESS_SECONDS, seconds: GUESS_SECONDS };
            update(store, { charactersPerSecond: guess });
        }
        // Every move and every stall passes through `waiting`.
        if (status !== 'playing' || !sentence || chapter !== before.chapter || speed !== before.speed) {
            mark = null;
        } else if (sentence !== before.sentence) {
            const last = mark;
            mark = { offset: sentence.start, at: clock.now() };
            if (last) {
                note(mark.offset - last.offset, ((mark.at - last.at) / 1000) * speed, charactersPerSecond);
            }
        }
    });
}
