import { expect, test } from 'vitest';

import { createClock } from '@/utils/clock';

import { createProcessorBudget } from './processor-budget';
import { createSimulation } from './testing/simulation';

/** Live work that needs `liveShare` of the time, beside spare work that would take all of it. */
async function shares(isRationed, liveShare) {
    const simulation = createSimulation(10);
    const clock = createClock(simulation.now);
    const budget = createProcessorBudget(clock, () => isRationed);
    const stop = new AbortController();
    const spent = { live: 0, spare: 0 };
    simulation.add((_ms, send) => send(clock.wake));

    async function* steps() {
        for (;;) {
            yield await simulation.takes(200).then(() => 200);
        }
    }

    async function work(priority, isAhead) {
        for await (const ms of budget.pace(priority, stop.signal, steps())) {
            spent[priority] += ms / 60_000;
            while (isAhead()) {
                await simulation.takes(10);
            }
        }
    }

    const startedAt = simulation.now();
    void work('live', () => spent.live > (liveShare * (simulation.now() - startedAt)) / 60_000);
    void work('spare', () => false);
    await simulation.run(60);
    stop.abort();
    return spent;
}

test('in the iOS background, spare work gets only what live work leaves of the ration', async () => {
    const { live, spare } = await shares(true, 0.3);
    expect(live).toBeCloseTo(0.3, 1);
    expect(spare).toBeGreaterThan(0.15);
    expect(live + spare).toBeLessThan(0.66);
});

test.each([true, false])('live work that needs everything shuts spare work out (rationed: %s)', async (isRationed) => {
    const { live, spare } = await shares(isRationed, 2);
    expect(live).toBeCloseTo(isRationed ? 0.65 : 1, 1);
    expect(spare).toBe(0);
});
