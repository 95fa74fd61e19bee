import { expect, test } from 'vitest';

import { htmlPage, link, proseOf } from '../testing/fixture-site';
import { testImporter } from '../testing/test-importer';

test('a loop ends although each link carries a new token', async () => {
    let token = 0;
    const app = testImporter(({ path }) => {
        const at = Number(/chapter-(\d)$/.exec(path)?.[1]);
        const next = link(`/tale/chapter-${at === 5 ? 3 : at + 1}?t=${token++}`, 'Next Chapter');
        const body = `<article><h1>Chapter ${at}</h1>${proseOf(at)}</article><nav>${next}</nav>`;
        return at > 0 && token < 30 && htmlPage(`Chapter ${at} - The Crossing`, body);
    });
    const { storyId } = await app.importLink('/tale/chapter-1');
    expect(await app.marks(storyId)).toEqual([1, 2, 3, 4, 5]);
});
