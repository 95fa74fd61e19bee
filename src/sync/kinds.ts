import type { Reader, Topic } from '@/storage/database';
import { fromRow, type Row } from '@/storage/rows';

import type { Kind } from './protocol';

type Place = {
    /** Selects every record of the kind that this device holds, with the columns that the protocol names. */
    source: string;
    /** Where its `updatedAt` is kept. */
    stamp: { table: string; column: string; key: string };
    topics: Topic[];
};

function stampIn(table: string, column = 'updatedAt', key = 'id'): Place['stamp'] {
    return { table, column, key };
}

/** Where each kind of record lives in the library. */
export const KINDS: Record<Kind, Place> = {
    storyTombstone: {
        source: 'SELECT * FROM storyTombstones',
        stamp: stampIn('storyTombstones'),
        topics: ['stories', 'chapters', 'speakers', 'imports'],
    },
    story: { source: 'SELECT * FROM stories WHERE NOT deleted', stamp: stampIn('stories'), topics: ['stories'] },
    shelf: { source: 'SELECT * FROM shelves', stamp: stampIn('shelves'), topics: ['shelves'] },
    shelfMerge: { source: 'SELECT * FROM shelfMerges', stamp: stampIn('shelfMerges'), topics: [] },
    dictionaryEntry: {
        source: 'SELECT * FROM dictionaryEntries',
        stamp: stampIn('dictionaryEntries'),
        topics: ['dictionary'],
    },
    chapter: {
        source: `SELECT id, storyId, "index", title, url, sourceKey, deleted, contentUpdatedAt AS updatedAt
            FROM chapters WHERE contentUpdatedAt > 0`,
        stamp: stampIn('chapters', 'contentUpdatedAt'),
        topics: ['chapters'],
    },
    chapterProgress: {
        source: 'SELECT id, storyId, status, positionChar, updatedAt FROM chapters WHERE updatedAt > 0',
        stamp: stampIn('chapters'),
        topics: ['progress'],
    },
    speakerMap: {
        source: 'SELECT id, storyId, speakerMaps.* FROM speakerMaps JOIN chapters ON id = chapterId',
        stamp: stampIn('speakerMaps', 'updatedAt', 'chapterId'),
        topics: ['speakers'],
    },
    chapterText: {
        source: `SELECT chapters.id AS id, storyId, wordCount, charCount, text, marks, supportLinks,
                COALESCE(textStamps.updatedAt, contentUpdatedAt) AS updatedAt
            FROM chapters JOIN chapterContents ON chapterId = chapters.id
            LEFT JOIN textStamps ON textStamps.id = chapters.id`,
        stamp: stampIn('textStamps'),
        topics: ['chapters'],
    },
};

/** In the order in which they are pushed: a story before what belongs to it, and the bulky texts last. */
export const ALL_KINDS = Object.keys(KINDS) as Kind[];
export const KINDS_OF_A_STORY: Kind[] = ['chapter', 'chapterProgress', 'speakerMap', 'chapterText'];
export const SYNCED_TOPICS: Topic[] = ['stories', 'chapters', 'progress', 'shelves', 'dictionary', 'speakers'];

export async function readStamp(db: Reader, kind: Kind, id: string): Promise<number | null> {
    const sql = `SELECT updatedAt FROM (${KINDS[kind].source}) WHERE id = ?`;
    return (await db.first<{ updatedAt: number }>(sql, [id]))?.updatedAt ?? null;
}

/** The record as the library holds it, for the protocol's schema to check and trim. */
export async function readUnchecked(db: Reader, kind: Kind, id: string): Promise<object | null> {
    const row = await db.first<Row>(`SELECT * FROM (${KINDS[kind].source}) WHERE id = ?`, [id]);
    return row && { ...fromRow<object>(row), kind };
}
