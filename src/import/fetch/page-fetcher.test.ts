import { expect, test } from 'vitest';

import { htmlPage, link, range } from '../testing/fixture-site';
import { plainSerial, serialChapters } from '../testing/plain-serial';
import { SITE, testImporter } from '../testing/test-importer';

const site = plainSerial(serialChapters(1, 4));

function refusing(path, replies) {
    return testImporter((request) => (request.path === path && replies.shift()) || site(request));
}

function gapsBetween(requests) {
    return requests.slice(1).map(({ at }, index) => at - requests[index].at);
}

test('background requests keep a pace, which a preview and a loopback host do not', async () => {
    const [remote, local] = [testImporter(site), testImporter(site)];
    await remote.importLink('/tale/');
    await local.importLink('http://127.0.0.1:9/tale/');

    expect(gapsBetween(remote.world.requests)).toEqual([0, 1000, 1000, 1000]);
    expect(gapsBetween(local.world.requests)).toEqual([0, 0, 0, 0]);
});

test.each([
    ['in seconds', '30'],
    ['as a date', new Date(1_700_000_031_000).toUTCString()],
])('Retry-After %s is waited out', async (_, value) => {
    const app = refusing('/tale/chapter-2', [{ status: 429, headers: { 'retry-after': value } }]);
    const { storyId } = await app.importLink('/tale/');

    expect(gapsBetween(app.world.requests)).toEqual([0, 1000, 30_000, 1000, 1000]);
    expect(await app.marks(storyId)).toEqual(range(1, 4));
});

test('a very long Retry-After fails at once, and the site is not asked again meanwhile', async () => {
    const app = refusing('/tale/', [{ status: 503, headers: { 'retry-after': '3600' } }]);
    await expect(app.importer.previewLink(`${SITE}/tale/`)).rejects.toThrow('Try again in 60 min');
    await expect(app.importer.previewLink(`${SITE}/tale/`)).rejects.toThrow('Try again in 60 min');

    expect(app.world.requests).toHaveLength(1);
});

test('retries are few, with growing waits', async () => {
    const app = refusing('/tale/chapter-2', Array(9).fill({ status: 500 }));
    const { storyId } = await app.importLink('/tale/');

    expect(gapsBetween(app.world.requests.filter(({ path }) => path.endsWith('-2')))).toEqual([2000, 4000, 8000]);
    expect(await app.marks(storyId)).toEqual([1, 'failed', 3, 4]);
});

test('a public site cannot send the app to a private address', async () => {
    const rows = range(1, 3).map(
        (at) => `<li class="wp-manga-chapter">${link(`http://192.168.0.1/chapter-${at}`, `Chapter ${at}`)}</li>`,
    );
    const app = testImporter(() => htmlPage('The Crossing', rows.join('')));

    await expect(app.importer.previewLink(SITE)).rejects.toThrow('private address');
    expect(app.world.requests.filter(({ path }) => path.includes('chapter-'))).toEqual([]);
});
