import { expect, it } from 'vitest';

import { getResumePoint, listChapterPage } from './chapter-list-storage';
import { setCurrentChapter } from './story-storage';
import { addTestStory, createTestDatabase } from './testing/test-library';

it('pages through a story, and finds the current chapter’s place past a deleted one', async () => {
    const db = createTestDatabase();
    await addTestStory(db, 's', Array(120).fill(null));
    await addTestStory(db, 'other', [null]);
    await db.write(['chapters'], (tx) => tx.run("UPDATE chapters SET deleted = 1 WHERE id = 's-3'"));
    expect(await getResumePoint(db, 's')).toMatchObject({ id: 's-0', position: 0 });

    await setCurrentChapter(db, 's', 's-70');
    expect(await getResumePoint(db, 's')).toMatchObject({ id: 's-70', position: 69 });
    expect((await listChapterPage(db, 's', 1))[19].id).toBe('s-70');
    expect(await listChapterPage(db, 's', 2)).toHaveLength(19);
    expect(await getResumePoint(db, 'missing')).toBeNull();
});
