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

/** In the order in which they are pushed and applied: a story before what belongs to it, and the bulky texts last. */
export const ALL_KINDS = Object.keys(KINDS) as Kind[];
export const KINDS_OF_A_STORY: Kind[] = ['chapter', 'chapterProgress', 'speakerMap', 'chapterText'];
export const SYNCED_TOPICS: Topic[] = ['stories', 'chapters', 'progress', 'shelves', 'dictionary', 'speakers'];

/** For `id IN …`, with the ids as one JSON parameter. Each call to a phone's SQLite is a round trip, so they go in bulk. */
export const GIVEN_IDS = '(SELECT value FROM json_each(?))';

function selectByIds(db: Reader, columns: string, kind: Kind, ids: string[]): Promise<(Row & { id: string })[]> {
    return db.all(`SELECT ${columns} FROM (${KINDS[kind].source}) WHERE id IN ${GIVEN_IDS}`, [JSON.stringify(ids)]);
}

/** The `updatedAt` of each of them that this device holds, by id. */
export async function readStamps(db: Reader, kind: Kind, ids: string[]): Promise<Map<string, number>> {
    const rows = await selectByIds(db, 'id, updatedAt', kind, ids);
    return new Map(rows.map(({ id, updatedAt }) => [id, Number(updatedAt)]));
}

/** The records as the library holds them, by id, for the protocol's schema to check and trim. */
export async function readUnchecked(db: Reader, kind: Kind, ids: string[]): Promise<Map<string, object>> {
    const rows = await selectByIds(db, '*', kind, ids);
    return new Map(rows.map((row) => [row.id, { ...fromRow<object>(row), kind }]));
}
