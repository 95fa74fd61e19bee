import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { openStore } from '../../server/store';
import { supersedes } from './protocol';
import { readPending } from './sync-state';
import { LASTING_STORY, simulate } from './testing/simulation';
import { snapshot } from './testing/test-device';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 4) }, (_, index) => index + 1);

let opened;
beforeAll(async () => void (opened = await openStore({ databaseUrl: process.env.TEST_DATABASE_URL })));
afterAll(() => opened.close());

/** An acknowledged record may give way only to a later version, or to its story's tombstone. */
function lostRecords(acknowledged, held) {
    const find = (kind, id) => held.find((record) => record.kind === kind && record.id === id);
    return acknowledged.filter((record) => {
        const { kind, id, storyId, updatedAt } = record;
        if (kind === 'story' || kind === 'storyTombstone') {
            return ![find('story', id), find('storyTombstone', id)].some((kept) => kept?.updatedAt >= updatedAt);
        }
        const kept = find(kind, id);
        return (!kept || supersedes(record, kept)) && !find('storyTombstone', storyId);
    });
}

test.each(SEEDS)('three devices converge and lose nothing, seed %i', async (seed) => {
    const clocksJump = seed % 2 === 0;
    const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 }).values();
    const { libraries, held, acknowledged, truth } = await simulate(opened.store, numbers, clocksJump);
    const [library, ...others] = await Promise.all(libraries.map(snapshot));

    others.forEach((other) => expect(other).toEqual(library));
    expect(await Promise.all(libraries.map(readPending))).toEqual(Array(3).fill({ count: 0, problem: null }));
    expect(acknowledged.length).toBeGreaterThan(0);
    expect(lostRecords(acknowledged, held)).toEqual([]);

    const storyIds = library.stories.map(({ id }) => id);
    expect(held.flatMap(({ kind, id }) => (kind === 'story' ? id : [])).sort()).toEqual(storyIds);
    expect([...new Set(library.chapters.map(({ storyId }) => storyId))]).toEqual(storyIds);
    const shelfNames = library.shelves.flatMap(({ name, deleted }) => (deleted ? [] : name.toLowerCase()));
    expect(new Set(shelfNames).size).toBe(shelfNames.length);
    if (clocksJump) {
        return;
    }

    // However wrong the clocks are, the edit that was really made last is the one that stands.
    expect(storyIds).toEqual([...truth.isLive.keys()].filter((id) => truth.isLive.get(id)).sort());
    const entries = library.dictionary.filter(({ deleted }) => !deleted);
    expect(new Map(entries.map(({ id, phonetic }) => [id, phonetic]))).toEqual(truth.phonetics);
    for (const { id, positionChar } of library.chapters.filter(({ storyId }) => storyId === LASTING_STORY)) {
        expect(positionChar).toBe(truth.positions.get(id) ?? 0);
    }
});
