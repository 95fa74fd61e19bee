import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { expect, test } from 'vitest';

import { listChapters } from '@/storage/chapter-storage';

import { createWorld, linesOf, storeText } from './testing/listening-world';
import { chapterText } from './testing/test-voices';

const HOURS = 8;
const SENTENCES = 90;
const SPEEDS = [1, 1.8, 0.5, 1.3, 0.8, 3, 0.6, 1];
const textOf = (chapter) => chapterText(chapter, SENTENCES, 'goes on and on in the dark of a pocket for a good while');

function megabytesInUse() {
    setFlagsFromString('--expose-gc');
    runInNewContext('gc(); gc')();
    const { heapUsed, arrayBuffers } = process.memoryUsage();
    return (heapUsed + arrayBuffers) / 2 ** 20;
}

test.each([
    ['android', 'kristin'],
    ['ios', 'system'],
])('eight hours locked on %s with the %s voice, and every timer frozen', async (platform, voiceId) => {
    const texts = Array.from({ length: 90 }, (_, index) => (index === 0 ? textOf(1) : null));
    const world = await createWorld({ platform, voiceId, texts, blockMs: 500 });
    const { simulation, device, database, clock, player, ear } = world;
    world.download = async (chapterId) => {
        const index = Number(chapterId.slice(2));
        // A site's pace is kept by the clock, and now and then a chapter takes longer than the one before it lasts.
        await clock.sleep(index % 20 === 0 ? 900_000 : 3000);
        await storeText(database, chapterId, textOf(index + 1));
    };
    // The simulation would round every render up to a whole block.
    world.neural.cost = 0;
    let savedAt = simulation.now();
    let longestUnsavedMs = 0;
    database.subscribe(['progress'], () => (savedAt = simulation.now()));
    simulation.add(() => {
        savedAt = world.state().status === 'playing' ? savedAt : simulation.now();
        longestUnsavedMs = Math.max(longestUnsavedMs, simulation.now() - savedAt);
    });
    await world.play();
    world.isLocked = true;

    const memory = [];
    for (let hour = 0; hour < HOURS; hour++) {
        await world.run(1700);
        device.startCall();
        await world.run(100);
        device.endCall();
        await world.run(0.5);
        player.setSpeed(SPEEDS[hour]);
        await world.run(1800);
        memory.push(megabytesInUse());
    }

    const current = world.state().chapter.index;
    const script = texts.flatMap((_, index) => ['Chapter', ...linesOf(index + 1, 1, SENTENCES)]);
    // A line that a call cut off is said again, and one that a change of speed cut in two is finished.
    const begun = world.firstWords().filter((word) => /^(Chapter|c\d+s\d+)$/.test(word));
    const once = begun.filter((word, index) => word !== begun[index - 1]);
    const finished = ear.heard.filter(({ text, word }) => text.split(' ')[word] === 'while');
    expect(current).toBeGreaterThan(50);
    expect(once).toEqual(script.slice(0, once.length));
    expect(begun.length - once.length).toBeLessThanOrEqual(HOURS * 2);
    expect(once.filter((word) => word !== 'Chapter').length - finished.length).toBeLessThanOrEqual(1);
    expect([ear.overlaps, world.notices, world.state().status]).toEqual([[], [], 'playing']);

    const statuses = (await listChapters(database, 's')).map(({ status }) => status);
    expect(statuses.slice(0, current)).toEqual(Array(current).fill('read'));
    expect(new Set(statuses.slice(current + 1))).toEqual(new Set(['unread']));
    expect(longestUnsavedMs).toBeLessThanOrEqual(11_000);
    expect(world.restingPoints).toBeGreaterThanOrEqual(current);

    // An hour of sound is 300 MB. What does grow is this test's own record of it, and the database.
    expect(Math.max(...memory) - memory[0]).toBeLessThan(12);
    expect(device.nodeCount()).toBeLessThanOrEqual(3);
    expect(device.showCount()).toBeLessThan(HOURS * 120);
});
