import type { DictionaryEntry, Pronunciation } from '@/models/dictionary-entry';

import type { Database, Reader } from './database';
import { editRow, fromRow, putRow, type Row } from './rows';

export async function listDictionary(db: Reader): Promise<DictionaryEntry[]> {
    const rows = await db.all<Row>(
        'SELECT * FROM dictionaryEntries WHERE deleted = 0 ORDER BY term COLLATE NOCASE, id',
    );
    return rows.map(fromRow<DictionaryEntry>);
}

/** Adds the entry, or edits the one that has this id. */
export function saveDictionaryEntry(db: Database, id: string, entry: Pronunciation): Promise<void> {
    const fields = { term: entry.term, phonetic: entry.phonetic, caseSensitive: entry.caseSensitive, deleted: false };
    return db.write(['dictionary'], async (tx) => {
        if (await tx.first('SELECT 1 FROM dictionaryEntries WHERE id = ?', [id])) {
            return editRow(tx, 'dictionaryEntries', id, fields);
        }
        return putRow(tx, 'dictionaryEntries', { id, ...fields, updatedAt: tx.now() });
    });
}

export function deleteDictionaryEntry(db: Database, id: string): Promise<void> {
    return db.write(['dictionary'], (tx) => editRow(tx, 'dictionaryEntries', id, { deleted: true }));
}
