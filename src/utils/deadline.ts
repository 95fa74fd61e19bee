import type { Clock } from './clock';

/** Resolves with undefined if `work` takes longer than `ms`. The work itself goes on. */
export async function withDeadline<Result>(clock: Clock, ms: number, work: Promise<Result>) {
    const waiting = new AbortController();
    try {
        return await Promise.race([work, clock.sleep(ms, waiting.signal).then(() => undefined)]);
    } finally {
        waiting.abort();
    }
}
