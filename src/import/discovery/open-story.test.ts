import { describe, expect, test } from 'vitest';

import { getStory } from '@/storage/story-storage';

import { htmlPage, link, paragraphsOf, proseOf, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { SITE, testImporter } from '../testing/test-importer';

const NAMES = 'elm oak ash yew fir box bay fig lime pine'.split(' ');
const NAMED = NAMES.map((name, at) => ({ slug: name, title: `Under the ${name}`, mark: at + 1 }));

function edited(site, edit) {
    return (request) => {
        const page = site(request);
        return page && edit(page, request);
    };
}

describe('the preview takes at most four requests', () => {
    const withoutLastLink = (site) => edited(site, (page) => page.replace(/<a [^>]*>Last<\/a>/, ''));
    const prologue = { slug: 'before', title: 'Prologue', mark: 'zero' };

    test.each([
        ['that counts its chapters', serialChapters(1, 40)],
        ['that has a prologue', [prologue, ...serialChapters(1, 40)]],
        ['that skips numbers', [...serialChapters(1, 9), ...serialChapters(12, 41)]],
    ])('on a newest-first list with no link to its last page, %s', async (_, chapters) => {
        const app = testImporter(withoutLastLink(plainSerial(chapters, { newestFirst: true, perPage: 4 })));
        const { preview, previewRequests, storyId } = await app.importLink('/tale/');

        expect(previewRequests).toBeLessThanOrEqual(4);
        expect(preview.excerpt).toContain(`On day ${chapters[0].mark} of`);
        expect(await app.marks(storyId)).toEqual(chapters.map(({ mark }) => mark));
    });

    test.each(['/tale/', '/tale/fir'])('on a paged newest-first list with no numbers, from %s', async (path) => {
        const app = testImporter(plainSerial(NAMED, { newestFirst: true, perPage: 3 }));
        const { previewRequests, storyId } = await app.importLink(path);

        expect(previewRequests).toBeLessThanOrEqual(4);
        expect(await app.marks(storyId)).toEqual(range(1, 10));
    });

    test('on one with no numbers and no last page, by its link to the first chapter', async () => {
        const site = withoutLastLink(plainSerial(NAMED, { newestFirst: true, perPage: 2 }));
        const app = testImporter(
            edited(site, (page) => page.replace('<ul>', `${link('/tale/elm', 'Start reading')}<ul>`)),
        );
        const { previewRequests, storyId, chapterId } = await app.importLink('/tale/');

        expect(previewRequests).toBeLessThanOrEqual(4);
        expect(await app.marks(storyId)).toEqual(range(1, 10));
        expect((await app.chapters(storyId))[0]).toMatchObject({ id: chapterId, title: 'Under the elm' });
    });

    const paged = (links) =>
        edited(plainSerial(serialChapters(1, 5), { links }), (page, { path, query }) => {
            const at = Number(query.get('page') ?? 1);
            const pager = link(at < 3 && `${path}?page=${at + 1}`, 'Next page');
            return path === '/tale/'
                ? page
                : page.replace(/day (\d)/g, `day $1p${at}`).replace('<nav>', `<nav>${pager}`);
        });

    test.each([
        [['contents'], '/tale/'],
        [['contents'], '/tale/chapter-3'],
        [['contents'], '/tale/chapter-3?page=3'],
        [['next', 'previous'], '/tale/chapter-3'],
    ])('and Confirm one, on chapters of three pages (links %j, from %s)', async (links, path) => {
        const app = testImporter(paged(links));
        const preview = await app.importer.previewLink(SITE + path);
        const previewRequests = app.world.requests.length;
        app.world.areTimersFrozen = true;
        const { storyId, chapterId } = await preview.confirm();
        await app.importer.ensureChapter(chapterId);
        const { text, title } = (await app.chapters(storyId)).find(({ id }) => id === chapterId);
        await app.importer.cancel(storyId);

        expect(previewRequests).toBeLessThanOrEqual(4);
        expect(app.world.requests.length - previewRequests).toBeLessThanOrEqual(1);
        expect(text).toBe(
            range(1, 3)
                .flatMap((at) => paragraphsOf(`${title.at(-1)}p${at}`))
                .join('\n\n'),
        );
    });
});

test.each(['/tale/', '/tale/ash', '/tale/pine'])(
    'next links alone turn round a newest-first list with no numbers, from %s',
    async (path) => {
        const app = testImporter(plainSerial(NAMED, { newestFirst: true, links: ['next', 'contents'] }));
        const { storyId } = await app.importLink(path);

        expect(await app.marks(storyId)).toEqual(range(1, 10));
    },
);

describe('a blog whose posts have no numbers', () => {
    const blog = (titleOf, headingsOf) => (request) => {
        const at = NAMES.findIndex((name) => request.path === `/posts/${name}`);
        const to = (name) => name && `/posts/${name}`;
        const nav = `<nav>${link(to(NAMES[at - 1]), 'Previous')} ${link(to(NAMES[at + 1]), 'Next')}</nav>`;
        const { title } = NAMED[at] ?? {};
        return title && htmlPage(titleOf(title), `<article>${headingsOf(title)}${proseOf(at + 1)}</article>${nav}`);
    };
    const names = NAMED.map(({ title }) => title);

    test.each([
        ['"Post | Story"', (post) => `${post} | The Crossing`, (post) => `<h1>${post}</h1>`, names],
        ['"Story: Post"', (post) => `The Crossing: ${post}`, (post) => `<h1>${post}</h1>`, names],
        ['the post', (post) => post, (post) => `${link('/', 'The Crossing')}<h1>${post}</h1>`, names],
        ['the story', () => 'The Crossing', (post) => `<h1>The Crossing</h1><h2>${post}</h2>`, names],
        ['the story, with no heading', () => 'The Crossing', () => '', range(1, 10).map((at) => `Chapter ${at}`)],
    ])('with pages titled by %s', async (_, titleOf, headingsOf, titles) => {
        const app = testImporter(blog(titleOf, headingsOf));
        const { storyId, preview } = await app.importLink('/posts/fig');

        expect(preview.title).toBe('The Crossing');
        expect((await app.chapters(storyId)).map(({ title }) => title)).toEqual(titles);
    });
});

describe('an author who is named only on the story’s own page', () => {
    const site = (perPage, title = 'The Crossing') => {
        const serial = plainSerial(serialChapters(1, 6), { perPage });
        const unsigned = edited(serial, (page) =>
            page
                .replace(/<meta name="author"[^>]*>|<p>by Ada Quill<\/p>/g, '')
                .replace('<nav>', `<nav>${link('/story/7', 'The Crossing')}`),
        );
        const about = htmlPage(title, `<h1>${title}</h1><p>Author: Ada Quill</p>${proseOf('blurb', 2)}`);
        return (request) => (request.path === '/story/7' ? about : unsigned(request));
    };

    test('is in the preview where a request is left for it', async () => {
        const { preview } = await testImporter(site(6)).importLink('/tale/chapter-4');

        expect(preview.author).toBe('Ada Quill');
    });

    test('is otherwise found after Confirm', async () => {
        const app = testImporter(site(3));
        const { storyId, previewRequests } = await app.importLink('/tale/chapter-4');

        expect(previewRequests).toBe(4);
        expect((await getStory(app.db, storyId)).author).toBe('Ada Quill');
    });

    test('is not taken from another story’s page', async () => {
        const { preview } = await testImporter(site(6, 'Iron Orchard')).importLink('/tale/chapter-4');

        expect(preview.author).toBeNull();
    });
});

describe('one text is saved once', () => {
    test.each([
        [
            'a menu',
            `<select name="chapter">${range(1, 3).map((at) => `<option value="/tale/${at}">Part ${at}`)}</select>`,
        ],
        ['a previous link', link('/tale/1', 'Previous Chapter')],
        ['a next link', link('/tale/3', 'Next Chapter')],
    ])('where every address gives the same page, with %s', async (_, links) => {
        const app = testImporter(() => htmlPage('The Crossing', `${links}<article>${proseOf(2)}</article>`));
        const { storyId } = await app.importLink('/tale/2');
        await app.check(storyId);

        expect((await app.marks(storyId)).filter((mark) => mark !== 'failed')).toEqual([2]);
    });

    test.each([1, 3])('where the link is a second address of chapter %i, with another title', async (linked) => {
        const site = plainSerial(serialChapters(1, 5));
        const alias = () => site({ path: `/tale/chapter-${linked}` }).replaceAll(`Chapter ${linked}`, 'Chapter Rain');
        const app = testImporter((request) => (request.path === '/read/77' ? alias() : site(request)));
        const { storyId, preview } = await app.importLink('/read/77');

        expect(await app.marks(storyId)).toEqual(range(1, 5));
        expect(preview.linkedChapter.index).toBe(linked - 1);
    });
});
