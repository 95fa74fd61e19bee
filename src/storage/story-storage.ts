import type { Story, StorySummary } from '@/models/story';

import type { Database, Reader } from './database';
import { editRow, fromRow, type Row } from './rows';

const SUMMARIES = `
    SELECT *,
        (SELECT COUNT(*) FROM chapters WHERE storyId = stories.id AND deleted = 0) AS chapterCount,
        (SELECT COUNT(*) FROM chapters WHERE storyId = stories.id AND deleted = 0 AND status = 'read') AS readCount
    FROM stories WHERE deleted = 0`;

/** The story that was last listened to or added comes first. */
export async function listStories(db: Reader): Promise<StorySummary[]> {
    const rows = await db.all<Row>(`${SUMMARIES} ORDER BY COALESCE(listenedAt, createdAt) DESC, id`);
    return rows.map(fromRow<StorySummary>);
}

export async function getStory(db: Reader, id: string): Promise<StorySummary | null> {
    const row = await db.first<Row>(`${SUMMARIES} AND id = ?`, [id]);
    return row && fromRow<StorySummary>(row);
}

export type StoryEdit = Partial<Omit<Story, 'id' | 'createdAt' | 'updatedAt' | 'deleted'>>;

export function editStory(db: Database, id: string, edit: StoryEdit): Promise<void> {
    return db.write(['stories'], (tx) => editRow(tx, 'stories', id, edit));
}

export function setCurrentChapter(db: Database, storyId: string, chapterId: string): Promise<void> {
    return editStory(db, storyId, { currentChapterId: chapterId, listenedAt: db.now() });
}

export async function clearNewChapterBadge(db: Database, id: string): Promise<void> {
    await db.write(['stories'], (tx) => tx.run('UPDATE stories SET newChapterCount = 0 WHERE id = ?', [id]));
}

export async function lastListenedStoryId(db: Reader): Promise<string | null> {
    const row = await db.first<{ id: string }>(
        'SELECT id FROM stories WHERE deleted = 0 AND listenedAt IS NOT NULL ORDER BY listenedAt DESC LIMIT 1',
    );
    return row?.id ?? null;
}
