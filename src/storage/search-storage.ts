import type { Database, Reader, Transaction } from './database';
import { codesByPart } from './search-codes';

export type SearchableStory = { id: string; title: string; author: string | null };
export type SearchableChapter = { id: string; title: string; text: string };

/** A chapter's id in `searchChapters`, which stands for one version of its title and text. */
export type IndexId = number;

async function readList<Item>(db: Reader, sql: string, params: (string | number)[] = []): Promise<Item[]> {
    // One JSON value crosses from SQLite's thread far sooner than thousands of rows.
    const row = await db.first<{ list: string }>(sql, params);
    return JSON.parse(row?.list ?? '[]') as Item[];
}

export function chaptersToIndex(db: Reader, limit: number) {
    return db.all<{ indexId: IndexId; title: string; text: string }>(
        `SELECT searchChapters.id AS indexId, COALESCE(title, '') AS title, COALESCE(text, '') AS text
         FROM searchChapters LEFT JOIN chapterContents USING (chapterId) LEFT JOIN chapters ON chapters.id = chapterId
         WHERE isIndexed = 0 ORDER BY searchChapters.id LIMIT ?`,
        [limit],
    );
}

async function addWords(tx: Transaction, words: string[]): Promise<Map<string, number>> {
    const list = JSON.stringify(words);
    await tx.run('INSERT OR IGNORE INTO searchWords (word) SELECT value FROM json_each(?)', [list]);
    const ids = await readList<number>(
        tx,
        'SELECT json_group_array((SELECT id FROM searchWords WHERE word = value)) AS list FROM json_each(?)',
        [list],
    );
    return new Map(words.map((word, place) => [word, ids[place]!]));
}

/** A chapter that has changed since it was read is passed over. */
export function saveChapterWords(db: Database, chapters: { indexId: IndexId; words: string[] }[]): Promise<void> {
    const allWords = [...new Set(chapters.flatMap(({ words }) => words))];
    return db.write([], async (tx) => {
        const ids = await addWords(tx, allWords);
        for (const { indexId, words } of chapters) {
            await tx.run(
                `INSERT INTO searchCodes (part, chapter, codes) SELECT key, ?1, value FROM json_each(?2)
                 WHERE value != '' AND EXISTS (SELECT 1 FROM searchChapters WHERE id = ?1 AND isIndexed = 0)`,
                [indexId, JSON.stringify(codesByPart(words.map((word) => ids.get(word)!)))],
            );
        }
        await tx.run('UPDATE searchChapters SET isIndexed = 1 WHERE id IN (SELECT value FROM json_each(?))', [
            JSON.stringify(chapters.map(({ indexId }) => indexId)),
        ]);
    });
}

export async function countChapters(db: Reader): Promise<number> {
    return (await db.first<{ count: number }>('SELECT COUNT(*) AS count FROM searchChapters'))!.count;
}

export function unindexedChapters(db: Reader): Promise<IndexId[]> {
    return readList(db, 'SELECT json_group_array(id) AS list FROM searchChapters WHERE isIndexed = 0');
}

/** The ids of at most `limit` words that fit a GLOB pattern. */
export function wordsThatFit(db: Reader, pattern: string, limit: number): Promise<number[]> {
    // The first test narrows the words down sooner than GLOB alone would.
    const narrowed = pattern.startsWith('*') ? 'instr(word, ?1)' : 'word BETWEEN ?1 AND ?1 || char(0xffff)';
    return readList(
        db,
        `SELECT json_group_array(id) AS list FROM (SELECT id FROM searchWords WHERE ${narrowed} AND word GLOB ?2 LIMIT ?3)`,
        [pattern.replaceAll('*', ''), pattern, limit],
    );
}

export function chaptersWithAnyCode(db: Reader, part: number, codes: string): Promise<IndexId[]> {
    const test = codes.length === 1 ? 'instr(codes, ?)' : "codes GLOB '*[' || ? || ']*'";
    return readList(db, `SELECT json_group_array(chapter) AS list FROM searchCodes WHERE part = ? AND ${test}`, [
        part,
        codes,
    ]);
}

/** For each story that has any of these chapters, their ids in reading order. */
export async function chapterIdsByStory(db: Reader, indexIds: IndexId[]): Promise<Map<string, string[]>> {
    const rows = await db.all<{ storyId: string; list: string }>(
        `SELECT storyId, json_group_array(chapters.id ORDER BY "index", chapters.id) AS list
         FROM json_each(?) CROSS JOIN searchChapters ON searchChapters.id = value
         CROSS JOIN chapters ON chapters.id = chapterId WHERE deleted = 0 GROUP BY storyId`,
        [JSON.stringify(indexIds)],
    );
    return new Map(rows.map(({ storyId, list }) => [storyId, JSON.parse(list) as string[]]));
}

export function chapterIdsOf(db: Reader, storyId: string, limit = -1): Promise<string[]> {
    return readList(
        db,
        `SELECT json_group_array(id ORDER BY "index", id) AS list
         FROM (SELECT id, "index" FROM chapters WHERE storyId = ? AND deleted = 0 ORDER BY "index", id LIMIT ?)`,
        [storyId, limit],
    );
}

export function searchableChapters(db: Reader, ids: string[]): Promise<SearchableChapter[]> {
    return db.all<SearchableChapter>(
        `SELECT chapters.id, title, COALESCE(text, '') AS text FROM json_each(?) AS wanted
         CROSS JOIN chapters ON chapters.id = wanted.value LEFT JOIN chapterContents ON chapterId = chapters.id
         WHERE deleted = 0 ORDER BY wanted.key`,
        [JSON.stringify(ids)],
    );
}

/** The story that was last listened to or added comes first. */
export function searchableStories(db: Reader): Promise<SearchableStory[]> {
    return readList(
        db,
        `SELECT json_group_array(json_object('id', id, 'title', title, 'author', author)
            ORDER BY MAX(COALESCE(listenedAt, 0), createdAt) DESC, id) AS list
         FROM stories WHERE deleted = 0`,
    );
}
