import type { Transaction } from '@/storage/database';
import { removeChaptersOf } from '@/storage/delete-story';
import { type Fields, putRow, type Row } from '@/storage/rows';

import { KINDS, readStamp } from './kinds';
import type { RecordOf, SyncRecord } from './protocol';
import { queueChaptersOf } from './sync-state';

const HIDDEN_CHAPTER = { index: 0, title: '', sourceKey: '', contentUpdatedAt: 0, deleted: true };

/** A chapter's records arrive in any order. Until the one with its title does, its row stays hidden. */
async function writeChapter(tx: Transaction, id: string, storyId: string, fields: Fields): Promise<void> {
    const held = await tx.first<Row>(
        'SELECT "index", title, sourceKey, contentUpdatedAt, deleted FROM chapters WHERE id = ?',
        [id],
    );
    await putRow(tx, 'chapters', { id, storyId, ...(held ?? HIDDEN_CHAPTER), ...fields });
}

async function writeText(tx: Transaction, record: RecordOf<'chapterText'>): Promise<void> {
    const { id, storyId, wordCount, charCount, text, marks, supportLinks, updatedAt } = record;
    await writeChapter(tx, id, storyId, { wordCount, charCount, fetchState: 'ready', fetchError: null });
    await putRow(tx, 'chapterContents', { chapterId: id, text, marks, supportLinks });
    await putRow(tx, 'textStamps', { id, updatedAt });
}

async function writeTombstone(tx: Transaction, { id, updatedAt }: RecordOf<'storyTombstone'>): Promise<void> {
    await putRow(tx, 'storyTombstones', { id, updatedAt });
    if (((await readStamp(tx, 'story', id)) ?? 0) > updatedAt) {
        // Edited here after it was deleted there, so it lives on, and the server has thrown its chapters away.
        return queueChaptersOf(tx, id);
    }
    await tx.run('UPDATE stories SET deleted = 1, updatedAt = ? WHERE id = ?', [updatedAt, id]);
    await removeChaptersOf(tx, id);
}

/** Writes a pulled record that has won, with its own stamp. */
export async function writeRecord(tx: Transaction, record: SyncRecord): Promise<void> {
    switch (record.kind) {
        case 'storyTombstone':
            return writeTombstone(tx, record);
        case 'chapterText':
            return writeText(tx, record);
        case 'chapter': {
            const { kind: _kind, id, storyId, updatedAt, ...fields } = record;
            return writeChapter(tx, id, storyId, { ...fields, contentUpdatedAt: updatedAt });
        }
        case 'chapterProgress': {
            const { kind: _kind, id, storyId, ...fields } = record;
            return writeChapter(tx, id, storyId, fields);
        }
        case 'speakerMap': {
            const { kind: _kind, id, storyId, ...fields } = record;
            await writeChapter(tx, id, storyId, {});
            return putRow(tx, 'speakerMaps', { chapterId: id, ...fields });
        }
        case 'story': {
            const { kind: _kind, ...fields } = record;
            return putRow(tx, 'stories', { ...fields, deleted: false });
        }
        default: {
            const { kind, ...fields } = record;
            return putRow(tx, KINDS[kind].stamp.table, fields);
        }
    }
}
