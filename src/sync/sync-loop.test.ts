import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createClock } from '@/utils/clock';

import { startSyncLoop } from './sync-loop';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function start({ works = () => true, inForeground = true, takesMs = 0 } = {}) {
    const clock = createClock();
    const stopping = new AbortController();
    const seconds = [];
    async function round() {
        seconds.push(Date.now() / 1000);
        await clock.sleep(takesMs);
        return works();
    }
    const loop = startSyncLoop({ round, clock, isInForeground: () => inForeground, signal: stopping.signal });
    return { loop, seconds, clock, stopping };
}

test('polls while the app is open, until it is stopped', async () => {
    const { seconds, stopping, loop } = start();
    await vi.advanceTimersByTimeAsync(9000);
    stopping.abort();
    await Promise.all([loop.ended, loop.runNow(), vi.advanceTimersByTimeAsync(9000)]);
    expect(seconds).toEqual([0, 4, 8]);
});

test('sends a burst of edits together, and does not poll in the background', async () => {
    const { seconds, loop } = start({ inForeground: false });
    for (const wait of [10_000, 300, 300]) {
        await vi.advanceTimersByTimeAsync(wait);
        loop.runSoon();
    }
    await vi.advanceTimersByTimeAsync(60_000);
    expect(seconds).toEqual([0, 11]);
});

test('is woken by audio events when timers are frozen', async () => {
    const { seconds, loop, clock } = start({ inForeground: false });
    await vi.advanceTimersByTimeAsync(0);
    loop.runSoon();
    await vi.advanceTimersByTimeAsync(0);
    vi.setSystemTime(2000);
    clock.wake();
    await vi.advanceTimersByTimeAsync(0);
    expect(seconds).toEqual([0, 2]);
});

test('backs off to a minute while it fails, whatever is edited', async () => {
    const { seconds, loop } = start({ works: () => Date.now() > 150_000 });
    await vi.advanceTimersByTimeAsync(30_000);
    loop.runSoon();
    await vi.advanceTimersByTimeAsync(155_000);
    expect(seconds).toEqual([0, 4, 12, 28, 60, 120, 180, 184]);
});

test('answers flushes during a round with one more round', async () => {
    const { seconds, loop } = start({ takesMs: 1000 });
    const flushedAt = Promise.all([loop.runNow(), loop.runNow()]).then(() => Date.now());
    await vi.advanceTimersByTimeAsync(3000);
    expect([seconds, await flushedAt]).toEqual([[0, 1], 2000]);
});
