import type { Database, Transaction } from '@/storage/database';

import { KINDS, readStamp, readUnchecked } from './kinds';
import { type Kind, type PullReply, supersedes, type SyncRecord, syncRecordSchema } from './protocol';
import { writeRecord } from './write-record';

async function isPending(tx: Transaction, kind: Kind, id: string): Promise<boolean> {
    return (await tx.first('SELECT 1 FROM syncOutbox WHERE kind = ? AND id = ?', [kind, id])) !== null;
}

async function isDeletedHere(tx: Transaction, record: SyncRecord): Promise<boolean> {
    if (record.kind === 'story') {
        return record.updatedAt <= ((await readStamp(tx, 'storyTombstone', record.id)) ?? -1);
    }
    // Once it hears of the deletion, the server either drops the story's records or sends them all again.
    return 'storyId' in record && isPending(tx, 'storyTombstone', record.storyId);
}

async function compareWithHeld(tx: Transaction, record: SyncRecord): Promise<'wins' | 'same' | 'loses'> {
    const heldStamp = await readStamp(tx, record.kind, record.id);
    if (heldStamp !== record.updatedAt) {
        return heldStamp === null || record.updatedAt > heldStamp ? 'wins' : 'loses';
    }
    const held = syncRecordSchema.safeParse(await readUnchecked(tx, record.kind, record.id)).data;
    if (!held || supersedes(record, held)) {
        return 'wins';
    }
    return supersedes(held, record) ? 'loses' : 'same';
}

async function applyRecord(tx: Transaction, record: SyncRecord): Promise<void> {
    const outcome = (await isDeletedHere(tx, record)) ? 'loses' : await compareWithHeld(tx, record);
    if (outcome === 'loses') {
        return;
    }
    if (outcome === 'wins') {
        await writeRecord(tx, record);
    }
    await tx.run('DELETE FROM syncOutbox WHERE kind = ? AND id = ?', [record.kind, record.id]);
}

/** The records and the new `since` are saved together, so an interrupted pull goes on from where it was. */
export function applyPage(db: Database, { records, since }: Pick<PullReply, 'records' | 'since'>): Promise<void> {
    const topics = new Set(records.flatMap(({ kind }) => KINDS[kind].topics));
    return db.write([...topics], async (tx) => {
        await tx.run('UPDATE syncState SET recording = 0');
        for (const record of records) {
            await applyRecord(tx, record);
        }
        await tx.run('UPDATE syncState SET recording = 1, since = ?', [since]);
    });
}
