import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { savePosition } from '@/storage/progress-storage';
import { editStory, getStory } from '@/storage/story-storage';

import { proseOf, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { CHALLENGE, testImporter } from '../testing/test-importer';

const HOUR = 60 * 60 * 1000;
const NOTICE = { slug: 'chapter-5', title: 'Away this week', mark: 'notice', html: proseOf('notice', 1) };

async function imported(chapters, layout = {}) {
    const app = testImporter(plainSerial(chapters, layout));
    const { storyId } = await app.importLink(`/tale/${chapters[0].slug}`);
    const publish = async (changed) => {
        app.world.site = plainSerial(changed, layout);
        const count = await app.check(storyId);
        expect(await app.check(storyId), 'a second check').toBe(0);
        return { count, marks: await app.marks(storyId) };
    };
    return { app, storyId, publish, story: () => getStory(app.db, storyId) };
}

describe.each([
    ['a list', {}],
    ['only links', { links: ['next', 'previous'] }],
])('with %s', (_, layout) => {
    test('new chapters are appended and badged, without stamping the story', async () => {
        const { publish, story } = await imported(serialChapters(1, 4), layout);
        const before = await story();

        expect(await publish(serialChapters(1, 6))).toEqual({ count: 2, marks: range(1, 6) });
        expect(await story()).toMatchObject({ newChapterCount: 2, updatedAt: before.updatedAt });
    });

    test('they still arrive after the author removes early chapters', async () => {
        const { publish } = await imported(serialChapters(1, 8), layout);

        expect(await publish(serialChapters(6, 10))).toEqual({ count: 2, marks: range(1, 10) });
    });

    test.each(['chapter-5', 'hiatus'])('a chapter that replaces a notice at %s is not missed', async (slug) => {
        const { publish } = await imported([...serialChapters(1, 4), { ...NOTICE, slug }], layout);

        expect(await publish(serialChapters(1, 6))).toEqual({ count: 2, marks: [1, 2, 3, 4, 'notice', 5, 6] });
    });

    test('a corrected last chapter is not new', async () => {
        const { publish } = await imported(serialChapters(1, 3), layout);
        const chapters = serialChapters(1, 3);
        chapters[2].html = proseOf(3).replace('river', 'water');

        expect(await publish(chapters)).toEqual({ count: 0, marks: range(1, 3) });
    });
});

test('chapters posted again at new addresses keep their text and progress', async () => {
    const { app, storyId, publish } = await imported(serialChapters(1, 5));
    const { id } = (await app.chapters(storyId))[2];
    await savePosition(app.db, id, 40);
    const reposted = serialChapters(1, 6).map((chapter) => ({
        ...chapter,
        slug: `book-1-${chapter.slug}`,
        title: `Book One, ${chapter.title}`,
    }));

    expect(await publish(reposted)).toEqual({ count: 1, marks: range(1, 6) });
    expect((await app.chapters(storyId))[2]).toMatchObject({
        id,
        positionChar: 40,
        url: expect.stringContaining('book-1-chapter-3'),
    });
});

test('chapters that the author joins are not added again', async () => {
    const { publish } = await imported(serialChapters(1, 4));
    const joined = { slug: 'part-one', title: 'Part One', mark: 0, html: proseOf(1) + proseOf(2) };

    expect(await publish([joined, ...serialChapters(3, 5)])).toEqual({ count: 1, marks: range(1, 5) });
});

test('records keyed by an older version of the app are not doubled', async () => {
    const { app, publish } = await imported(serialChapters(1, 4));
    await app.db.write([], (tx) =>
        tx.run(`UPDATE chapters SET sourceKey = 'old:' || title, url = REPLACE(url, 'https://', 'http://old.') || '/'`),
    );

    expect(await publish(serialChapters(1, 5))).toEqual({ count: 1, marks: range(1, 5) });
});

test('a gap that is filled later takes its place', async () => {
    const { publish } = await imported([...serialChapters(1, 2), ...serialChapters(5, 6)]);

    expect(await publish(serialChapters(1, 7))).toEqual({ count: 3, marks: range(1, 7) });
});

test('whatever the author removes, renames, moves or adds, each text is there once', async () => {
    const edits = fc.record({
        kept: fc.subarray(range(1, 6), { minLength: 3 }),
        swapsFirstTwo: fc.boolean(),
        added: fc.integer({ min: 0, max: 3 }),
        isRenamed: fc.boolean(),
        isPositional: fc.boolean(),
    });
    await fc.assert(
        fc.asyncProperty(edits, async ({ kept, swapsFirstTwo, added, isRenamed, isPositional }) => {
            const serial = (marks, word) =>
                marks.map((mark, at) => ({
                    slug: `p${isPositional ? at + 1 : mark}`,
                    title: `Chapter ${at + 1}: ${word} ${mark}`,
                    mark,
                }));
            const { publish } = await imported(serial(range(1, 6), 'Day'));
            const order = swapsFirstTwo ? [kept[1], kept[0], ...kept.slice(2)] : kept;
            const { count, marks } = await publish(
                serial([...order, ...range(7, 6 + added)], isRenamed ? 'Night' : 'Day'),
            );

            expect(count).toBe(added);
            expect([...marks].sort()).toEqual(range(1, 6 + added));
            expect(marks.slice(6)).toEqual(range(7, 6 + added));
        }),
        { seed: 8, numRuns: 20 },
    );
});

test('a check replaces a chapter that had failed', async () => {
    const site = plainSerial(serialChapters(1, 3));
    const app = testImporter((request) => (request.path.endsWith('-2') ? CHALLENGE : site(request)));
    const { storyId } = await app.importLink('/tale/');
    app.world.site = site;

    expect(await app.check(storyId)).toBe(0);
    expect(await app.marks(storyId)).toEqual(range(1, 3));
});

describe('auto-import', () => {
    test('runs at most every six hours, and only for link stories that have it on', async () => {
        const chapters = serialChapters(1, 3);
        const { app, storyId } = await imported(chapters);
        await (await app.importer.previewText('Pasted', 'She crossed the river at dawn.')).confirm();
        chapters.push(...serialChapters(4, 5));
        app.world.time += 5 * HOUR;
        expect(await app.importer.checkDueStories()).toEqual([]);

        app.world.time += HOUR;
        await editStory(app.db, storyId, { autoImport: false });
        expect(await app.importer.checkDueStories()).toEqual([]);

        await editStory(app.db, storyId, { autoImport: true });
        const twice = await Promise.all([app.importer.checkDueStories(), app.importer.checkDueStories()]);
        expect(twice.flat()).toEqual([{ storyId, title: 'The Crossing', newChapters: 2 }]);
        await app.importer.whenIdle();
        expect(await app.marks(storyId)).toEqual(range(1, 5));
    });

    test('a failure leaves lastCheckedAt alone and waits for the next window, and a success clears the count', async () => {
        const { app, publish, story } = await imported(serialChapters(1, 3));
        const { lastCheckedAt } = await story();
        app.world.site = () => CHALLENGE;
        for (const hours of [6, 1, 5, 6]) {
            app.world.time += hours * HOUR;
            await app.importer.checkDueStories();
        }
        expect(await story()).toMatchObject({ lastCheckedAt, failedCheckCount: 3 });

        await publish(serialChapters(1, 3));
        expect(await story()).toMatchObject({ lastCheckedAt: app.world.time, failedCheckCount: 0 });
    });

    test('offline, a check says so and counts no failure', async () => {
        const { app, storyId, story } = await imported(serialChapters(1, 3));
        app.world.isOnline = false;

        await expect(app.check(storyId)).rejects.toMatchObject({ headline: 'Offline' });
        expect((await story()).failedCheckCount).toBe(0);
    });
});
