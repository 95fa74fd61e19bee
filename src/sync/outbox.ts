import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Database, Transaction } from '@/storage/database';
import { putRow } from '@/storage/rows';

import { ALL_KINDS, readUnchecked } from './kinds';
import { describeProblem, type Kind, MAX_PUSH_BYTES, MAX_RECORDS_PER_REQUEST, syncRecordSchema } from './protocol';

/** A batch ends with the record that takes it past this many characters. */
const BATCH_LENGTH = 500_000;
/** Leaves room for the rest of a batch, at three bytes a character. */
const MAX_RECORD_BYTES = MAX_PUSH_BYTES - 4 * BATCH_LENGTH;

type Entry = { seq: number; kind: Kind; id: string };

/** `records` are JSON. `seqs` also has the entries whose rows are gone, which only need to be cleared. */
export type Batch = { records: string[]; seqs: number[] };

async function nextEntries(tx: Transaction): Promise<Entry[]> {
    const entries: Entry[] = [];
    for (const kind of ALL_KINDS) {
        // Texts travel by themselves, so that a slow or refused upload holds up no position.
        if (kind === 'chapterText' && entries.length > 0) {
            break;
        }
        const sql = 'SELECT seq, kind, id FROM syncOutbox WHERE kind = ? AND problem IS NULL ORDER BY seq LIMIT ?';
        entries.push(...(await tx.all<Entry>(sql, [kind, MAX_RECORDS_PER_REQUEST - entries.length])));
    }
    return entries;
}

/** Texts are left to be read one by one, since a few of them may fill the batch. */
async function readSmallRecords(tx: Transaction, entries: Entry[]): Promise<Map<Kind, Map<string, object>>> {
    const held = new Map<Kind, Map<string, object>>();
    for (const kind of new Set(entries.map((entry) => entry.kind))) {
        if (kind !== 'chapterText') {
            const ids = entries.filter((entry) => entry.kind === kind).map(({ id }) => id);
            held.set(kind, await readUnchecked(tx, kind, ids));
        }
    }
    return held;
}

function serialize(unchecked: object): { json: string; updatedAt: number } | { problem: string } {
    const checked = syncRecordSchema.safeParse(unchecked);
    if (!checked.success) {
        return { problem: `One change cannot be synced (${describeProblem(checked.error)}).` };
    }
    const json = JSON.stringify(checked.data);
    if (json.length * 3 > MAX_RECORD_BYTES && utf8ToBytes(json).length > MAX_RECORD_BYTES) {
        return { problem: 'One chapter is too long to sync.' };
    }
    return { json, updatedAt: checked.data.updatedAt };
}

/** A write, because other reads can see a transaction that is still open. */
export function takeBatch(db: Database): Promise<Batch | null> {
    return db.write([], async (tx) => {
        const entries = await nextEntries(tx);
        const batch: Batch = { records: [], seqs: [] };
        const held = await readSmallRecords(tx, entries);
        let length = 0;
        for (const { seq, kind, id } of entries) {
            if (length >= BATCH_LENGTH) {
                break;
            }
            const unchecked = (held.get(kind) ?? (await readUnchecked(tx, kind, [id]))).get(id);
            const record = unchecked && serialize(unchecked);
            if (record && 'problem' in record) {
                // Set aside until it is next edited: the server would refuse every batch that held it.
                await tx.run('UPDATE syncOutbox SET problem = ? WHERE seq = ?', [record.problem, seq]);
                continue;
            }
            batch.seqs.push(seq);
            if (!record) {
                continue;
            }
            if (kind === 'chapterText') {
                await putRow(tx, 'textStamps', { id, updatedAt: record.updatedAt });
            }
            batch.records.push(record.json);
            length += record.json.length;
        }
        return entries.length > 0 ? batch : null;
    });
}

export function acknowledge(db: Database, { seqs }: Batch, since: number): Promise<void> {
    return db.write([], async (tx) => {
        await tx.run(`DELETE FROM syncOutbox WHERE seq IN (${seqs.join(',')})`);
        await tx.run('UPDATE syncState SET since = ?', [since]);
    });
}
