import type { Transaction } from '@/storage/database';
import { removeChaptersOf } from '@/storage/delete-story';
import { putRow } from '@/storage/rows';

import { KINDS, readStamps } from './kinds';
import type { RecordOf, SyncRecord } from './protocol';
import { queueChaptersOf } from './sync-state';

type ChapterFields = Record<string, string | number | boolean | null>;

/** A chapter's records arrive in any order. Until the one with its title does, its row stays hidden. */
const HIDDEN_CHAPTER = { index: 0, title: '', sourceKey: '', contentUpdatedAt: 0, deleted: true };

/** Every row has the same fields, and they include `id` and `storyId`. */
async function putChapters(tx: Transaction, rows: ChapterFields[]): Promise<void> {
    const wholeRows = rows.map((row) => ({ ...HIDDEN_CHAPTER, ...row }));
    const columns = Object.keys(wholeRows[0] ?? {});
    const updated = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
    await tx.run(
        `INSERT INTO chapters (${columns.map((column) => `"${column}"`).join(', ')})
         SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET ${updated.map((column) => `"${column}" = excluded."${column}"`).join(', ')}`,
        [JSON.stringify(wholeRows)],
    );
}

/** What a record sets in its chapter's row. */
function chapterFieldsOf(record: SyncRecord): ChapterFields | null {
    switch (record.kind) {
        case 'chapter': {
            const { kind, updatedAt, ...fields } = record;
            return { ...fields, contentUpdatedAt: updatedAt };
        }
        case 'chapterProgress': {
            const { kind, ...fields } = record;
            return fields;
        }
        case 'chapterText': {
            const { id, storyId, wordCount, charCount } = record;
            return { id, storyId, wordCount, charCount, fetchState: 'ready', fetchError: null };
        }
        case 'speakerMap':
            return { id: record.id, storyId: record.storyId };
        default:
            return null;
    }
}

async function writeTombstone(tx: Transaction, { id, updatedAt }: RecordOf<'storyTombstone'>): Promise<void> {
    await putRow(tx, 'storyTombstones', { id, updatedAt });
    if (((await readStamps(tx, 'story', [id])).get(id) ?? 0) > updatedAt) {
        // Edited here after it was deleted there, so it lives on, and the server has thrown its chapters away.
        return queueChaptersOf(tx, id);
    }
    await tx.run('UPDATE stories SET deleted = 1, updatedAt = ? WHERE id = ?', [updatedAt, id]);
    await removeChaptersOf(tx, id);
}

/** What a record keeps outside its chapter's row. */
async function writeOwnRows(tx: Transaction, record: SyncRecord): Promise<void> {
    switch (record.kind) {
        case 'chapter':
        case 'chapterProgress':
            return;
        case 'chapterText': {
            const { id, text, marks, supportLinks, updatedAt } = record;
            await putRow(tx, 'chapterContents', { chapterId: id, text, marks, supportLinks });
            return putRow(tx, 'textStamps', { id, updatedAt });
        }
        case 'speakerMap': {
            const { kind, id, storyId, ...fields } = record;
            return putRow(tx, 'speakerMaps', { chapterId: id, ...fields });
        }
        case 'storyTombstone':
            return writeTombstone(tx, record);
        case 'story': {
            const { kind, ...fields } = record;
            return putRow(tx, 'stories', { ...fields, deleted: false });
        }
        default: {
            const { kind, ...fields } = record;
            return putRow(tx, KINDS[kind].stamp.table, fields);
        }
    }
}

/** Writes pulled records of one kind that have won, with their own stamps. */
export async function writeRecords(tx: Transaction, records: SyncRecord[]): Promise<void> {
    const chapterRows = records.map(chapterFieldsOf).filter((fields) => fields !== null);
    if (chapterRows.length > 0) {
        await putChapters(tx, chapterRows);
    }
    for (const record of records) {
        await writeOwnRows(tx, record);
    }
}
