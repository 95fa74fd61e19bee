import { expect, test } from 'vitest';

import { plainSerial, serialChapters } from '../testing/plain-serial';
import { testImporter } from '../testing/test-importer';

test('a page that repeats another chapter is not stored', async () => {
    const site = plainSerial(serialChapters(1, 5));
    const app = testImporter((request) => site({ ...request, path: request.path.replace('-4', '-1') }));
    const { storyId } = await app.importLink('/tale/');
    expect(await app.marks(storyId)).toEqual([1, 2, 3, 'failed', 5]);
});

test('a dead link in the list is made good by the chapter before it', async () => {
    const editRows = (rows) => rows.map((row) => row.replace('chapter-3', 'old-slug'));
    const app = testImporter(plainSerial(serialChapters(1, 5), { editRows }));
    const { storyId } = await app.importLink('/tale/');

    expect(await app.check(storyId)).toBe(0);
    expect(await app.marks(storyId)).toEqual([1, 2, 3, 4, 5]);
});
