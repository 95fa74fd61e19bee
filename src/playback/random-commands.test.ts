import fc from 'fast-check';
import { expect, test } from 'vitest';

import { saveDictionaryEntry } from '@/storage/dictionary-storage';
import { editStory } from '@/storage/story-storage';

import { PLATFORMS, createWorld } from './testing/listening-world';
import { chapterText } from './testing/test-voices';

const SENTENCES = 8;
const TEXTS = [1, 2, 3, 4].map((chapter) => chapterText(chapter, SENTENCES));
const RUNS = Number(process.env.PLAYER_RUNS ?? 10);

/** `listens` is what the model says a command does to the wish to listen, and `moves` that it may change the place. */
const command = (name, perform, traits = {}, argument = fc.constant(null)) => {
    return argument.map((value) => ({ name, value, perform, ...traits, toString: () => `${name}(${value ?? ''})` }));
};
const offset = fc.nat(TEXTS[0].length - 1);
const moves = { moves: true };

const COMMANDS = fc.oneof(
    command('play', ({ player }) => player.play(), { listens: true }),
    command('pause', ({ player }) => player.pause(), { listens: false }),
    command('tap', ({ player }, at) => player.seek(at, { play: true }), { listens: true, ...moves }, offset),
    command('scrub', ({ player }, at) => player.seek(at), moves, offset),
    command('skip', ({ player }, seconds) => player.skip(seconds), moves, fc.constantFrom(-15, 15)),
    command('next', ({ player }) => player.nextChapter(), moves),
    command('previous', ({ player }) => player.previousChapter(), moves),
    command(
        'open',
        (world, index) => void world.play({ chapterId: `s-${index}` }),
        { listens: true, ...moves },
        fc.nat(3),
    ),
    command('speed', ({ player }, speed) => player.setSpeed(speed), {}, fc.constantFrom(0.5, 1, 1.8, 3)),
    command(
        'voice',
        ({ database }, voiceId) => void editStory(database, 's', { voiceId }),
        {},
        fc.constantFrom('john', 'system'),
    ),
    command(
        'premium',
        ({ database }, premiumVoice) => void editStory(database, 's', { premiumVoice }),
        {},
        fc.boolean(),
    ),
    command('preview', ({ player }) => void player.preview({ text: 'Preview words' })),
    command(
        'entry',
        ({ database }) => void saveDictionaryEntry(database, 'e', { term: 'on', phonetic: 'ON', caseSensitive: true }),
    ),
    command('cost', ({ neural }, cost) => (neural.cost = cost), {}, fc.constantFrom(0, 0.2, 2)),
    command('glitch', ({ premium }) => (premium.before = () => Promise.reject(new Error('Refused.')))),
    command('call', async ({ device, run }) => {
        device.startCall();
        await run(0.2);
        device.endCall();
    }),
);

const STEPS = fc.array(fc.tuple(COMMANDS, fc.constantFrom(0, 0, 0.04, 0.4, 2, 5)), { minLength: 10, maxLength: 30 });

/** Sentences count from 0 through the story. */
function numberOf(text) {
    const match = /^c(\d)s(\d)/.exec(text ?? '');
    return match && (match[1] - 1) * SENTENCES + (match[2] - 1);
}

function checkHighlight(world) {
    const { ear, simulation } = world;
    const line = ear.latest();
    const isSounding = line && simulation.now() - line.to < 15 && simulation.now() - line.from > 100;
    // The highlight may move on as the last word dies away.
    if (isSounding && line.word < 4 && numberOf(line.text) !== null) {
        expect(numberOf(world.highlighted()), 'the highlight').toBe(numberOf(line.text));
    }
}

async function follow(world, steps) {
    let listens = true;
    /** The sentence that reading has reached, while nothing has moved it. */
    let reached = null;
    let looked = 0;

    function checkOrder() {
        for (const { text } of world.ear.heard.slice(looked)) {
            const number = numberOf(text);
            if (number !== null && reached !== null) {
                expect([reached, reached + 1], 'the next sentence').toContain(number);
            }
            reached = number ?? reached;
        }
        looked = world.ear.heard.length;
    }

    await world.play();
    for (const [step, seconds] of steps) {
        listens = step.listens ?? listens;
        reached = step.moves ? null : reached;
        await step.perform(world, step.value);
        const heardBefore = world.ear.heard.length;
        for (let time = 0; time < seconds; time += 0.04) {
            await world.run(0.04);
            checkHighlight(world);
            checkOrder();
        }
        const { status, error } = world.state();
        if (seconds > 0) {
            expect(listens ? ['playing', 'waiting', 'ended'] : ['paused', 'ended'], error).toContain(status);
        }
        if (seconds > 0 && status === 'ended') {
            [listens, reached] = [false, null];
        } else if (!listens) {
            expect(
                world.ear
                    .texts()
                    .slice(heardBefore)
                    .filter((text) => !/words$/.test(text)),
            ).toEqual([]);
        }
    }
}

test.each(PLATFORMS)(
    'random commands on %s never give two voices, a stale highlight or a lost place',
    async (platform) => {
        const scenario = async (steps, voiceId) => {
            const texts = [TEXTS[0], TEXTS[1], null, TEXTS[3]];
            const world = await createWorld({ platform, voiceId, texts, blockMs: 40, downloaded: TEXTS });
            await follow(world, steps);
            expect(world.ear.overlaps).toEqual([]);

            // Whatever happened, it can still play, and a restart finds the place where it was paused.
            world.player.play();
            const heardBefore = world.ear.heard.length;
            await world.until(() => world.ear.heard.length > heardBefore, 60);
            await world.run(0.2);
            world.player.pause();
            await world.run(1);
            const place = world.highlighted();
            world.player.close();
            await world.run(4);
            expect(world.device.isAwake()).toBe(false);
            await world.play({ play: false });
            expect(world.highlighted()).toBe(place ?? world.highlighted());
        };
        await fc.assert(fc.asyncProperty(STEPS, fc.constantFrom('kristin', 'system'), scenario), {
            seed: 7,
            numRuns: RUNS,
        });
    },
);
