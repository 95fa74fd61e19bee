import type { ChapterContent, ChapterSummary } from '@/models/chapter';
import { hashText } from '@/utils/hash';

import type { Reader, Transaction } from './database';
import { editRow, fromRow, putRow, type Row } from './rows';

export type ChapterText = ChapterContent & { wordCount: number };

/** A chapter about to be saved. Without `text` it joins the download queue. */
export type NewChapter = { sourceKey: string; title: string; url: string | null; text?: ChapterText };

export function chapterIdOf(storyId: string, sourceKey: string): string {
    return hashText(storyId, sourceKey);
}

export function editChapterSource(tx: Transaction, id: string, edit: Partial<ChapterSummary>): Promise<void> {
    return editRow(tx, 'chapters', id, edit, { stamp: 'contentUpdatedAt' });
}

export async function saveChapterText(tx: Transaction, chapterId: string, chapterText: ChapterText): Promise<void> {
    const { text, marks, supportLinks, wordCount } = chapterText;
    await putRow(tx, 'chapterContents', { chapterId, text, marks, supportLinks });
    await editChapterSource(tx, chapterId, {
        fetchState: 'ready',
        fetchError: null,
        wordCount,
        charCount: text.length,
    });
}

/** A failure is this device's own: it takes no stamp, and never replaces text. */
export async function saveChapterFailure(tx: Transaction, chapterId: string, reason: string): Promise<void> {
    await tx.run(`UPDATE chapters SET fetchState = 'failed', fetchError = ? WHERE id = ? AND fetchState != 'ready'`, [
        reason,
        chapterId,
    ]);
}

export async function requeueFailedChapters(tx: Transaction, storyId: string): Promise<void> {
    await tx.run(
        `UPDATE chapters SET fetchState = 'pending', fetchError = NULL WHERE storyId = ? AND fetchState = 'failed'`,
        [storyId],
    );
}

/** One statement for the whole list, since each call to a phone's SQLite is a round trip. */
export async function addChapters(
    tx: Transaction,
    storyId: string,
    chapters: (NewChapter & { index: number; deleted?: boolean })[],
): Promise<void> {
    const ids = chapters.map(({ sourceKey }) => chapterIdOf(storyId, sourceKey));
    const rows = chapters.map(({ index, title, url, sourceKey, deleted }, at) => {
        return [ids[at], index, title || `Chapter ${index + 1}`, url, sourceKey, deleted ? 1 : 0];
    });
    await tx.run(
        `INSERT INTO chapters (id, "index", title, url, sourceKey, deleted, storyId, contentUpdatedAt)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, ?, ? FROM json_each(?)
         WHERE true ON CONFLICT DO NOTHING`,
        [storyId, tx.now(), JSON.stringify(rows)],
    );
    for (const [at, { text }] of chapters.entries()) {
        if (text) {
            await saveChapterText(tx, ids[at]!, text);
        }
    }
}

/** Puts chapters at `index`, moving the later ones up, and returns how many were new: sync may have brought some. */
export async function insertChapters(
    tx: Transaction,
    storyId: string,
    index: number,
    found: NewChapter[],
): Promise<number> {
    const chapters: NewChapter[] = [];
    for (const chapter of found) {
        if (!(await getChapterSummary(tx, chapterIdOf(storyId, chapter.sourceKey)))) {
            chapters.push(chapter);
        }
    }
    if (chapters.length === 0) {
        return 0;
    }
    await tx.run(
        `UPDATE chapters SET "index" = "index" + ?, contentUpdatedAt = MAX(?, contentUpdatedAt + 1)
         WHERE storyId = ? AND deleted = 0 AND "index" >= ?`,
        [chapters.length, tx.now(), storyId, index],
    );
    const placed = chapters.map((chapter, offset) => ({ ...chapter, index: index + offset }));
    await addChapters(tx, storyId, placed);
    return chapters.length;
}

/** Tombstones too: each marks an address whose text the story already has. */
export async function listKnownChapters(db: Reader, storyId: string): Promise<ChapterSummary[]> {
    const rows = await db.all<Row>('SELECT * FROM chapters WHERE storyId = ? ORDER BY "index", id', [storyId]);
    return rows.map(fromRow<ChapterSummary>);
}

export async function getChapterSummary(db: Reader, id: string): Promise<ChapterSummary | null> {
    const row = await db.first<Row>('SELECT * FROM chapters WHERE id = ? AND deleted = 0', [id]);
    return row && fromRow<ChapterSummary>(row);
}

export async function getChapterAt(db: Reader, storyId: string, index: number): Promise<ChapterSummary | null> {
    const sql = 'SELECT * FROM chapters WHERE storyId = ? AND deleted = 0 AND "index" = ?';
    const row = await db.first<Row>(sql, [storyId, index]);
    return row && fromRow<ChapterSummary>(row);
}

export async function findChapterBySource(db: Reader, sourceKey: string): Promise<ChapterSummary | null> {
    const row = await db.first<Row>(
        `SELECT chapters.* FROM chapters JOIN stories ON stories.id = storyId
         WHERE sourceKey = ? AND chapters.deleted = 0 AND stories.deleted = 0`,
        [sourceKey],
    );
    return row && fromRow<ChapterSummary>(row);
}

/** From the story's current chapter onwards, and then the earlier ones. */
export async function nextPendingChapters(db: Reader, storyId: string, limit: number): Promise<ChapterSummary[]> {
    const from = (start: string) =>
        db.all<Row>(
            `SELECT * FROM chapters INDEXED BY chaptersToFetch
             WHERE storyId = ?1 AND fetchState = 'pending' AND deleted = 0 AND "index" >= ${start}
             ORDER BY "index" LIMIT ?2`,
            [storyId, limit],
        );
    const ahead = await from(
        '(SELECT "index" FROM chapters WHERE id = (SELECT currentChapterId FROM stories WHERE id = ?1))',
    );
    return (ahead.length > 0 ? ahead : await from('0')).map(fromRow<ChapterSummary>);
}

export async function countChapters(db: Reader, storyId: string) {
    const counts = await db.first<{ total: number; ready: number; failed: number }>(
        `SELECT COUNT(*) AS total, TOTAL(fetchState = 'ready') AS ready, TOTAL(fetchState = 'failed') AS failed
         FROM chapters WHERE storyId = ? AND deleted = 0`,
        [storyId],
    );
    return counts!;
}

/** The title of another chapter of the story that has this very text. */
export async function findTitleWithText(db: Reader, { id, storyId }: ChapterSummary, text: string) {
    const row = await db.first<{ title: string }>(
        `SELECT title FROM chapters INDEXED BY chaptersByLength CROSS JOIN chapterContents ON chapterId = id
         WHERE storyId = ? AND deleted = 0 AND id != ? AND charCount = ? AND text = ? LIMIT 1`,
        [storyId, id, text.length, text],
    );
    return row?.title ?? null;
}

/** Chapters whose pages name only the story are numbered, once their places are known. */
export async function numberUnnamedChapters(tx: Transaction, storyId: string): Promise<void> {
    await tx.run(
        `UPDATE chapters SET title = 'Chapter ' || ("index" + 1), contentUpdatedAt = MAX(?2, contentUpdatedAt + 1)
         WHERE storyId = ?1 AND deleted = 0 AND title = (SELECT title FROM stories WHERE id = ?1)
         AND EXISTS (SELECT 1 FROM chapters WHERE storyId = ?1 AND deleted = 0 AND "index" > 0)`,
        [storyId, tx.now()],
    );
}
