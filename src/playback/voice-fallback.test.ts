import { describe, expect, test } from 'vitest';

import { editStory } from '@/storage/story-storage';

import { createWorld, linesOf } from './testing/listening-world';
import { chapterText } from './testing/test-voices';

const never = () => new Promise(() => {});
const voicesOf = (world) => world.ear.whole().map(({ voice }) => voice);
const longestSilence = ({ heard }) => Math.max(...heard.slice(1).map(({ from }, index) => from - heard[index].to));
const start = async (options, prepare) => {
    const world = await createWorld({ blockMs: 50, ...options });
    prepare(world);
    await world.play();
    return world;
};

describe('a rendered voice that fails', () => {
    test.each([0, 1])(
        'in chunk %s is dropped from that sentence to the end of the chapter, with a notice',
        async (chunk) => {
            const world = await start({ story: { premiumVoice: true } }, ({ premium }) => {
                premium.cost = 0.9;
                premium.before = async ({ sentence }, index) => {
                    if (sentence.spoken.startsWith('c1s3') && index === chunk) {
                        throw new Error('The quota is used up.');
                    }
                };
            });
            await world.untilHeard('c2s2');

            expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', ...linesOf(1), 'Chapter', 'c2s1']);
            expect(voicesOf(world)).toEqual([
                ...Array(3).fill('premium'),
                ...Array(4).fill('kristin'),
                'premium',
                'premium',
            ]);
            expect(world.notices).toEqual(['The quota is used up.']);
            expect(world.ear.overlaps).toEqual([]);
        },
    );

    test('to load leaves the system voice reading', async () => {
        const world = await start(
            {},
            ({ neural }) => (neural.before = () => Promise.reject(new Error('The file is cut off.'))),
        );
        await world.untilHeard('c1s3');
        expect(voicesOf(world)).toEqual(['en-good', 'en-good', 'en-good']);
        expect([world.state().voiceKind, world.notices[0]]).toEqual(['system', 'The file is cut off.']);
    });

    test('by giving no sound is not taken to have read the sentence', async () => {
        const world = await start({}, ({ neural }) => (neural.render = async function* () {}));
        await world.untilHeard('c1s2');
        expect(world.firstWords()).toEqual(['Chapter', 'c1s1', 'c1s2']);
    });

    test('by giving a blip for a sentence is not taken to have read it', async () => {
        const world = await start({}, ({ neural }) => {
            neural.render = async function* () {
                yield { samples: new Float32Array(1000), words: [] };
            };
        });
        await world.untilHeard('c1s2');
        expect(world.firstWords()).toEqual(['Chapter', 'c1s1', 'c1s2']);
        expect(world.notices[0]).toBe('The neural voice did not say a sentence.');
    });

    test('with no system voice to turn to stops the player, and marks nothing read', async () => {
        const world = await start({}, ({ neural, engine }) => {
            engine.voices = engine.voices.filter(({ isLocal }) => !isLocal);
            neural.before = () => Promise.reject(new Error('The file is cut off.'));
        });
        await world.run(30);
        expect(world.state()).toMatchObject({
            status: 'paused',
            error: expect.stringMatching(/cut off.*no offline voice/),
        });
        expect([world.ear.heard, (await world.saved('s-0')).status]).toEqual([[], 'unread']);

        world.neural.before = async () => {};
        world.player.play();
        await world.untilHeard('c1s1');
    });

    test.each([
        ['premium', 'kristin', /premium voice stopped responding/],
        ['neural', 'en-good', /can't keep up/],
    ])('by stalling (%s) is replaced at that sentence', async (name, replacement, notice) => {
        const world = await start({ story: { premiumVoice: name === 'premium' } }, (world) => {
            world[name].before = ({ sentence }, index) => sentence.spoken.startsWith('c1s3') && index === 1 && never();
        });
        await world.untilHeard('c1s5');
        expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', ...linesOf(1, 1, 4)]);
        expect(voicesOf(world).slice(3)).toEqual([replacement, replacement]);
        expect(world.notices).toEqual([expect.stringMatching(notice)]);
        expect(longestSilence(world.ear)).toBeLessThan(6000);
    });
});

describe('the governor', () => {
    const texts = [chapterText(1, 400)];

    test('hands a slow voice over at a sentence boundary, and takes it back once it can keep up', async () => {
        const world = await start({ texts, speed: 2 }, ({ neural }) => (neural.cost = 0.9));
        await world.run(120);
        expect(world.state().voiceKind).toBe('system');

        world.player.setSpeed(1);
        world.neural.cost = 0.3;
        await world.run(120);
        const heard = world
            .firstWords(world.ear.heard.filter(({ text }) => text.endsWith('this')))
            .filter((word) => word[0] === 'c');
        const changes = voicesOf(world).filter((voice, index, all) => voice !== all[index - 1]);
        expect(changes).toEqual(['kristin', 'en-good', 'kristin']);
        expect(heard.slice(0, 30)).toEqual(linesOf(1, 1, 30));
        expect(world.notices).toHaveLength(1);
        expect(longestSilence(world.ear)).toBeLessThan(1500);
    });

    test('renders no further ahead than the voice allows, and not while paused', async () => {
        const world = await start({ texts }, () => {});
        await world.run(20);
        const ahead = world.neural.requestCount - world.ear.heard.length;
        expect(ahead * 2.23).toBeGreaterThan(85);
        expect(ahead * 2.23).toBeLessThan(95);

        world.player.pause();
        const { requestCount } = world.neural;
        await world.run(20);
        expect(world.neural.requestCount).toBe(requestCount);
    });

    test.each([
        [0.3, 1.8, 'neural'],
        [0.33, 3, 'system'],
    ])('keeps a locked iPhone under its processor limit at cost %s and speed %s', async (cost, speed, voiceKind) => {
        const work = [];
        const world = await start({ platform: 'ios', texts, speed }, (world) => {
            world.isLocked = true;
            world.neural.cost = cost;
            world.neural.onWork = (ms) => work.push({ at: world.simulation.now(), ms });
        });
        await world.run(240);

        const inMinuteTo = (end) =>
            work.reduce((sum, { at, ms }) => sum + (at <= end && at > end - 60_000 ? ms : 0), 0);
        expect(Math.max(...work.map(({ at }) => inMinuteTo(at)))).toBeLessThan(40_000);
        expect(world.state().voiceKind).toBe(voiceKind);
        expect(longestSilence(world.ear)).toBeLessThan(1500);
    });
});

describe('system voices', () => {
    test('a French story is read by a French voice, with a notice that the neural one cannot', async () => {
        const world = await start({ story: { language: 'fr' } }, () => {});
        await world.untilHeard('c1s2');
        expect(voicesOf(world)).toEqual(['fr-plain', 'fr-plain']);
        expect(world.notices).toEqual([expect.stringMatching(/only English/)]);
    });

    test('a language that is corrected while listening applies from the next sentence, and loses none', async () => {
        const world = await start({ story: { language: 'fr' } }, () => {});
        await world.untilHeard('c1s2');
        await editStory(world.database, 's', { language: 'en' });
        await world.untilHeard('c1s6');
        expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', ...linesOf(1, 1, 5)]);
        expect(voicesOf(world)).toEqual([...Array(3).fill('fr-plain'), ...Array(3).fill('kristin')]);
    });

    test('a network voice is never used, even when it is the saved choice', async () => {
        const world = await start({ voiceId: 'system:en-cloud' }, () => {});
        await world.untilHeard('c1s1');
        expect(voicesOf(world)).toEqual(['en-good']);
        expect(world.notices).toEqual([expect.stringMatching(/so en-good is reading/)]);
    });

    test.each(['dead', 'racing', 'mute', 'erroring'])('one that is %s is replaced at that sentence', async (fault) => {
        const world = await start({ voiceId: 'system' }, () => {});
        await world.untilHeard('c1s3');
        await world.until(() => world.state().word === null);
        world.engine.faults['en-good'] = fault;
        await world.untilHeard('c1s6');
        expect(world.firstWords(world.ear.whole())).toEqual(['Chapter', ...linesOf(1, 1, 5)]);
        expect(world.ear.latest().voice).toBe('en-plain');
        expect(world.notices).toEqual([expect.stringMatching(/en-good stopped working/)]);
    });

    test('the neural voice stands in when none works', async () => {
        const world = await start({ voiceId: 'system' }, ({ engine }) => (engine.voices = []));
        await world.untilHeard('c1s2');
        expect(voicesOf(world)).toEqual(['kristin', 'kristin']);
        expect(world.notices).toEqual([expect.stringMatching(/neural voice is reading/)]);
    });

    test('an engine that says every utterance is done at once does not race through a story', async () => {
        const world = await start(
            { story: { language: 'fr' }, blockMs: 5 },
            ({ engine }) => (engine.faults['fr-plain'] = 'racing'),
        );
        await world.run(10);
        expect(world.state()).toMatchObject({
            status: 'paused',
            position: 0,
            error: expect.stringMatching(/isn't responding/),
        });
        expect((await world.saved('s-0')).status).toBe('unread');
    });
});
