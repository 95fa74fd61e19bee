import type { Database, Transaction } from './database';
import { editRow } from './rows';

/** A story's tombstone covers its chapters, so they need none of their own. */
export async function removeChaptersOf(tx: Transaction, storyId: string): Promise<void> {
    const ofStory = 'chapterId IN (SELECT id FROM chapters WHERE storyId = ?)';
    await tx.run(`DELETE FROM chapterContents WHERE ${ofStory}`, [storyId]);
    await tx.run(`DELETE FROM speakerMaps WHERE ${ofStory}`, [storyId]);
    await tx.run('DELETE FROM chapters WHERE storyId = ?', [storyId]);
}

export function deleteStory(db: Database, id: string): Promise<void> {
    return db.write(['stories', 'chapters', 'speakers', 'imports'], async (tx) => {
        await editRow(tx, 'stories', id, { deleted: true });
        await removeChaptersOf(tx, id);
    });
}
