import type { ChapterSummary } from '@/models/chapter';

import { resumeChapterId } from './chapter-storage';
import type { Reader } from './database';
import { fromRow, type Row } from './rows';

export const CHAPTER_PAGE_SIZE = 50;

/** One page of a story's chapter list, so that a long serial opens as fast as a short one. */
export async function listChapterPage(db: Reader, storyId: string, page: number): Promise<ChapterSummary[]> {
    const rows = await db.all<Row>(
        'SELECT * FROM chapters WHERE storyId = ? AND deleted = 0 ORDER BY "index", id LIMIT ? OFFSET ?',
        [storyId, CHAPTER_PAGE_SIZE, page * CHAPTER_PAGE_SIZE],
    );
    return rows.map(fromRow<ChapterSummary>);
}

/** The chapter that Play starts, and its place in the list. */
export type ResumePoint = ChapterSummary & { position: number };

export async function getResumePoint(db: Reader, storyId: string): Promise<ResumePoint | null> {
    const row = await db.first<Row>(
        `SELECT *, (
            SELECT COUNT(*) FROM chapters AS earlier
            WHERE storyId = chapter.storyId AND deleted = 0 AND ("index", id) < (chapter."index", chapter.id)
         ) AS position FROM chapters AS chapter WHERE id = ?`,
        [await resumeChapterId(db, storyId)],
    );
    return row && fromRow<ResumePoint>(row);
}
