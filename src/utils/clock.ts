/**
 * Time for code that must go on with the phone locked. Android stops JavaScript timers then, but still delivers
 * audio events, so the player calls `wake` on each one and that ends every sleep that is due.
 */
export type Clock = {
    now(): number;
    /** Resolves after `ms`, or as soon as `signal` aborts. It never rejects. */
    sleep(ms: number, signal?: AbortSignal): Promise<void>;
    wake(): void;
};

type Sleeper = { dueAt: number; finish(): void };

export function createClock(now: () => number = () => Date.now()): Clock {
    const sleepers = new Set<Sleeper>();

    function sleep(ms: number, signal?: AbortSignal): Promise<void> {
        if (ms <= 0 || signal?.aborted) {
            return Promise.resolve();
        }
        return new Promise((resolve) => {
            const sleeper = { dueAt: now() + ms, finish };
            const timer = setTimeout(finish, ms);
            sleepers.add(sleeper);
            signal?.addEventListener('abort', finish);

            function finish() {
                clearTimeout(timer);
                sleepers.delete(sleeper);
                signal?.removeEventListener('abort', finish);
                resolve();
            }
        });
    }

    function wake() {
        const time = now();
        for (const sleeper of sleepers) {
            if (sleeper.dueAt <= time) {
                sleeper.finish();
            }
        }
    }

    return { now, sleep, wake };
}
