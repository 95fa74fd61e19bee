import type { Chapter, ChapterSummary } from '@/models/chapter';

import type { Reader } from './database';
import { fromRow, type Row } from './rows';

export async function listChapters(db: Reader, storyId: string): Promise<ChapterSummary[]> {
    const rows = await db.all<Row>('SELECT * FROM chapters WHERE storyId = ? AND deleted = 0 ORDER BY "index", id', [
        storyId,
    ]);
    return rows.map(fromRow<ChapterSummary>);
}

/** A chapter that has not been downloaded has empty content. */
export async function getChapter(db: Reader, id: string): Promise<Chapter | null> {
    const row = await db.first<Row>(
        `SELECT chapters.*, COALESCE(text, '') AS text, COALESCE(marks, '[]') AS marks,
                COALESCE(supportLinks, '[]') AS supportLinks
         FROM chapters LEFT JOIN chapterContents ON chapterId = id WHERE id = ? AND deleted = 0`,
        [id],
    );
    return row && fromRow<Chapter>(row);
}

/** The nearest chapters after or before one, nearest first. */
export async function neighbourChapters(
    db: Reader,
    chapterId: string,
    direction: 'next' | 'previous',
    limit = 1,
): Promise<ChapterSummary[]> {
    const [comparison, order] = direction === 'next' ? ['>', 'ASC'] : ['<', 'DESC'];
    const rows = await db.all<Row>(
        `SELECT other.* FROM chapters AS origin JOIN chapters AS other ON other.storyId = origin.storyId
         WHERE origin.id = ? AND other.deleted = 0 AND (other."index", other.id) ${comparison} (origin."index", origin.id)
         ORDER BY other."index" ${order}, other.id ${order} LIMIT ?`,
        [chapterId, limit],
    );
    return rows.map(fromRow<ChapterSummary>);
}

/** Where Play starts: the story's current chapter, else its first. */
export async function resumeChapterId(db: Reader, storyId: string): Promise<string | null> {
    const row = await db.first<{ id: string | null }>(
        `SELECT COALESCE(
            (SELECT id FROM chapters WHERE id = stories.currentChapterId AND deleted = 0),
            (SELECT id FROM chapters WHERE storyId = stories.id AND deleted = 0 ORDER BY "index", id LIMIT 1)
         ) AS id FROM stories WHERE id = ? AND deleted = 0`,
        [storyId],
    );
    return row?.id ?? null;
}
