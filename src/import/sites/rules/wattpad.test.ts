import { expect, test } from 'vitest';

import { htmlPage, proseOf, range } from '../../testing/fixture-site';
import { expectWholeStory } from '../../testing/test-importer';

const json = (value) => ({ body: JSON.stringify(value), headers: { 'content-type': 'application/json' } });
const textOf = (at, count?) => proseOf(at, count).replaceAll('<p>', '<p data-p-id="9f">');

const pad =
    (mature) =>
    ({ path, query }) => {
        if (path === '/api/v3/stories/55') {
            const parts = range(1, 5).map((at) => ({
                id: 1000 + at,
                title: `Day ${at}`,
                url: `https://www.wattpad.com/${1000 + at}-day-${at}`,
            }));
            return json({ title: 'The Crossing', user: { name: 'Ada Quill' }, mature, parts });
        }
        if (path.startsWith('/v4/parts/')) {
            return json({ group: { id: '55' } });
        }
        if (path === '/apiv2/storytext') {
            return textOf(Number(query.get('id')) - 1000);
        }
        const at = Number(/^\/(\d+)-/.exec(path)?.[1]) - 1000;
        const firstPageOnly = at ? `<h1>Day ${at}</h1><pre>${textOf(at, 2)}</pre>` : '<div id="app"></div>';
        return htmlPage('Wattpad', firstPageOnly, '<meta property="og:site_name" content="Wattpad">');
    };

test.each([
    ['/1003-day-3', 3],
    ['/story/55-the-crossing', 1],
])('Wattpad, from %s, with all of each chapter', async (path, startsAt) => {
    expect(await expectWholeStory(pad(false), path, 5)).toMatchObject({
        title: 'The Crossing',
        author: 'Ada Quill',
        startsAt,
    });
});

test('a mature story needs consent', async () => {
    await expect(expectWholeStory(pad(true), '/1003-day-3', 5)).rejects.toMatchObject({ kind: 'adult-gate' });
    await expectWholeStory(pad(true), '/1003-day-3', 5, { allowAdult: true });
});

test('a story’s empty shell is known by its title', async () => {
    const shell = htmlPage('The Crossing - Wattpad', '<div id="app"></div>');
    const site = (request) => (request.path.startsWith('/story/') ? shell : pad(false)(request));
    expect(await expectWholeStory(site, '/story/55-the-crossing', 5)).toMatchObject({ title: 'The Crossing' });
});
