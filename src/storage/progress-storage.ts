import type { Database } from './database';

const READ_SHARE = 0.98;

/** A chapter is read at 98% of its characters, and stays read when it is listened to again. */
export async function savePosition(db: Database, chapterId: string, positionChar: number): Promise<void> {
    await db.write(['progress'], (tx) =>
        tx.run(
            `UPDATE chapters SET positionChar = ?1, updatedAt = MAX(?2, updatedAt + 1),
                status = CASE WHEN status = 'read' OR ?1 >= charCount * ${READ_SHARE} THEN 'read' ELSE 'inProgress' END
             WHERE id = ?3 AND charCount > 0 AND positionChar != ?1`,
            [positionChar, tx.now(), chapterId],
        ),
    );
}

export async function markReadUpTo(db: Database, storyId: string, index: number): Promise<void> {
    await db.write(['progress'], (tx) =>
        tx.run(
            `UPDATE chapters SET status = 'read', positionChar = charCount, updatedAt = MAX(?, updatedAt + 1)
             WHERE storyId = ? AND deleted = 0 AND "index" <= ? AND status != 'read'`,
            [tx.now(), storyId, index],
        ),
    );
}
