import type { Database, Transaction } from '@/storage/database';

import { ALL_KINDS, GIVEN_IDS, KINDS, readStamps, readUnchecked } from './kinds';
import { type Kind, type PullReply, supersedes, type SyncRecord, syncRecordSchema } from './protocol';
import { writeRecords } from './write-records';

type Outcome = 'wins' | 'same' | 'loses';

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

async function withoutDeletedStories(tx: Transaction, kind: Kind, records: SyncRecord[]): Promise<SyncRecord[]> {
    if (kind === 'story') {
        const deletedAt = await readStamps(tx, 'storyTombstone', idsOf(records));
        return records.filter(({ id, updatedAt }) => updatedAt > (deletedAt.get(id) ?? -1));
    }
    // Once it hears of a deletion, the server either drops the story's records or sends them all again.
    const unsent = new Set(idsOf(await tx.all(`SELECT id FROM syncOutbox WHERE kind = 'storyTombstone'`)));
    return records.filter((record) => !('storyId' in record && unsent.has(record.storyId)));
}

async function settleTie(tx: Transaction, record: SyncRecord): Promise<Outcome> {
    const unchecked = await readUnchecked(tx, record.kind, [record.id]);
    const held = syncRecordSchema.safeParse(unchecked.get(record.id)).data;
    if (!held || supersedes(record, held)) {
        return 'wins';
    }
    return supersedes(held, record) ? 'loses' : 'same';
}

async function applyKind(tx: Transaction, kind: Kind, records: SyncRecord[]): Promise<void> {
    const stamps = await readStamps(tx, kind, idsOf(records));
    const outcomes: Record<Outcome, SyncRecord[]> = { wins: [], same: [], loses: [] };
    for (const record of await withoutDeletedStories(tx, kind, records)) {
        const lead = record.updatedAt - (stamps.get(record.id) ?? -1);
        const byStamp = lead > 0 ? 'wins' : 'loses';
        outcomes[lead === 0 ? await settleTie(tx, record) : byStamp].push(record);
    }
    await writeRecords(tx, outcomes.wins);
    const inStep = JSON.stringify(idsOf([...outcomes.wins, ...outcomes.same]));
    await tx.run(`DELETE FROM syncOutbox WHERE id IN ${GIVEN_IDS} AND kind = ?`, [inStep, kind]);
}

/** The records and the new `since` are saved together, so an interrupted pull goes on from where it was. */
export function applyPage(db: Database, { records, since }: Pick<PullReply, 'records' | 'since'>): Promise<void> {
    const topics = new Set(records.flatMap(({ kind }) => KINDS[kind].topics));
    return db.write([...topics], async (tx) => {
        await tx.run('UPDATE syncState SET recording = 0');
        // Tombstones come first. The server holds no record of a story from before its tombstone.
        for (const kind of ALL_KINDS) {
            const ofKind = records.filter((record) => record.kind === kind);
            if (ofKind.length > 0) {
                await applyKind(tx, kind, ofKind);
            }
        }
        await tx.run('UPDATE syncState SET recording = 1, since = ?', [since]);
    });
}
