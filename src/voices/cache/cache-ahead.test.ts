import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { loadNarrator } from '@/narration/load-narrator';
import { deleteStory } from '@/storage/delete-story';
import { saveDictionaryEntry } from '@/storage/dictionary-storage';
import { editRow, putRow } from '@/storage/rows';

import { nodeModels } from '../../../scripts/voices/node-models';
import { prepareVoice } from '../../../scripts/voices/prepare-voice';
import { createNeuralVoice } from '../neural/create-neural-voice';
import { agreement, joined } from '../neural/testing/real-voice';
import { SAMPLE_RATE } from '../voice';
import { RESERVED_BYTES } from './clip-store';
import { createCacheWorld, WORD_BYTES } from './testing/cache-world';

const TEXTS = ['Zero', 'One', 'Two', 'Three', 'Four'].map((name) => `${name} begins. ${name} ends.`);
const CHAPTER_BYTES = 4 * WORD_BYTES;
const sentencesOf = (...names) => names.flatMap((name) => [`${name} begins`, `${name} ends`]);

function setText(db, chapterId, text) {
    return db.write(['chapters'], async (tx) => {
        await putRow(tx, 'chapterContents', { chapterId, text, marks: [], supportLinks: [] });
        await editRow(tx, 'chapters', chapterId, { charCount: text.length }, { stamp: 'contentUpdatedAt' });
    });
}

async function cachedWorld(options) {
    const world = await createCacheWorld(TEXTS, options);
    expect(await world.run()).toEqual(sentencesOf('One', 'Two'));
    return world;
}

describe('rendering ahead', () => {
    test('stores the next chapters, which then play without the voice', async () => {
        const world = await cachedWorld();

        expect(world.status).toMatchObject({ state: 'ready', chaptersDone: 2, sizeBytes: 2 * CHAPTER_BYTES });
        expect((await world.play('a-1')).rendered).toEqual([]);
        expect((await world.play('a-3')).rendered).toEqual(sentencesOf('Three'));
    });

    test("gives the real voice's sound and word times", async () => {
        await prepareVoice('kristin');
        const options = { voice: createNeuralVoice(nodeModels()), narrator: await loadNarrator() };
        const world = await createCacheWorld(['Now.', '“Run!” she cried, and paid 120 crowns.'], options);
        const live = await world.play('a-1');
        await world.run();
        const cached = await world.play('a-1');
        const [liveSound, cachedSound] = [live, cached].map(({ chunks }) =>
            joined(chunks.map(({ samples }) => samples)),
        );

        expect(cached.rendered).toEqual([]);
        expect(cachedSound.length).toBe(liveSound.length);
        expect(cachedSound.length).toBeGreaterThan(2 * SAMPLE_RATE);
        expect(agreement(liveSound, cachedSound)).toBeGreaterThan(55);
        expect(cached.chunks.flatMap(({ words }) => words)).toEqual(live.chunks.flatMap(({ words }) => words));
    }, 120_000);

    test('goes on where it was cut off, and keeps no half sentence', async () => {
        const world = await createCacheWorld(TEXTS);
        let chunks = 0;
        world.afterChunk = async () => {
            if (++chunks === 3) {
                world.cacheAhead.restart();
                await new Promise((resolve) => setTimeout(resolve));
            }
        };

        expect(await world.run()).toEqual(['One begins', 'One ends', 'One ends', ...sentencesOf('Two')]);
        expect(world.files.totalBytes()).toBe(2 * CHAPTER_BYTES);
    });

    test('waits while live speech is rendered', async () => {
        const world = await createCacheWorld(TEXTS);
        let running;
        await world.budget.spend('live', new AbortController().signal, async () => {
            running = world.run();
            await new Promise((resolve) => setTimeout(resolve, 150));
            expect(world.takeRendered()).toEqual([]);
        });

        expect(await running).toEqual(sentencesOf('One', 'Two'));
    });

    test('renders a chapter once it has been downloaded', async () => {
        const world = await createCacheWorld([TEXTS[0], null]);
        await world.run();
        expect(world.status.state).toBe('idle');
        await setText(world.db, 'a-1', TEXTS[1]);

        await vi.waitFor(() => expect(world.status.state).toBe('ready'));
    });

    test('stores the voices that a story is cast with', async () => {
        const castFor = (_story, inner) => ({
            render: (request, signal) =>
                inner.render({ ...request, voiceId: `voice-${request.sentence.start}` }, signal),
        });
        const world = await cachedWorld({ castFor });

        expect((await world.play('a-1')).rendered).toEqual([]);
    });
});

describe('stale and damaged audio', () => {
    test.each([{ voiceId: 'bram' }, { expression: 'off' }])('is not played after a change to %o', async (change) => {
        const world = await cachedWorld();
        Object.assign(world.listening, change);

        expect((await world.play('a-1')).rendered).toEqual(sentencesOf('One'));
        expect(await world.run()).toEqual(sentencesOf('One', 'Two'));
        expect(world.files.totalBytes()).toBe(2 * CHAPTER_BYTES);
    });

    test('a dictionary entry renders only its sentences again, and new text its chapter', async () => {
        const world = await cachedWorld();
        await saveDictionaryEntry(world.db, 'entry', { term: 'ends', phonetic: 'enz', caseSensitive: false });
        expect(await world.run()).toEqual(['One enz', 'Two enz']);
        await setText(world.db, 'a-2', 'Two starts. Two stops.');

        expect(await world.run()).toEqual(['Two starts', 'Two stops']);
        expect([world.status.sizeBytes, world.files.totalBytes()]).toEqual([2 * CHAPTER_BYTES, 2 * CHAPTER_BYTES]);
    });

    test('a missing or cut-off file is spoken live, and rendered again', async () => {
        const world = await cachedWorld();
        const [first, second] = world.files.stored.keys();
        world.files.stored.delete(first);
        world.files.stored.set(second, world.files.stored.get(second).subarray(0, 100));

        expect((await world.play('a-1')).rendered).toEqual(sentencesOf('One'));
        expect(await world.run('restart')).toEqual(sentencesOf('One'));
        expect((await world.play('a-1')).rendered).toEqual([]);
    });

    test("a deleted story's files are removed", async () => {
        const world = await cachedWorld();
        await deleteStory(world.db, 'a');
        await world.run();

        expect([world.files.stored.size, world.status.sizeBytes]).toEqual([0, 0]);
    });
});

describe('room', () => {
    test('the oldest chapter is evicted, but never the playing one or one ahead', async () => {
        const world = await cachedWorld({ limitBytes: 2 * CHAPTER_BYTES });
        world.listening.chapterId = 'a-1';
        await world.run();
        expect(world.status).toMatchObject({ state: 'stopped', problem: expect.stringContaining('cache is full') });
        expect((await world.play('a-1')).rendered).toEqual([]);
        expect((await world.play('a-2')).rendered).toEqual([]);

        Object.assign(world.listening, { chapterId: 'a-2', chapterCount: 1 });
        await world.run();
        expect(world.status.state).toBe('ready');
        expect(await world.cachedChapters()).toEqual(['a-2', 'a-3']);
    });

    test('a nearly full device is left its reserve', async () => {
        const world = await createCacheWorld(TEXTS);
        world.files.free = RESERVED_BYTES;
        await world.run();

        expect(world.status).toMatchObject({ state: 'stopped', problem: 'This device is nearly out of storage.' });
        expect(world.files.stored.size).toBe(0);
    });

    test('a failed write is reported, leaves no part of a file, and can be tried again', async () => {
        const world = await createCacheWorld(TEXTS);
        const { write } = world.files;
        vi.spyOn(world.files, 'write')
            .mockImplementationOnce(write)
            .mockImplementationOnce(async (folder, name, bytes) => {
                await write(folder, name, bytes.subarray(0, 10));
                throw new Error('No space left on device');
            });
        await world.run();

        expect(world.status.problem).toBe('Cache Ahead stopped: No space left on device');
        expect(world.files.totalBytes()).toBe(2 * WORD_BYTES);
        expect(await world.run('restart')).toEqual(['One ends', ...sentencesOf('Two')]);
    });

    test('whatever the listener does, the files stay within the limit and are all counted', async () => {
        const move = fc.record({
            chapterId: fc.constantFrom('a-0', 'a-1', 'a-2', 'a-3'),
            chapterCount: fc.integer({ min: 1, max: 5 }),
            voiceId: fc.constantFrom('kristin', 'kristin', 'bram'),
        });
        const property = fc.asyncProperty(fc.array(fc.tuple(move, fc.nat(400)), { maxLength: 6 }), async (moves) => {
            const world = await createCacheWorld(TEXTS, { limitBytes: 2.5 * CHAPTER_BYTES });
            for (const [change, ticks] of moves) {
                Object.assign(world.listening, change);
                world.cacheAhead.update();
                for (let tick = 0; tick < ticks; tick++) {
                    expect(await world.files.totalBytes()).toBeLessThanOrEqual(2.5 * CHAPTER_BYTES);
                }
            }
            await world.run('restart');
            await world.run();
            expect(world.status.sizeBytes).toBe(world.files.totalBytes());
            expect(world.status.problem ?? 'The cache is full').toContain('The cache is full');
        });
        await fc.assert(property, { seed: 8, numRuns: 20 });
    });
});
