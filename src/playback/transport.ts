import { errorMessage } from '@/utils/error-message';

import { createAsides, type Aside } from './asides';
import { createCarrier } from './carrier';
import { createNextChapters } from './next-chapters';
import type { PlayerState } from './player';
import type { PlayerSetup } from './player-setup';
import { NOTHING_LOADED, isListening, update, type PlayerStore } from './player-store';
import { createPlayhead, type Place } from './playhead';
import { createProgressKeeper } from './progress-keeper';
import { createStoryVoicing } from './story-voicing';

type Hooks = {
    /** The chapter is finished and no next one is at hand. It is called on each step until something is done. */
    onRunOut(): void;
    onChapterEntered(): void;
};

const UNREADABLE_TEXT =
    'The text from here on is garbled, or not in the story’s language. Tap a sentence after it, or correct the language in Story Settings.';

export type Transport = ReturnType<typeof createTransport>;

/** Decides what is sounding: the story, an aside, or nothing. Every audio event comes through `step`. */
export function createTransport(setup: PlayerSetup, store: PlayerStore, hooks: Hooks) {
    const readingSetup = { ...setup, speed: () => store.getState().speed, onEvent: step };
    const voicing = createStoryVoicing(setup);
    const progress = createProgressKeeper(setup);
    const nextChapters = createNextChapters(setup);
    const carrier = createCarrier({ ...setup, onRunning: step, onFailure: fail });
    const asides = createAsides(readingSetup);
    const playhead = createPlayhead({
        ...readingSetup,
        ...{ store, voicing, progress, nextChapters },
        onChapterEntered: hooks.onChapterEntered,
        onChapterFinished,
    });
    let isStepping = false;

    function stepStory(): void {
        const phase = playhead.step();
        if (!isListening(store.getState())) {
            return;
        }
        if (phase === 'failed') {
            fail(voicing.casting().failure());
        } else if (phase === 'unreadable') {
            fail(UNREADABLE_TEXT);
        } else if (phase === 'over') {
            hooks.onRunOut();
        }
    }

    function step(): void {
        setup.clock.wake();
        if (isStepping || !carrier.isRunning()) {
            return;
        }
        isStepping = true;
        try {
            if (asides.isSpeaking()) {
                asides.step();
            } else if (isListening(store.getState())) {
                stepStory();
            }
        } catch (error) {
            fail(errorMessage(error));
        } finally {
            isStepping = false;
        }
    }

    function onChapterFinished(): void {
        if (store.getState().sleepTimer?.kind === 'chapter') {
            stop({ status: 'paused', sleepTimer: null });
            return;
        }
        void progress.rest();
    }

    function stop(change: Partial<PlayerState>): void {
        const { chapter, position } = store.getState();
        const wasListening = isListening(store.getState());
        asides.cancel();
        playhead.hold();
        if (wasListening && chapter) {
            // Sync may have brought another current chapter meanwhile, and this listening is the later.
            progress.enter(chapter, position);
        }
        carrier.stop(wasListening ? progress.rest() : undefined);
        update(store, chapter ? change : { ...change, status: 'idle' });
    }

    function pause(): void {
        stop(isListening(store.getState()) ? { status: 'paused' } : {});
    }

    function fail(reason: string): void {
        playhead.discard();
        voicing.forgetFailures();
        stop({ status: 'paused', error: reason });
    }

    function play(): void {
        asides.cancel();
        if (!isListening(store.getState())) {
            update(store, { status: 'waiting', error: null });
        }
        carrier.start();
        step();
    }

    function moveTo(place: Place, alongWith?: Partial<PlayerState>): void {
        const status = isListening(store.getState()) ? 'waiting' : 'paused';
        asides.cancel();
        playhead.moveTo(place, { status, ...alongWith });
        step();
    }

    /** Holds the story meanwhile. Resolves with whether the aside was left to finish. */
    async function say(aside: Aside): Promise<boolean> {
        playhead.hold();
        carrier.start();
        try {
            return await asides.say(aside);
        } finally {
            if (!asides.isSpeaking() && !isListening(store.getState())) {
                (store.getState().story ? carrier.stop : carrier.release)();
            }
        }
    }

    function close(): void {
        asides.cancel();
        playhead.discard();
        carrier.release(progress.rest());
        update(store, NOTHING_LOADED);
    }

    return { voicing, progress, nextChapters, playhead, carrier, step, play, pause, stop, fail, moveTo, say, close };
}
