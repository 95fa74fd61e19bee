import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createClock } from './clock';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('with timers frozen, wake ends the sleeps that are due and no others', async () => {
    let time = 0;
    const clock = createClock(() => time);
    const ended = [];
    clock.sleep(100).then(() => ended.push('short'));
    clock.sleep(500).then(() => ended.push('long'));

    time = 100;
    clock.wake();
    await Promise.resolve();

    expect(ended).toEqual(['short']);
});

test('an abort ends a sleep at once and leaves no timer behind', async () => {
    const controller = new AbortController();
    const sleeping = createClock().sleep(60_000, controller.signal);
    controller.abort();
    await sleeping;

    expect(vi.getTimerCount()).toBe(0);
});
