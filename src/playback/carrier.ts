import type { Clock } from '@/utils/clock';
import { withDeadline } from '@/utils/deadline';
import { errorMessage } from '@/utils/error-message';

import type { AudioOutput } from './devices';

/** The silence that runs whenever the player speaks or waits: without it a locked phone sends no events, and sleeps. */
export type Carrier = {
    start(): void;
    isRunning(): boolean;
    /** Stops once `lastWork` is done, or after a moment, unless it is started again first. */
    stop(lastWork?: Promise<unknown>): void;
    release(lastWork?: Promise<unknown>): void;
};

type Setup = { audio: AudioOutput; clock: Clock; onRunning(): void; onFailure(reason: string): void };

// A browser that wants a tap first leaves the start pending for ever.
const START_DEADLINE_MS = 10_000;
const LINGER_MS = 3000;

export function createCarrier({ audio, clock, onRunning, onFailure }: Setup): Carrier {
    let state: 'stopped' | 'starting' | 'running' = 'stopped';
    let turn = 0;

    async function start(): Promise<void> {
        const myTurn = ++turn;
        state = 'starting';
        const starting = audio.start().then(() => null, errorMessage);
        const failure = await withDeadline(clock, START_DEADLINE_MS, starting);
        if (turn !== myTurn) {
            return;
        }
        if (failure !== null) {
            onFailure(`Sound could not start${failure ? `: ${failure}` : '.'} Press Play to try again.`);
            return;
        }
        state = 'running';
        onRunning();
    }

    async function finish(end: () => void, lastWork?: Promise<unknown>): Promise<void> {
        const myTurn = ++turn;
        state = 'stopped';
        if (lastWork) {
            await withDeadline(clock, LINGER_MS, lastWork);
        }
        if (turn === myTurn) {
            end();
        }
    }

    return {
        start: () => void (state === 'stopped' && start()),
        isRunning: () => state === 'running',
        stop: (lastWork) => void finish(audio.stop, lastWork),
        release: (lastWork) => void finish(audio.release, lastWork),
    };
}
