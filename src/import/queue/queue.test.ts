import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { deleteStory } from '@/storage/delete-story';
import { addTestStory } from '@/storage/testing/test-library';
import { getStory } from '@/storage/story-storage';

import { paragraphsOf, proseOf, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { CHALLENGE, SITE, testImporter } from '../testing/test-importer';

const NEVER = new Promise(() => undefined);

/** Confirms an import whose background requests wait on timers that never fire. */
async function importFrozen(app, path) {
    const preview = await app.importer.previewLink(SITE + path);
    app.world.areTimersFrozen = true;
    return preview.confirm();
}

test('the linked chapter is ready at Confirm, and the downloads go on from it', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 6)));
    await app.importLink('/tale/chapter-4');

    expect(app.world.requests.map(({ path }) => path.slice(6))).toEqual([
        'chapter-4',
        '',
        ...[1, 5, 6, 2, 3].map((at) => `chapter-${at}`),
    ]);
});

test('the player gets a chapter ahead of the queue, with timers frozen', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 6)));
    const { storyId } = await importFrozen(app, '/tale/');
    const chapters = await app.chapters(storyId);
    await app.importer.ensureChapter(chapters[4].id);
    await app.importer.ensureChapter(chapters[1].id);

    expect(await app.marks(storyId)).toEqual([1, 2, 'pending', 'pending', 5, 'pending']);
    await app.importer.cancel(storyId);
});

test('a cancelled import stays so after a restart, until it is retried', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 4)));
    const { storyId } = await importFrozen(app, '/tale/');
    await app.importer.cancel(storyId);
    app.world.areTimersFrozen = false;
    await app.relaunch();
    expect(app.status(storyId)).toMatchObject({ activity: 'cancelled', ready: 1, total: 4 });

    await app.importer.retry(storyId);
    await app.importer.whenIdle();
    expect(await app.marks(storyId)).toEqual(range(1, 4));
});

test('killing the app at any request loses and duplicates nothing', async () => {
    const layouts = [
        {},
        { perPage: 3, newestFirst: true },
        { links: ['next', 'previous'] },
        { links: ['next', 'first'] },
    ];
    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...layouts),
            fc.integer({ min: 1, max: 16 }),
            fc.integer({ min: 1, max: 10 }),
            async (layout, linked, killAt) => {
                const app = testImporter(plainSerial(serialChapters(1, 16), layout));
                const preview = await app.importer.previewLink(`${SITE}/tale/chapter-${linked}`);
                const killed = new Promise((resolve) => {
                    let count = 0;
                    app.world.beforeReply = async () => ++count === killAt && (resolve(true), NEVER);
                });
                const { storyId } = await preview.confirm();
                await killed;
                await app.relaunch();

                expect(await app.marks(storyId)).toEqual(range(1, 16));
            },
        ),
        { seed: 4, numRuns: 12 },
    );
});

test('a challenge or a teaser is never stored, keeps its place, and can be retried', async () => {
    const chapters = serialChapters(1, 5);
    chapters[3].html = `${proseOf('teaser', 2)}<p>This chapter is locked.</p>`;
    const site = plainSerial(chapters);
    const app = testImporter((request) => (request.path === '/tale/chapter-2' ? CHALLENGE : site(request)));
    const { storyId } = await app.importLink('/tale/');
    expect(await app.marks(storyId)).toEqual([1, 'failed', 3, 'failed', 5]);
    expect((await app.chapters(storyId)).map(({ fetchError }) => fetchError?.split(':')[0])).toEqual([
        undefined,
        'The site asked for a browser check',
        undefined,
        'This chapter is behind a paywall',
        undefined,
    ]);

    app.world.site = plainSerial(serialChapters(1, 5));
    await app.importer.retry(storyId);
    await app.importer.whenIdle();
    expect(await app.marks(storyId)).toEqual(range(1, 5));
});

test('a site that refuses again and again is left alone', async () => {
    const site = plainSerial(serialChapters(1, 40));
    const app = testImporter((request) => (/chapter-(?!1$)/.test(request.path) ? CHALLENGE : site(request)));
    const { storyId } = await app.importLink('/tale/');

    expect(app.status(storyId)).toMatchObject({
        ready: 1,
        failed: 8,
        total: 40,
        problem: expect.stringContaining('browser check'),
    });
});

test('going offline pauses the queue and fails no chapter', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 5)));
    app.world.beforeReply = async (path) => (app.world.isOnline = path !== '/tale/chapter-3');
    const { storyId } = await app.importLink('/tale/');
    expect(app.status(storyId)).toMatchObject({ activity: 'offline', ready: 3, failed: 0 });
    await expect(app.importer.previewLink(`${SITE}/other`)).rejects.toMatchObject({ kind: 'offline' });

    app.world.isOnline = true;
    app.importer.resume();
    await app.importer.whenIdle();
    expect(await app.marks(storyId)).toEqual(range(1, 5));
});

test('a write that fails is shown, and the queue is still there afterwards', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 4)));
    const write = vi.spyOn(app.db, 'write');
    app.world.beforeReply = async (path) =>
        path === '/tale/chapter-3' && write.mockRejectedValue(new Error('database or disk is full'));
    const { storyId } = await app.importLink('/tale/');
    expect(app.status(storyId)).toMatchObject({ ready: 2, problem: 'database or disk is full' });

    write.mockRestore();
    app.world.beforeReply = async () => undefined;
    await app.relaunch();
    expect(await app.marks(storyId)).toEqual(range(1, 4));
});

describe('a story that is deleted', () => {
    test.each([[{}], [{ links: ['next', 'previous'] }]])(
        'in mid-import leaves nothing, and can be imported again (%j)',
        async (layout) => {
            const app = testImporter(plainSerial(serialChapters(1, 12), layout));
            app.world.beforeReply = async (path) => {
                const story = await app.db.first('SELECT id FROM stories');
                return path === '/tale/chapter-5' && deleteStory(app.db, story.id);
            };
            const { storyId } = await app.importLink('/tale/chapter-8');
            for (const table of ['chapters', 'chapterContents', 'importPlans', 'heldChapters']) {
                expect(await app.db.all(`SELECT * FROM ${table}`)).toEqual([]);
            }

            const { updatedAt } = await app.db.first('SELECT updatedAt FROM stories');
            app.world.beforeReply = async () => undefined;
            app.world.time -= 60_000;
            expect((await app.importLink('/tale/chapter-8')).storyId).toBe(storyId);
            expect(await app.marks(storyId)).toEqual(range(1, 12));
            expect((await getStory(app.db, storyId)).updatedAt).toBeGreaterThan(updatedAt);
        },
    );
});

test('two devices make the same records from different links, none stamped as listened to', async () => {
    const site = plainSerial(serialChapters(1, 5));
    const [one, other] = [testImporter(site), testImporter(site)];
    await one.importLink('/tale/chapter-4');
    await other.importLink('https://www.fiction.test/tale/?utm_medium=mail');
    const records = (app) => app.db.all('SELECT id, storyId, "index", updatedAt FROM chapters ORDER BY id');

    expect(await records(one)).toEqual(await records(other));
    expect((await records(one)).map(({ updatedAt }) => updatedAt)).toEqual([0, 0, 0, 0, 0]);
});

test('a chapter that came by sync is fetched only when it is needed', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 2)));
    await addTestStory(app.db, 'synced', [null, null], { sourceType: 'url', sourceUrl: `${SITE}/tale/` });
    await app.db.write([], (tx) => tx.run(`UPDATE chapters SET url = '${SITE}/tale/chapter-' || ("index" + 1)`));
    await app.relaunch();
    await app.importer.ensureChapter('synced-1');

    expect(await app.marks('synced')).toEqual(['pending', 2]);
});

describe('"Download again"', () => {
    async function imported() {
        const chapters = serialChapters(1, 2);
        const app = testImporter(plainSerial(chapters));
        return { app, chapters, ...(await app.importLink('/tale/')) };
    }

    test('takes the corrected text', async () => {
        const { app, chapters, storyId, chapterId } = await imported();
        chapters[0].html = proseOf(1, 5);
        await app.importer.downloadAgain(chapterId);

        expect((await app.chapters(storyId))[0].text).toBe(paragraphsOf(1, 5).join('\n\n'));
    });

    test.each(['', '<p>I have taken this chapter down because the book is out in print at last.</p>'])(
        'keeps the saved text where the page now holds %j',
        async (html) => {
            const { app, chapters, storyId, chapterId } = await imported();
            chapters[0].html = html;

            await expect(app.importer.downloadAgain(chapterId)).rejects.toMatchObject({ kind: 'no-text' });
            expect(await app.marks(storyId)).toEqual([1, 2]);
        },
    );
});
