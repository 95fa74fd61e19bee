import { expect, test } from 'vitest';

import { plainSerial, serialChapters } from '../testing/plain-serial';
import { testImporter } from '../testing/test-importer';

test('a page that repeats another chapter is not stored', async () => {
    const site = plainSerial(serialChapters(1, 5));
    const app = testImporter((request) => site({ ...request, path: request.path.replace('-4', '-1') }));
    const { storyId } = await app.importLink('/tale/');
    expect(await app.marks(storyId)).toEqual([1, 2, 3, 'failed', 5]);
});
