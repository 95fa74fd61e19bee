import type { Reader, Transaction } from './database';
import type { NewChapter } from './queue-storage';

/** Puts a chapter in front of those that the story already holds back. */
export async function holdChapter(tx: Transaction, storyId: string, chapter: NewChapter): Promise<void> {
    await tx.run(
        `INSERT INTO heldChapters (storyId, position, chapter)
         VALUES (?1, COALESCE((SELECT MIN(position) FROM heldChapters WHERE storyId = ?1), 0) - 1, ?2)`,
        [storyId, JSON.stringify(chapter)],
    );
}

export async function countHeldChapters(db: Reader, storyId: string): Promise<number> {
    const sql = 'SELECT COUNT(*) AS count FROM heldChapters WHERE storyId = ?';
    return (await db.first<{ count: number }>(sql, [storyId]))!.count;
}

export async function listHeldChapters(db: Reader, storyId: string, limit: number | null): Promise<NewChapter[]> {
    const rows = await db.all<{ chapter: string }>(
        'SELECT chapter FROM heldChapters WHERE storyId = ? ORDER BY position LIMIT ?',
        [storyId, limit ?? -1],
    );
    return rows.map(({ chapter }) => JSON.parse(chapter) as NewChapter);
}

/** Removes and returns the earliest held chapters, or all of them. */
export async function takeHeldChapters(tx: Transaction, storyId: string, limit: number | null): Promise<NewChapter[]> {
    const chapters = await listHeldChapters(tx, storyId, limit);
    await tx.run(
        `DELETE FROM heldChapters WHERE storyId = ?1
         AND position < (SELECT MIN(position) FROM heldChapters WHERE storyId = ?1) + ?2`,
        [storyId, chapters.length],
    );
    return chapters;
}
