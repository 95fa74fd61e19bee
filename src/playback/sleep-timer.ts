import type { Clock } from '@/utils/clock';

import type { Player, SleepTimer } from './player';
import { update, type PlayerStore } from './player-store';

/** The transport itself honours a timer for the end of the chapter. */
export function createSleepTimer(store: PlayerStore, clock: Clock, pause: () => void): Player['setSleepTimer'] {
    async function countDown(sleepTimer: SleepTimer, ms: number): Promise<void> {
        const replaced = new AbortController();
        update(store, { sleepTimer });
        const stopWatching = store.subscribe((state) => state.sleepTimer === sleepTimer || replaced.abort());
        await clock.sleep(ms, replaced.signal);
        stopWatching();
        if (!replaced.signal.aborted) {
            update(store, { sleepTimer: null });
            pause();
        }
    }

    return (timer) => {
        if (timer === null || timer === 'chapter' || !(timer.minutes > 0)) {
            update(store, { sleepTimer: timer === 'chapter' ? { kind: 'chapter' } : null });
            return;
        }
        const ms = timer.minutes * 60_000;
        void countDown({ kind: 'minutes', endsAt: clock.now() + ms }, ms);
    };
}
