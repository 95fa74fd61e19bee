import type { Database, Transaction } from '@/storage/database';

import { ALL_KINDS, KINDS } from './kinds';
import { MAX_STAMP_LEAD_MS } from './protocol';
import { readSyncState } from './sync-state';

const TOLERANCE_MS = 1000;
/** A smaller error is drift or a slow reply, and not worth rewriting stamps for. */
const WRONG_CLOCK_MS = 60_000;

/** The server read its clock at some moment between the two readings of `db.now()`. */
export type ClockReading = { sentAt: number; serverNow: number; receivedAt: number };

/** Sets each unsent stamp that meets `condition` to `value`. Both are SQL, given the stamp's column. */
async function restampUnsent(tx: Transaction, rule: (stamp: string) => { value: string; condition: string }) {
    for (const kind of ALL_KINDS) {
        const { table, column, key } = KINDS[kind].stamp;
        const { value, condition } = rule(column);
        await tx.run(
            `UPDATE ${table} SET ${column} = ${value}
             WHERE ${key} IN (SELECT id FROM syncOutbox WHERE kind = ?) AND ${column} > 0 AND ${condition}`,
            [kind],
        );
    }
}

/** For edits made while the clock was briefly ahead, which no reply shows. The server would refuse them. */
export function clampUnsentStamps(db: Database): Promise<void> {
    return db.write([], (tx) => {
        const now = tx.now();
        return restampUnsent(tx, (stamp) => ({ value: `${now}`, condition: `${stamp} > ${now + MAX_STAMP_LEAD_MS}` }));
    });
}

/** Puts the library's clock on the server's, and moves the unsent edits to the times when they were really made. */
export async function correctClock(db: Database, { sentAt, serverNow, receivedAt }: ClockReading): Promise<void> {
    const error = serverNow - Math.min(Math.max(serverNow, sentAt), receivedAt);
    if (Math.abs(error) <= TOLERANCE_MS) {
        return;
    }
    await db.write([], async (tx) => {
        const wrongNow = tx.now();
        const rightNow = wrongNow + error;
        if (Math.abs(error) > WRONG_CLOCK_MS) {
            // A stamp that the wrong clock cannot have made is left alone.
            await restampUnsent(tx, (stamp) => ({
                value: `MAX(1, MIN(${stamp} + ${error}, ${rightNow}))`,
                condition: error > 0 ? `${stamp} <= ${wrongNow}` : `${stamp} > ${rightNow}`,
            }));
        }
        await tx.run('UPDATE syncState SET clockOffset = clockOffset + ?', [error]);
        db.setClockOffset((await readSyncState(tx)).clockOffset);
    });
}
