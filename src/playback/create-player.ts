import { SPEED_RANGE, snapToRange } from '@/models/settings';
import { errorMessage } from '@/utils/error-message';
import { isEnglish } from '@/utils/language';

import { asideFor } from './aside-for';
import { isAtEnd, within } from './chapter-state';
import type { AudioEvent } from './devices';
import { followLibrary } from './follow-library';
import { asksToMove, createNavigation } from './navigation';
import { measurePace } from './pace';
import type { OpenRequest, Player, PreviewRequest } from './player';
import type { PlayerSetup } from './player-setup';
import { createPlayerStore, isListening, update } from './player-store';
import { connectLockScreen } from './remote-control';
import { createSleepTimer } from './sleep-timer';
import { createTaskQueue } from './task-queue';
import { createTransport } from './transport';

const CLOSING_WORDS = 'That was the last chapter.';
const RUN_OUT_RETRY_MS = 1000;

export function createPlayer(setup: PlayerSetup): Player {
    const { clock, settings } = setup;
    const store = createPlayerStore(settings.getState().speed);
    const transport = createTransport(setup, store, { onRunOut, onChapterEntered: () => lookAtLibrary() });
    const navigation = createNavigation(setup, store, transport);
    const inTurn = createTaskQueue((error) => transport.fail(errorMessage(error)));
    const lookAtLibrary = followLibrary(setup, { store, transport, navigation, inTurn });
    const setSleepTimer = createSleepTimer(store, clock, pause);
    /** An open that is still reading the database. Play and Pause meanwhile decide how it ends. */
    let opening: { play: boolean } | null = null;
    let resumesAfterCall = false;
    let runOutRetryAt = 0;

    const say = (request: PreviewRequest) => transport.say(asideFor(request, setup, store, transport.voicing));

    function hasRunOut(): boolean {
        const state = store.getState();
        return isListening(state) && state.chapter !== null && isAtEnd(state.chapter, state.position);
    }

    async function endStory(language: string): Promise<void> {
        const closing = say({ text: CLOSING_WORDS, language: isEnglish(language) ? language : 'en' });
        if ((await closing.catch(() => true)) && hasRunOut()) {
            transport.stop({ status: 'ended' });
        }
    }

    function onRunOut(): void {
        if (clock.now() < runOutRetryAt) {
            return;
        }
        runOutRetryAt = Infinity;
        void inTurn(async () => {
            const { story } = store.getState();
            const isFinding = story && setup.isFindingChapters(story.id);
            if (story && hasRunOut() && !(await navigation.runOn()) && !isFinding && hasRunOut()) {
                void endStory(story.language);
            }
        }).then(() => (runOutRetryAt = clock.now() + RUN_OUT_RETRY_MS));
    }

    function play(): void {
        const { chapter, status, hasNext } = store.getState();
        resumesAfterCall = false;
        if (opening) {
            opening.play = true;
            transport.carrier.start();
            return;
        }
        if (!chapter) {
            return;
        }
        if (status === 'ended' && !hasNext) {
            transport.moveTo({ chapter, offset: 0, announces: true });
        }
        update(store, { error: null });
        void navigation.prepare();
        transport.play();
    }

    function pause(): void {
        resumesAfterCall = false;
        opening &&= Object.assign(opening, { play: false });
        transport.pause();
    }

    async function open(request: OpenRequest): Promise<void> {
        const mine = (opening = { play: request.play });
        if (asksToMove(request, store.getState())) {
            update(store, { isOpening: true });
        }
        if (request.play) {
            // Within the tap itself, because a browser allows sound only then.
            transport.carrier.start();
            update(store, store.getState().story ? {} : { status: 'waiting', error: null });
        }
        await inTurn(async () => {
            try {
                await navigation.open(request, () => mine.play || transport.pause());
            } finally {
                opening = opening === mine ? null : opening;
                update(store, opening ? {} : { isOpening: false });
            }
            if (mine.play && !opening) {
                play();
            }
        });
        await navigation.prepare();
    }

    function onAudioEvent(event: AudioEvent): void {
        if (event === 'tick') {
            transport.step();
            return;
        }
        const wasListening = resumesAfterCall || isListening(store.getState()) || opening?.play === true;
        if (event === 'interrupted' || event === 'unplugged') {
            pause();
            resumesAfterCall = event === 'interrupted' && wasListening;
        }
        if (event === 'interrupted') {
            // The system has already stopped the sound, and it starts again only after a stop of our own.
            transport.carrier.stop();
        } else if (event === 'mayResume' && resumesAfterCall) {
            play();
        } else {
            resumesAfterCall = false;
        }
    }

    const player: Player = {
        store,
        open,
        play,
        pause,
        toggle: () => (isListening(store.getState()) || opening?.play ? pause() : play()),
        nextChapter: () => void inTurn(() => navigation.turnChapter('next')),
        previousChapter: () => void inTurn(() => navigation.turnChapter('previous')),
        skip: (seconds) => void (Number.isFinite(seconds) && inTurn(() => navigation.skip(seconds))),
        seek(offset, options) {
            const { chapter } = store.getState();
            if (chapter) {
                navigation.seek({ chapter, offset: within(chapter, offset) });
            }
            if (options?.play) {
                play();
            }
        },
        setSpeed: (speed) => void (Number.isFinite(speed) && setup.saveSpeed(snapToRange(speed, SPEED_RANGE))),
        setSleepTimer,
        async preview(request) {
            await say(request).catch((error: unknown) => setup.notify(errorMessage(error)));
        },
        close() {
            pause();
            transport.close();
            // A move that was already under way would load the story again.
            void inTurn(() => void (store.getState().story && transport.close()));
        },
    };

    settings.subscribe(() => {
        const { speed } = settings.getState();
        if (speed !== store.getState().speed) {
            update(store, { speed });
            transport.playhead.changeSpeed();
        }
        void navigation.prepare();
    });
    measurePace(store, clock);
    setup.audio.listen(onAudioEvent);
    connectLockScreen(player, setup.lockScreen, clock);
    return player;
}
