import { describe, expect, test } from 'vitest';

import { htmlPage, link, paragraphsOf, proseOf, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { SITE, testImporter } from '../testing/test-importer';

describe.each([
    ['one page', {}],
    ['newest first', { newestFirst: true }],
    ['paged, which must not interleave', { perPage: 5 }],
    ['paged and newest first', { perPage: 5, newestFirst: true }],
    ['paged, ending in a page of one', { perPage: 11, newestFirst: true }],
    ['with no links between chapters', { perPage: 5, links: ['contents'] }],
])('a list: %s', (_, layout) => {
    test.each(
        [
            ['/tale/', 1],
            ['/tale/?page=2', 1],
            ['/tale/chapter-1', 1],
            ['/tale/chapter-13?utm_source=feed', 13],
            ['/tale/chapter-23#comments', 23],
        ].filter(([path]) => layout.perPage || !path.includes('page=')),
    )('from %s', async (path, current) => {
        const app = testImporter(plainSerial(serialChapters(1, 23), layout));
        const { preview, previewRequests, storyId, chapterId } = await app.importLink(path);

        expect(await app.marks(storyId)).toEqual(range(1, 23));
        expect((await app.chapters(storyId))[current - 1].id).toBe(chapterId);
        expect(preview).toMatchObject({ title: 'The Crossing', author: 'Ada Quill', language: 'en' });
        expect(preview.excerpt).toBe(paragraphsOf(1).join('\n\n').slice(0, 300));
        expect(previewRequests).toBeLessThanOrEqual(4);
        expect(preview.isCountFinal).toBe(preview.chapterCount === 23);
        expect(await app.check(storyId)).toBe(0);
    });
});

test.each([100, 4])(
    'a newest-first list with no numbers is turned round by its links (%i to a page)',
    async (perPage) => {
        const names = 'elm oak ash yew fir box bay fig lime'.split(' ');
        const chapters = names.map((name, at) => ({ slug: name, title: `Under the ${name}`, mark: at + 1 }));
        for (const path of ['/tale/', '/tale/ash']) {
            const app = testImporter(plainSerial(chapters, { newestFirst: true, perPage }));
            const { storyId } = await app.importLink(path);

            expect(await app.check(storyId)).toBe(0);
            expect(await app.marks(storyId)).toEqual(range(1, 9));
        }
    },
);

test('pages that go back through the story, while their rows go forwards, are read in order', async () => {
    const layout = { newestFirst: true, perPage: 4, editRows: (rows) => rows.reverse() };
    const app = testImporter(plainSerial(serialChapters(1, 11), layout));
    const { storyId } = await app.importLink('/tale/');

    expect(await app.marks(storyId)).toEqual(range(1, 11));
});

test('no page is asked for twice', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 30)));
    await app.importLink('/tale/chapter-20');

    expect(app.world.requests).toHaveLength(31);
});

test('two volumes that both have a "Chapter 1" keep both, and the link opens the right one', async () => {
    const chapters = range(1, 8).map((mark) => ({
        slug: `v${Math.ceil(mark / 4)}-c${((mark - 1) % 4) + 1}`,
        title: `Chapter ${((mark - 1) % 4) + 1}`,
        mark,
    }));
    const app = testImporter(plainSerial(chapters));
    const { storyId, preview } = await app.importLink('/tale/v2-c1');

    expect(await app.marks(storyId)).toEqual(range(1, 8));
    expect(preview.linkedChapter).toEqual({ title: 'Chapter 1', index: 4 });
});

describe('a list that leaves chapters out', () => {
    const fold = (marker) => (rows) => [...rows.slice(0, 4), marker, ...rows.slice(-4)];
    const unnumbered = [...'abcdefghijklmnopqrst'].map((letter, at) => ({
        slug: `of-${letter}`,
        title: `The Road of ${letter.repeat(3)}`,
        mark: at + 1,
    }));

    test.each([
        ['behind an ellipsis', unnumbered, fold('<li>…</li>')],
        ['with only the numbers to show it', serialChapters(1, 20), fold('')],
        ['after the first few', serialChapters(1, 20), (rows) => rows.slice(0, 6)],
        ['before the latest few', serialChapters(1, 20), (rows) => rows.slice(-6)],
    ])('%s', async (_, chapters, editRows) => {
        for (const path of ['/tale/', `/tale/${chapters[11].slug}`, `/tale/${chapters[18].slug}`]) {
            const app = testImporter(plainSerial(chapters, { editRows }));
            const { storyId } = await app.importLink(path);

            expect(await app.marks(storyId), path).toEqual(range(1, 20));
            expect(await app.check(storyId)).toBe(0);
            expect(await app.marks(storyId), path).toEqual(range(1, 20));
        }
    });

    test('warns where no link leads into the fold', async () => {
        const app = testImporter(
            plainSerial(unnumbered, { editRows: fold('<li>12 hidden</li>'), links: ['contents'] }),
        );
        const { storyId } = await app.importLink('/tale/');

        expect(app.status(storyId).problem).toContain('hides the chapters after “The Road of ddd”');
    });

    test('an author who skips a number loses nothing', async () => {
        const app = testImporter(plainSerial([...serialChapters(1, 4), ...serialChapters(6, 8)]));
        const { storyId } = await app.importLink('/tale/chapter-7');

        expect(await app.marks(storyId)).toEqual([1, 2, 3, 4, 6, 7, 8]);
        expect(app.status(storyId).problem).toBeNull();
    });

    test('a page of the list that fails is reported, and a retry reads it', async () => {
        const site = plainSerial(serialChapters(1, 25), { perPage: 5, links: ['contents'] });
        const app = testImporter((request) => (request.query.get('page') === '4' ? { status: 500 } : site(request)));
        const { storyId } = await app.importLink('/tale/');
        expect(await app.marks(storyId)).toEqual(range(1, 15));
        expect(app.status(storyId).problem).toContain('error 500');

        app.world.site = site;
        await app.importer.retry(storyId);
        await app.importer.whenIdle();
        expect(await app.marks(storyId)).toEqual(range(1, 25));
        expect(app.status(storyId).problem).toBeNull();
    });
});

test('a landing page leads to the contents, and its blurb is no chapter', async () => {
    const site = plainSerial(serialChapters(1, 6));
    const landing = htmlPage(
        'The Crossing',
        `<h1>The Crossing</h1>${proseOf('blurb', 2)}${link('/tale/', 'Table of Contents')}`,
    );
    const app = testImporter((request) => (request.path === '/about-the-crossing' ? landing : site(request)));
    const { storyId, preview } = await app.importLink('/about-the-crossing');

    expect(await app.marks(storyId)).toEqual(range(1, 6));
    expect(preview.linkedChapter).toBeNull();
});

test('a list that a script fetches is read from its endpoint', async () => {
    const site = plainSerial(serialChapters(1, 6), { links: [] });
    const list = JSON.stringify({
        chapters: range(1, 6).map((at) => ({ title: `Chapter ${at}`, url: `/tale/chapter-${at}` })),
    });
    const landing = htmlPage(
        'The Crossing',
        `<h1>The Crossing</h1>${proseOf('blurb', 2)}<script>fetch('/api/tales/3/chapters').then(show)</script>`,
    );
    const app = testImporter(
        (request) => ({ '/tale/': landing, '/api/tales/3/chapters': list })[request.path] ?? site(request),
    );
    const { storyId, preview } = await app.importLink('/tale/');

    expect(await app.marks(storyId)).toEqual(range(1, 6));
    expect(preview.title).toBe('The Crossing');
});

test('contents that list only volumes lead to the chapters of each', async () => {
    const site = plainSerial(serialChapters(1, 12), { links: [] });
    const listing = (links) =>
        htmlPage('The Crossing', `<h1>The Crossing</h1><ul><li>${links.join('</li><li>')}</li></ul>`);
    const app = testImporter((request) => {
        const volume = Number(/volume-(\d)/.exec(request.path)?.[1]);
        if (volume) {
            return listing(range(volume * 3 - 2, volume * 3).map((at) => link(`/tale/chapter-${at}`, `Chapter ${at}`)));
        }
        return request.path === '/tale/'
            ? listing(range(1, 4).map((at) => link(`/tale/volume-${at}`, `Volume ${at}`)))
            : site(request);
    });
    const { storyId, previewRequests } = await app.importLink('/tale/');

    expect(await app.marks(storyId)).toEqual(range(1, 12));
    expect(previewRequests).toBeLessThanOrEqual(4);
});

test.each([2, 5])('a list of one volume leads on to the others, from chapter %i', async (linked) => {
    const pathOf = (at) => at >= 1 && at <= 9 && `/tale/book-${Math.ceil(at / 3)}/chapter-${((at - 1) % 3) + 1}`;
    const app = testImporter(({ path }) => {
        const at = range(1, 9).find((number) => pathOf(number) === path);
        const nav =
            link(pathOf(at - 1), 'Previous Chapter') + link('.', 'Contents') + link(pathOf(at + 1), 'Next Chapter');
        const rows = range(1, 3).map((number) => `<p>${link(`chapter-${number}`, `Chapter ${number}`)}</p>`);
        return at
            ? htmlPage(`Chapter ${path.at(-1)} - The Crossing`, `<article>${proseOf(at)}</article><nav>${nav}</nav>`)
            : /book-\d\/$/.test(path) && htmlPage('The Crossing', rows.join(''));
    });
    const { storyId } = await app.importLink(pathOf(linked));

    expect(await app.marks(storyId)).toEqual(range(1, 9));
});

test('a menu on each chapter is a list', async () => {
    const app = testImporter(({ path }) => {
        const number = Number(/^\/read\/(\d+)$/.exec(path)?.[1]);
        const options = range(1, 7).map(
            (at) => `<option value="/read/${at}" ${at === number ? 'selected' : ''}>Chapter ${at}</option>`,
        );
        return (
            number <= 7 &&
            htmlPage(
                'The Crossing',
                `<select name="chapter">${options.join('')}</select><article>${proseOf(number)}</article>`,
            )
        );
    });
    const { storyId, preview } = await app.importLink('/read/4');

    expect(await app.marks(storyId)).toEqual(range(1, 7));
    expect(preview).toMatchObject({ chapterCount: 7, isCountFinal: true });
});

describe('chapters spread over several pages', () => {
    const site =
        (hasContents) =>
        ({ path }) => {
            if (path === '/book/9/') {
                return (
                    hasContents &&
                    htmlPage(
                        'The Crossing',
                        range(1, 4)
                            .map((at) => `<p>${link(`/book/9/10${at}.html`, `Chapter ${at}`)}</p>`)
                            .join(''),
                    )
                );
            }
            const [, number, page = '1'] = /^\/book\/9\/10([1-4])(?:_([23]))?\.html$/.exec(path) ?? [];
            const next =
                page < '3'
                    ? link(`10${number}_${+page + 1}.html`, 'Next page')
                    : link(number < '4' && `10${+number + 1}.html`, 'Next chapter');
            const previous =
                page > '1'
                    ? link(`10${number}${page === '2' ? '' : '_2'}.html`, 'Previous page')
                    : link(number > '1' && `10${+number - 1}_3.html`, 'Previous chapter');
            return (
                number &&
                htmlPage(
                    `Chapter ${number}`,
                    `<h1>Chapter ${number}</h1><div>${proseOf(`${number}p${page}`)}</div><nav>${previous} ${link(hasContents && '/book/9/', 'Contents')} ${next}</nav>`,
                )
            );
        };

    test.each([
        [true, '/book/9/103.html'],
        [true, '/book/9/103_2.html'],
        [false, '/book/9/103.html'],
    ])('are joined (contents: %s, from %s)', async (hasContents, path) => {
        const app = testImporter(site(hasContents));
        const { storyId } = await app.importLink(path);

        const texts = range(1, 4).map((number) =>
            range(1, 3)
                .flatMap((page) => paragraphsOf(`${number}p${page}`))
                .join('\n\n'),
        );
        expect((await app.chapters(storyId)).map(({ text }) => text)).toEqual(texts);
    });

    test('are not saved in part when a later page fails', async () => {
        const app = testImporter((request) =>
            request.path.endsWith('102_2.html') ? { status: 500 } : site(true)(request),
        );
        const { storyId } = await app.importLink('/book/9/');

        expect(await app.marks(storyId)).toEqual(['1p1', 'failed', '3p1', '4p1']);
    });
});

test('a book on one page is split, in one request', async () => {
    const book = htmlPage(
        'The Crossing',
        range(1, 12)
            .map((at) => `<h2>Chapter ${at}</h2>${proseOf(at, 50)}`)
            .join(''),
    );
    const app = testImporter(() => book);
    const { storyId } = await app.importLink('/book.html');

    expect(await app.marks(storyId)).toEqual(range(1, 12));
    expect(app.world.requests).toHaveLength(1);
    expect(await app.check(storyId)).toBe(0);
});

test('a very long chapter of a serial is not split', async () => {
    const chapters = serialChapters(1, 3);
    chapters[1].html = proseOf(2, 600);
    const app = testImporter(plainSerial(chapters, { links: ['contents'] }));
    const { storyId } = await app.importLink('/tale/chapter-2');

    expect(await app.marks(storyId)).toEqual([1, 2, 3]);
});

test('a list of more than 20,000 chapters is refused', async () => {
    const app = testImporter(plainSerial(serialChapters(1, 20_100), { perPage: 50 }));

    await expect(app.importer.previewLink(`${SITE}/tale/`)).rejects.toThrow('more than 20,000 chapters');
});
