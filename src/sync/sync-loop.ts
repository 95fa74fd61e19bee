import type { Clock } from '@/utils/clock';

export const POLL_MS = 4000;
/** Lets a burst of edits travel together. */
const EDIT_DELAY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const BACKGROUND_POLL_MS = 15 * 60_000;

export type SyncLoop = {
    /** Runs a round that starts after this call, with no timer involved, and resolves when it has ended. */
    runNow(): Promise<void>;
    /** Runs a round shortly, unless it is waiting to retry. */
    runSoon(): void;
    /** Resolves once `signal` has aborted and the last round has ended. */
    ended: Promise<void>;
};

type LoopOptions = {
    /** Resolves to whether it worked, and never rejects. */
    round(): Promise<boolean>;
    clock: Clock;
    isInForeground(): boolean;
    signal: AbortSignal;
};

/** Runs one round at a time, the first at once. */
export function startSyncLoop({ round, clock, isInForeground, signal }: LoopOptions): SyncLoop {
    let waiters: (() => void)[] = [];
    let nap = new AbortController();
    let failures = 0;
    let dueAt = Infinity;

    function runBy(time: number): void {
        if (time < dueAt) {
            dueAt = time;
            nap.abort();
        }
    }

    async function waitUntilDue(): Promise<void> {
        while (!signal.aborted && dueAt > clock.now()) {
            nap = new AbortController();
            await clock.sleep(dueAt - clock.now(), nap.signal);
            // Whatever the time says: the device's clock may have been set back.
            if (!nap.signal.aborted) {
                return;
            }
        }
    }

    function pause(): number {
        if (failures > 0) {
            return Math.min(POLL_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
        }
        return isInForeground() ? POLL_MS : BACKGROUND_POLL_MS;
    }

    async function run(): Promise<void> {
        while (!signal.aborted) {
            const served = waiters;
            waiters = [];
            dueAt = Infinity;
            failures = (await round()) ? 0 : failures + 1;
            served.forEach((resolve) => resolve());
            runBy(clock.now() + pause());
            await waitUntilDue();
        }
        waiters.forEach((resolve) => resolve());
    }

    signal.addEventListener('abort', () => nap.abort());

    return {
        ended: run(),
        runNow() {
            runBy(-Infinity);
            return signal.aborted ? Promise.resolve() : new Promise((resolve) => waiters.push(resolve));
        },
        runSoon() {
            if (failures === 0) {
                runBy(clock.now() + EDIT_DELAY_MS);
            }
        },
    };
}
