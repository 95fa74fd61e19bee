import { describe, expect, test } from 'vitest';

import { htmlPage, link, paragraphsOf, proseOf, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { SITE, testImporter } from '../testing/test-importer';

async function buyPro(app) {
    app.world.limit = null;
    app.importer.resume();
    await app.importer.whenIdle();
}

describe('the free cap', () => {
    test('saves the first 50 of 120, says so after a restart, and Pro brings the rest', async () => {
        const app = testImporter(plainSerial(serialChapters(1, 120)), { limit: 50 });
        const { preview, storyId, chapterId } = await app.importLink('/tale/chapter-80');
        const cap = { leftOut: 70, isLeftOutFinal: true, linkedChapterLeftOut: true };
        expect(preview).toMatchObject({ chapterCount: 120, cap });
        expect(await app.marks(storyId)).toEqual(range(1, 50));
        expect((await app.chapters(storyId))[0].id).toBe(chapterId);

        await app.relaunch();
        expect(app.status(storyId).cap).toEqual(cap);

        await buyPro(app);
        expect(await app.marks(storyId)).toEqual(range(1, 120));
        expect(app.status(storyId).cap).toBeNull();
    });

    test.each([
        [
            'a paged list',
            { perPage: 3 },
            17,
            range(1, 10),
            { leftOut: 10, isLeftOutFinal: true, linkedChapterLeftOut: true },
        ],
        [
            'a paged list',
            { perPage: 3, newestFirst: true },
            8,
            range(1, 10),
            { leftOut: 10, linkedChapterLeftOut: false },
        ],
        ['next links', { links: ['next'] }, 1, range(1, 10), { isLeftOutFinal: false, linkedChapterLeftOut: false }],
        [
            'next links',
            { links: ['next'] },
            17,
            range(1, 10),
            { leftOut: 7, isLeftOutFinal: false, linkedChapterLeftOut: true },
        ],
        ['links both ways', { links: ['next', 'previous'] }, 7, range(1, 10), { isLeftOutFinal: false }],
        ['previous links', { links: ['previous'] }, 20, [...range(1, 9), 20], { leftOut: 10, isLeftOutFinal: false }],
    ])('with %s %j from chapter %i, is lifted by Pro or by a check', async (_, layout, linked, kept, cap) => {
        for (const lift of [buyPro, (app, storyId) => app.check(storyId)]) {
            const app = testImporter(plainSerial(serialChapters(1, 20), layout), { limit: 10 });
            const { storyId } = await app.importLink(`/tale/chapter-${linked}`);
            expect(await app.marks(storyId)).toEqual(kept);
            expect(app.status(storyId).cap).toMatchObject(cap);

            await lift(app, storyId);
            expect(await app.marks(storyId)).toEqual(range(1, 20));
            expect(app.status(storyId).cap).toBeNull();
        }
    });

    describe.each([
        ['a paged list', { perPage: 2 }],
        ['a list that stops short', { editRows: (rows) => rows.slice(0, 4) }],
        ['links both ways', { links: ['next', 'previous'] }],
        ['next links and a first', { links: ['next', 'first'] }],
    ])('where %s cannot place the linked chapter at Confirm', (_, layout) => {
        const chapters = [...'abcdefghijklmnop'].map((letter, at) => ({
            slug: `of-${letter}`,
            title: `The Road of ${letter.repeat(3)}`,
            mark: at + 1,
        }));

        test.each([9, 10, 11, 15])('chapter %i stays, and counts towards the cap', async (linked) => {
            const app = testImporter(plainSerial(chapters, layout), { limit: 10 });
            const { storyId, chapterId } = await app.importLink(`/tale/${chapters[linked - 1].slug}`);

            expect(await app.marks(storyId)).toEqual([...range(1, 9), Math.max(10, linked)]);
            expect((await app.chapters(storyId))[Math.min(10, linked) - 1].id).toBe(chapterId);
            expect(app.status(storyId).cap).toMatchObject({ linkedChapterLeftOut: false });

            await buyPro(app);
            expect(await app.marks(storyId)).toEqual(range(1, 16));
        });
    });

    test('counts the locked chapters that a walk passes', async () => {
        const chapters = serialChapters(1, 14);
        chapters[9].html = chapters[10].html = `${proseOf('teaser', 2)}<p>This chapter is locked.</p>`;
        const app = testImporter(plainSerial(chapters, { links: ['next'] }), { limit: 10 });
        const { storyId } = await app.importLink('/tale/chapter-1');

        expect(await app.marks(storyId)).toEqual([...range(1, 9), 'failed']);
    });

    test.each([[{}], [{ links: ['next'] }]])('is not mentioned for a story that just fits (%j)', async (layout) => {
        const app = testImporter(plainSerial(serialChapters(1, 10), layout), { limit: 10 });
        const { storyId, preview } = await app.importLink('/tale/chapter-1');

        expect([preview.cap, app.status(storyId).cap]).toEqual([null, null]);
    });

    test('keeps the remainder of a paste for Pro', async () => {
        const text = range(1, 12)
            .flatMap((at) => [`Chapter ${at}`, ...paragraphsOf(at, 50)])
            .join('\n\n');
        const app = testImporter(() => null, { limit: 10 });
        app.world.isOnline = false;
        const preview = await app.importer.previewText('The Crossing', text);
        const { storyId } = await preview.confirm();
        expect(preview.cap).toEqual({ leftOut: 2, isLeftOutFinal: true, linkedChapterLeftOut: false });
        expect(await app.marks(storyId)).toEqual(range(1, 10));

        await app.relaunch();
        await buyPro(app);
        expect(await app.marks(storyId)).toEqual(range(1, 12));
        expect((await app.importer.previewText('The Crossing', text)).isInLibrary).toBe(true);
    });
});

describe('a story that is already there', () => {
    test('opens at the linked chapter, even offline', async () => {
        const app = testImporter(plainSerial(serialChapters(1, 5)));
        const first = await app.importLink('/tale/');
        app.world.isOnline = false;
        const again = await app.importLink('Read this! fiction.test/tale/chapter-4/?fbclid=abc');

        expect(again.preview).toMatchObject({ isInLibrary: true, linkedChapter: { title: 'Chapter 4', index: 3 } });
        expect(again.storyId).toBe(first.storyId);
        expect(again.chapterId).toBe((await app.chapters(first.storyId))[3].id);
    });

    test.each([[{}], [{ links: ['next', 'previous'] }]])(
        'gains a chapter that was published since (%j)',
        async (layout) => {
            const chapters = serialChapters(1, 9);
            const app = testImporter(plainSerial(chapters, layout));
            const { storyId } = await app.importLink('/tale/chapter-2');
            chapters.push(...serialChapters(10, 11));
            const again = await app.importLink('/tale/chapter-11');

            expect(again.storyId).toBe(storyId);
            expect(await app.marks(storyId)).toEqual(range(1, 11));
            expect(again.chapterId).toBe((await app.chapters(storyId))[10].id);
        },
    );

    test('is saved once when Confirm is pressed twice', async () => {
        const app = testImporter(plainSerial(serialChapters(1, 5)));
        const preview = await app.importer.previewLink(`${SITE}/tale/chapter-2`);
        const [one, other] = await Promise.all([preview.confirm(), preview.confirm()]);
        await app.importer.whenIdle();

        expect(one).toEqual(other);
        expect(await app.marks(one.storyId)).toEqual(range(1, 5));
    });
});

test('an adult gate is passed only with consent, which lasts over a restart', async () => {
    const chapters = serialChapters(1, 4);
    const site = plainSerial(chapters);
    const gate = (path) =>
        htmlPage('Warning', `<p>This work could have adult content.</p>${link(`${path}?view_adult=true`, 'Proceed')}`);
    const app = testImporter((request) =>
        request.path.includes('chapter') && !request.query.has('view_adult') ? gate(request.path) : site(request),
    );
    for (const path of ['/tale/', '/tale/chapter-2']) {
        await expect(app.importer.previewLink(SITE + path)).rejects.toMatchObject({ kind: 'adult-gate' });
    }
    expect(app.world.requests.filter(({ path }) => path.includes('adult'))).toEqual([]);

    const { storyId } = await app.importLink('/tale/chapter-2', { allowAdult: true });
    chapters.push(...serialChapters(5, 5));
    await app.relaunch();
    await app.check(storyId);
    expect(await app.marks(storyId)).toEqual(range(1, 5));
});
