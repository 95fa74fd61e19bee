import { expect, test } from 'vitest';

import { htmlPage, link, paragraphsOf, proseOf, range } from '../testing/fixture-site';
import { expectWholeStory, testImporter } from '../testing/test-importer';

/** Six chapters, whose "Next" does not say whether it leads to a page or a chapter. */
function serial(pathOf, titleOf, hasList) {
    return ({ path, query }) => {
        const address = query.size > 0 ? `${path}?${query}` : path;
        const at = range(1, 6).find((number) => pathOf(number) === address);
        const nav =
            link(at > 1 && pathOf(at - 1), 'Previous') +
            link(hasList && '/toc', 'Contents') +
            link(at < 6 && pathOf(at + 1), 'Next');
        if (path === '/toc') {
            return htmlPage(
                'The Crossing',
                range(1, 6)
                    .map((number) => `<p>${link(pathOf(number), titleOf(number))}</p>`)
                    .join(''),
            );
        }
        return (
            at &&
            htmlPage(
                `${titleOf(at)} - The Crossing`,
                `<article><h1>${titleOf(at)}</h1>${proseOf(at)}</article><nav>${nav}</nav>`,
            )
        );
    };
}

const numbered = (at) => `Chapter ${at}`;

test.each([
    ['a page number', (at) => `/tale?page=${at}`, numbered, true],
    ['a page number, with no list', (at) => `/tale?page=${at}`, numbered, false],
    ['the story’s own address and a count', (at) => (at === 1 ? '/tale/77' : `/tale/77/${at}`), numbered, false],
    [
        'the part of a chapter',
        (at) => `/tale/chapter-${Math.ceil(at / 2)}${at % 2 ? '' : '-2'}`,
        (at) => `Chapter ${Math.ceil(at / 2)}, part ${2 - (at % 2)}`,
        true,
    ],
])('chapters that are addressed by %s are not joined', async (_, pathOf, titleOf, hasList) => {
    const { startsAt } = await expectWholeStory(serial(pathOf, titleOf, hasList), pathOf(4), 6);

    expect(startsAt).toBe(4);
});

test('a link to the second page of a post opens the post at its first', async () => {
    const app = testImporter(({ path }) => {
        const at = ['/the-toll/', '/the-toll/2/'].indexOf(path) + 1;
        const pager = at === 1 ? `1 ${link('/the-toll/2/', '2')}` : `${link('/the-toll/', '1')} 2`;
        return at > 0 && htmlPage('The Toll', `<article>${proseOf(at)}</article><p>Pages: ${pager}</p>`);
    });
    const { storyId } = await app.importLink('/the-toll/2/');

    expect((await app.chapters(storyId)).map(({ text }) => text)).toEqual([
        [1, 2].flatMap((at) => paragraphsOf(at)).join('\n\n'),
    ]);
});

test.each([
    ['/old', '<meta http-equiv="Refresh" content="0; url=/tale/4"><p>Redirecting…</p>'],
    ['/tale/4/amp/', htmlPage('Chapter 4', proseOf(4), '<link rel="canonical" href="/tale/4">')],
])('%s leads to the chapter that it stands for', async (path, page) => {
    const site = serial((at) => `/tale/${at}`, numbered, true);
    const { startsAt } = await expectWholeStory((request) => (request.path === path ? page : site(request)), path, 6);

    expect(startsAt).toBe(4);
});
