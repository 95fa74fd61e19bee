import { expect, test } from 'vitest';

import { htmlPage, link, proseOf, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { CHALLENGE, SITE, testImporter } from '../testing/test-importer';

const BOTH_WAYS = { links: ['next', 'previous'] };

test.each([
    [['next', 'previous'], 1],
    [['next', 'previous'], 3],
    [['next', 'previous'], 17],
    [['next', 'previous'], 24],
    [['next'], 1],
    [['next'], 17],
    [['next', 'first'], 17],
    [['previous'], 24],
    [['previous', 'first'], 24],
])('links %j from chapter %i give the whole story', async (links, linked) => {
    const app = testImporter(plainSerial(serialChapters(1, 24), { links }));
    const { storyId, chapterId, preview, previewRequests } = await app.importLink(`/tale/chapter-${linked}`);

    expect(await app.marks(storyId)).toEqual(range(1, 24));
    expect((await app.chapters(storyId))[linked - 1].id).toBe(chapterId);
    expect(preview.isCountFinal).toBe(false);
    expect(previewRequests).toBeLessThanOrEqual(4);
    expect(app.status(storyId)).toMatchObject({ activity: 'idle', total: 24, isTotalFinal: true, problem: null });
});

test('a prologue before chapter 1 is found, whether or not the addresses count the chapters', async () => {
    const chapters = [{ slug: 'before', title: 'Prologue', mark: 'zero' }, ...serialChapters(1, 14)];
    for (const slugOf of [({ slug }) => slug, ({ mark }) => `id-${mark}x37`]) {
        const app = testImporter(
            plainSerial(
                chapters.map((chapter) => ({ ...chapter, slug: slugOf(chapter) })),
                BOTH_WAYS,
            ),
        );
        const { storyId } = await app.importLink(`/tale/${slugOf(chapters[9])}`);

        expect(await app.marks(storyId)).toEqual(['zero', ...range(1, 14)]);
    }
});

test('an unreachable list falls back on the links', async () => {
    const site = plainSerial(serialChapters(1, 9));
    const app = testImporter((request) => (request.path === '/tale/' ? CHALLENGE : site(request)));
    const { storyId } = await app.importLink('/tale/chapter-6');

    expect(await app.marks(storyId)).toEqual(range(1, 9));
});

test('the contents page, imported later, brings the chapters that no link led to', async () => {
    const chapters = serialChapters(1, 9).map((chapter) => ({ ...chapter, slug: `id-${chapter.mark * 37}` }));
    const app = testImporter(plainSerial(chapters, { links: ['next'] }));
    const { storyId } = await app.importLink('/tale/id-259');
    expect(await app.marks(storyId)).toEqual([7, 8, 9]);

    app.world.site = plainSerial(chapters);
    await app.importLink('/tale/');
    expect(await app.marks(storyId)).toEqual(range(1, 9));
});

test('a dead link before the linked chapter is reported', async () => {
    const site = plainSerial(serialChapters(1, 9), { links: ['next'] });
    const app = testImporter((request) => request.path !== '/tale/chapter-3' && site(request));
    const { storyId } = await app.importLink('/tale/chapter-8');

    expect(await app.marks(storyId)).toEqual([1, 2, 8, 9]);
    expect(app.status(storyId).problem).toContain('before “Chapter 8”');
});

test('a lone chapter whose links are all dead is a story of one chapter', async () => {
    const site = plainSerial(serialChapters(1, 9));
    const app = testImporter((request) => request.path === '/tale/chapter-6' && site(request));
    const { storyId } = await app.importLink('/tale/chapter-6');

    expect(await app.marks(storyId)).toEqual([6]);
    expect(app.status(storyId)).toMatchObject({
        activity: 'idle',
        problem: expect.stringContaining('before “Chapter 6”'),
    });
});

function ring(nextOf, previousOf, slugOf = (number) => `part-${number}`) {
    return ({ path }) => {
        const number = range(1, 8).find((at) => path === `/tale/${slugOf(at)}`);
        const to = (target) => target && `/tale/${slugOf(target)}`;
        const nav = link(to(previousOf(number)), 'Previous') + link(to(nextOf(number)), 'Next');
        return (
            number &&
            htmlPage(
                `Chapter ${number}`,
                `<article><h1>Chapter ${number}</h1>${proseOf(number)}</article><nav>${nav}</nav>`,
            )
        );
    };
}

const named = (number) => 'elm oak ash yew fir box bay fig'.split(' ')[number - 1];

test.each([
    [
        'the last leads to the first',
        ring(
            (at) => (at % 8) + 1,
            (at) => at - 1,
        ),
    ],
    [
        'the last leads to the first, by name',
        ring(
            (at) => (at % 8) + 1,
            (at) => at - 1,
            named,
        ),
    ],
    [
        'the last leads to the middle',
        ring(
            (at) => (at === 8 ? 4 : at + 1),
            (at) => at - 1,
        ),
    ],
    [
        'both ends meet',
        ring(
            (at) => (at % 8) + 1,
            (at) => ((at + 6) % 8) + 1,
        ),
    ],
])('a loop ends the walk: %s', async (name, site) => {
    const app = testImporter(site);
    const { storyId } = await app.importLink(name.includes('name') ? '/tale/bay' : '/tale/part-7');

    expect(await app.marks(storyId)).toEqual(range(1, 8));
});

test('a site that serves its last chapter under every later number ends there', async () => {
    const app = testImporter(({ path }) => {
        const asked = Number(/\d+$/.exec(path)?.[0]);
        const shown = Math.min(asked, 5);
        return htmlPage(
            'The Crossing',
            `<article><h1>Chapter ${shown}</h1>${proseOf(shown)}</article>${link(`/c/${asked + 1}`, 'Next Chapter')}`,
        );
    });
    const { storyId } = await app.importLink('/c/1');

    expect(await app.marks(storyId)).toEqual(range(1, 5));
    expect(await app.check(storyId)).toBe(0);
});

test('"coming soon" is no chapter, and the chapter that takes its place is found', async () => {
    const chapters = serialChapters(1, 4);
    chapters[3].html =
        '<p>This one is still being written, so please check back on Friday, when it will be here for everyone to read at last.</p>';
    const app = testImporter(plainSerial(chapters, BOTH_WAYS));
    const { storyId } = await app.importLink('/tale/chapter-1');
    expect(await app.marks(storyId)).toEqual([1, 2, 3]);

    delete chapters[3].html;
    expect(await app.check(storyId)).toBe(1);
});

test('a server that answers every address with one chapter gives one chapter', async () => {
    const site = plainSerial(serialChapters(1, 9));
    const app = testImporter((request) => site({ ...request, path: '/tale/chapter-6' }));
    const { storyId } = await app.importLink('/saved.html');

    expect(await app.marks(storyId)).toEqual([6]);
});

test('a locked chapter keeps its place, and its teaser is never saved', async () => {
    const chapters = serialChapters(1, 7);
    const teaser = `${proseOf('teaser', 2)}<p>This chapter is locked. Unlock this chapter for 5 coins.</p>`;
    chapters[2].html = chapters[5].html = chapters[6].html = teaser;
    const app = testImporter(plainSerial(chapters, BOTH_WAYS));
    const { storyId } = await app.importLink('/tale/chapter-1');

    expect(await app.marks(storyId)).toEqual([1, 2, 'failed', 4, 5]);
    expect(app.status(storyId).problem).toContain('paywall');

    chapters.forEach((chapter) => delete chapter.html);
    expect(await app.check(storyId)).toBe(2);
    expect(await app.marks(storyId)).toEqual(range(1, 7));
});

test('a challenge stops the walk with a warning, and a later launch carries on', async () => {
    const site = plainSerial(serialChapters(1, 12), BOTH_WAYS);
    const app = testImporter((request) => (request.path === '/tale/chapter-4' ? CHALLENGE : site(request)));
    const { storyId } = await app.importLink('/tale/chapter-8');
    expect(await app.marks(storyId)).toEqual([1, 2, 3, ...range(5, 12)]);
    expect(app.status(storyId)).toMatchObject({
        isTotalFinal: false,
        problem: expect.stringContaining('browser check'),
    });

    app.world.site = site;
    await app.relaunch();
    expect(await app.marks(storyId)).toEqual(range(1, 12));
    expect(app.status(storyId)).toMatchObject({ isTotalFinal: true, problem: null });
});

test('a landing page with only a "start reading" link opens chapter 1', async () => {
    const site = plainSerial(serialChapters(1, 5), BOTH_WAYS);
    const landing = htmlPage(
        'The Crossing',
        `<h1>The Crossing</h1>${proseOf('blurb', 2)}${link('/tale/chapter-1', 'Start reading')}`,
    );
    const app = testImporter((request) => (request.path === '/tale/' ? landing : site(request)));
    const { storyId, preview } = await app.importLink('/tale/');

    expect(await app.marks(storyId)).toEqual(range(1, 5));
    expect(preview.title).toBe('The Crossing');
});

test.each([
    ['challenge', CHALLENGE],
    ['not-found', { status: 404 }],
    ['login', { status: 401 }],
    ['unreachable', { status: 502 }],
    ['no-text', htmlPage('Empty', '<nav><a href="/">Home</a></nav>')],
])('a link that ends in %s says so and saves nothing', async (kind, reply) => {
    const app = testImporter(() => reply);

    await expect(app.importer.previewLink(`${SITE}/tale/chapter-1`)).rejects.toMatchObject({ kind });
    expect(await app.db.all('SELECT * FROM stories')).toEqual([]);
});

test('a next link that jumps a chapter loses nothing', async () => {
    const site = plainSerial(serialChapters(1, 9), BOTH_WAYS);
    const app = testImporter((request) =>
        request.path === '/tale/chapter-5' ? site(request).replace('chapter-6', 'chapter-7') : site(request),
    );
    const { storyId } = await app.importLink('/tale/chapter-2');

    expect(await app.marks(storyId)).toEqual(range(1, 9));
});
