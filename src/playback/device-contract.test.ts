import { describe, expect, test } from 'vitest';

import { saveDictionaryEntry } from '@/storage/dictionary-storage';

import { PLATFORMS, createWorld, linesOf } from './testing/listening-world';
import { WORD_SECONDS, chapterText } from './testing/test-voices';

const VOICES = ['kristin', 'system'];
const WHOLE_STORY = [1, 2, 3].flatMap((chapter) => ['Chapter', ...linesOf(chapter)]);

describe.each(PLATFORMS.flatMap((platform) => VOICES.map((voiceId) => ({ platform, voiceId }))))(
    'on $platform with the $voiceId voice',
    ({ platform, voiceId }) => {
        const start = async (options = {}) => {
            const world = await createWorld({ platform, voiceId, ...options });
            await world.play();
            return world;
        };

        test('it reads every title and sentence once, with no dead air, and announces the end', async () => {
            const world = await start({ texts: [chapterText(1, 6), null, null], speed: 2 });
            await world.untilStatus('ended');

            const { heard } = world.ear;
            expect(world.firstWords()).toEqual([...WHOLE_STORY, 'That']);
            expect(world.ear.whole()).toEqual(heard);
            expect(new Set(heard.map(({ voice }) => voice))).toEqual(
                new Set([voiceId === 'system' ? 'en-good' : voiceId]),
            );
            expect(Math.max(...heard.slice(1).map(({ from }, index) => from - heard[index].to))).toBeLessThan(650);
            expect(await world.saved('s-2')).toMatchObject({ status: 'read' });
            expect(world.notices).toEqual([]);

            await world.run(4);
            expect(world.device.isAwake()).toBe(false);
        });

        test.each([0.5, 1.8, 3])(
            'at speed %s the pace is right and the highlight is on what is audible',
            async (speed) => {
                const world = await start({ speed });
                const lags = [];
                world.player.store.subscribe(({ sentence, status }, before) => {
                    if (sentence !== before.sentence && status === 'playing') {
                        lags.push({ text: world.highlighted(), at: world.simulation.now() });
                    }
                });
                await world.untilHeard('c1s6');

                const second = world.ear.heard[2];
                expect((second.to - second.from) / 1000).toBeCloseTo((5 * WORD_SECONDS) / speed, 1);
                expect(lags.length).toBeGreaterThanOrEqual(4);
                for (const { text, at } of lags) {
                    expect(Math.abs(at - world.ear.heard.find((line) => line.text === text).from)).toBeLessThan(70);
                }
            },
        );

        test('a change of speed takes hold within the sentence and loses no word', async () => {
            const world = await start({ texts: [chapterText(1, 2, 'a b c d e f g h i j k l m n o p q r s t')] });
            await world.untilHeard('c1s1');
            await world.run(1);
            const changedAt = world.simulation.now();
            world.player.setSpeed(3);
            await world.untilHeard('c1s2');

            expect(world.ear.heard.at(-2).text).toMatch(/ t$/);
            expect(world.simulation.now() - changedAt).toBeLessThan(3200);
            expect(world.ear.overlaps).toEqual([]);
        });

        test('pause is silent at once and saves the place, and Play starts the sentence again', async () => {
            const world = await start();
            await world.untilHeard('c1s2');
            await world.run(0.8);
            world.device.press('pause');
            const pausedAt = world.simulation.now();
            await world.run(5);

            expect(world.ear.latest().to).toBeLessThanOrEqual(pausedAt);
            expect(world.device.shown()).toEqual({ title: 'Chapter 1', story: 'Story s', isPlaying: false });
            expect((await world.saved('s-0')).positionChar).toBe(world.state().position);
            expect(world.highlighted()).toBe('c1s2 goes on like this');
            expect(world.restingPoints).toBe(1);

            world.device.press('play');
            await world.untilHeard('c1s3');
            expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', 'c1s1', 'c1s2']);
            expect(world.device.shown().isPlaying).toBe(true);
        });

        test("the lock screen's next and previous change chapter, and each keeps its own place", async () => {
            const world = await start();
            await world.untilHeard('c1s4');
            await world.run(0.2);
            world.device.press('next');
            await world.untilHeard('c2s1');
            expect(world.device.shown().title).toBe('Chapter 2');

            world.device.press('previous');
            await world.untilHeard('c1s5');
            expect(world.firstWords().slice(-5)).toEqual(['Chapter', 'c2s1', 'Chapter', 'c1s4', 'c1s5']);
            expect((await world.saved('s-0')).status).toBe('inProgress');
        });

        test('it pauses for a call, and resumes only if it was playing', async () => {
            const world = await start();
            await world.untilHeard('c1s2');
            world.device.startCall();
            await world.run(1);
            expect(world.state().status).toBe('paused');
            expect(world.device.shown()).not.toBeNull();

            world.device.endCall();
            await world.untilHeard('c1s3');
            world.player.pause();
            await world.run(1);
            world.device.startCall();
            await world.run(1);
            world.device.endCall();
            await world.run(1);
            expect(world.state().status).toBe('paused');
        });

        test('it pauses when headphones are unplugged, and stays paused if that happens during a call', async () => {
            const world = await start();
            await world.untilHeard('c1s1');
            world.device.unplug();
            expect(world.state().status).toBe('paused');

            world.player.play();
            await world.run(1);
            world.device.startCall();
            world.device.unplug();
            await world.run(1);
            world.device.endCall();
            await world.run(1);
            expect(world.state().status).toBe('paused');
        });

        test('it stays awake through a slow download, with nothing in the queue to send events', async () => {
            const world = await createWorld({ platform, voiceId, texts: [chapterText(1, 1), null], blockMs: 50 });
            const { download } = world;
            world.download = (chapterId) => world.clock.sleep(40_000).then(() => download(chapterId));
            await world.play();
            await world.run(20);
            expect(world.state()).toMatchObject({ status: 'waiting', chapter: { id: 's-1', text: '' } });

            await world.untilHeard('c2s1');
            expect(world.firstWords()).toEqual(['Chapter', 'c1s1', 'Chapter', 'c2s1']);
        });

        test('a dictionary entry applies from the next sentence, even when that was already queued', async () => {
            const world = await start();
            await world.untilHeard('c1s1');
            await world.run(1.2);
            await saveDictionaryEntry(world.database, 'e', { term: 'goes', phonetic: 'GOHZ', caseSensitive: false });
            await world.untilHeard('c1s3');

            expect(world.ear.texts().slice(1, 3)).toEqual(['c1s1 goes on like this', 'c1s2 GOHZ on like this']);
            expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', 'c1s1', 'c1s2']);
        });

        test('a sentence of 5,000 characters is spoken whole, under one highlight', async () => {
            const tail = Array(250).fill('x'.repeat(19)).join(' ');
            const world = await start({ texts: [chapterText(1, 1, tail)], speed: 3, blockMs: 100 });
            const highlights = new Set();
            world.player.store.subscribe(({ sentence }) => sentence && highlights.add(sentence));
            await world.untilStatus('ended');

            expect(world.ear.texts().slice(1, -1).join(' ').replace(/ +/g, ' ')).toBe(`c1s1 ${tail}`);
            expect(highlights.size).toBe(1);
        });

        test('closing removes the controls, frees the audio, and a later story gets them back', async () => {
            const world = await start();
            for (let taps = 0; taps < 10; taps++) {
                await world.run(0.5);
                world.player.seek(taps * 10);
            }
            await world.run(0.5);
            expect(world.device.nodeCount()).toBeLessThan(platform === 'web' ? 30 : 3);

            world.player.close();
            await world.run(1);
            expect([world.device.shown(), world.device.isAwake()]).toEqual([null, false]);

            await world.play();
            await world.run(1);
            world.device.press('pause');
            expect(world.state().status).toBe('paused');
        });
    },
);

describe.each(PLATFORMS)('on %s', (platform) => {
    test('the next utterance is queued before the current one ends, wherever no pause is scripted', async () => {
        const world = await createWorld({ platform, voiceId: 'system' });
        await world.play();
        await world.untilHeard('c2s1');
        expect(world.engine.queuedEarly.map((text) => text.split(' ')[0]).slice(0, 4)).toEqual([
            'c1s2',
            'c1s3',
            'c1s5',
            'c1s6',
        ]);
    });

    test('the lock screen offers 15-second skips, except on iOS, which has room for one pair', async () => {
        const world = await createWorld({ platform, texts: [chapterText(1, 30)] });
        await world.play();
        await world.untilHeard('c1s1');
        world.device.press('forward');
        await world.run(0.5);
        expect(world.firstWords().at(-1)).toBe(platform === 'ios' ? 'c1s1' : 'c1s7');
    });

    test('the word highlight has not drifted after ten minutes at 1.4, though the voice kept running dry', async () => {
        const world = await createWorld({ platform, texts: [chapterText(1, 400)], speed: 1.4, blockMs: 40 });
        world.engine.voices = [];
        world.neural.cost = 0.9;
        await world.play();
        await world.run(platform === 'web' ? 60 : 600);
        world.neural.cost = 0;

        await world.run(5);
        await world.until(() => world.ear.latest().word === 1);
        await world.until(() => world.ear.latest().word === 2);
        await world.run(0.08);
        const { chapter, word } = world.state();
        expect([world.highlighted(), chapter.text.slice(word.start, word.end)]).toEqual([
            world.ear.latest().text,
            'on',
        ]);
    });
});
