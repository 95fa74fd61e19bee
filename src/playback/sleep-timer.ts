import type { Clock } from '@/utils/clock';

import type { Player } from './player';
import { update, type PlayerStore } from './player-store';

/** The transport itself honours a timer for the end of the chapter. */
export function createSleepTimer(store: PlayerStore, clock: Clock, pause: () => void): Player['setSleepTimer'] {
    let counting = new AbortController();

    async function countDown(ms: number, signal: AbortSignal): Promise<void> {
        await clock.sleep(ms, signal);
        if (!signal.aborted) {
            update(store, { sleepTimer: null });
            pause();
        }
    }

    return (timer) => {
        counting.abort();
        counting = new AbortController();
        if (timer === null || timer === 'chapter' || !(timer.minutes > 0)) {
            update(store, { sleepTimer: timer === 'chapter' ? { kind: 'chapter' } : null });
            return;
        }
        const ms = timer.minutes * 60_000;
        update(store, { sleepTimer: { kind: 'minutes', endsAt: clock.now() + ms } });
        void countDown(ms, counting.signal);
    };
}
