import type { Clock } from '@/utils/clock';

/** `live` is what the listener is about to hear. `spare` work, such as Cache Ahead, gets what is left. */
export type Priority = 'live' | 'spare';

export type ProcessorBudget = {
    /** The share of one core that may be spent for now. */
    share(): number;
    /** Runs `work` once it fits the budget, and charges the time that it took. An aborted wait skips the work. */
    spend<Result>(priority: Priority, signal: AbortSignal, work: () => Promise<Result>): Promise<Result | undefined>;
    /** `spend` for each step of a render. */
    pace<Chunk>(priority: Priority, signal: AbortSignal, chunks: AsyncIterable<Chunk>): AsyncIterable<Chunk>;
};

// iOS ends a background app that uses 48 seconds of processor in 60. This allows 36 + 3, and the rest is the app's.
const RATIONED_SHARE = 0.6;
const BURST_MS = 3000;
const RECHECK_MS = 100;

export function createProcessorBudget(clock: Clock, isRationed: () => boolean): ProcessorBudget {
    let creditMs = BURST_MS;
    let countedAt = clock.now();
    const liveSignals = new Set<{ signal: AbortSignal }>();
    let liveEndedAt = -Infinity;

    function credit(): number {
        const earned = (clock.now() - countedAt) * RATIONED_SHARE;
        countedAt = clock.now();
        creditMs = isRationed() ? Math.min(BURST_MS, creditMs + earned) : BURST_MS;
        return creditMs;
    }

    function hasTurn(priority: Priority): boolean {
        if (priority === 'live') {
            return credit() > 0;
        }
        const isLiveBusy = [...liveSignals].some(({ signal }) => !signal.aborted);
        return !isLiveBusy && clock.now() - liveEndedAt >= RECHECK_MS && credit() >= BURST_MS;
    }

    async function charge<Result>(work: () => Promise<Result>): Promise<Result> {
        const startedAt = clock.now();
        try {
            return await work();
        } finally {
            // Charged before the cap on credit applies, so that the time spent working still earns its share.
            creditMs -= clock.now() - startedAt;
            credit();
        }
    }

    async function spend<Result>(priority: Priority, signal: AbortSignal, work: () => Promise<Result>) {
        const claim = { signal };
        if (priority === 'live') {
            liveSignals.add(claim);
        }
        try {
            while (!signal.aborted && !hasTurn(priority)) {
                await clock.sleep(RECHECK_MS, signal);
            }
            return signal.aborted ? undefined : await charge(work);
        } finally {
            if (liveSignals.delete(claim)) {
                liveEndedAt = clock.now();
            }
        }
    }

    async function* pace<Chunk>(priority: Priority, signal: AbortSignal, chunks: AsyncIterable<Chunk>) {
        const iterator = chunks[Symbol.asyncIterator]();
        try {
            for (;;) {
                const step = await spend(priority, signal, () => iterator.next());
                if (!step || step.done) {
                    return;
                }
                yield step.value;
            }
        } finally {
            await iterator.return?.();
        }
    }

    return { share: () => (isRationed() ? RATIONED_SHARE : 1), spend, pace };
}
