import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Kind, SyncRecord } from '@/sync/protocol';

import { sessionEnded } from './refusal';
import { accounts, records } from './schema';
import type { Store } from './store';

export type Key = { kind: Kind; id: string };
export type AccountRecords = Awaited<ReturnType<typeof lockAccountRecords>>;

export function nameOf({ kind, id }: Key): string {
    return `${kind} ${id}`;
}

export function storyIdOf(record: SyncRecord): string | null {
    if (record.kind === 'story') {
        return record.id;
    }
    return 'storyId' in record ? record.storyId : null;
}

/**
 * One account's records, locked until `tx` ends. The lock makes its server times rise in commit order on any number
 * of instances, which is why a pull can never pass over a record.
 */
export async function lockAccountRecords(tx: Store, accountId: string, now: number) {
    const [account] = await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
    if (!account) {
        throw sessionEnded();
    }
    const heldBytes = new Map<string, number>();
    let { head, storedBytes } = account;

    const nextTime = () => (head = Math.max(now, head + 1));
    const owned = (...conditions: SQL[]) => and(eq(records.accountId, accountId), ...conditions);
    const withKey = ({ kind, id }: Key) => owned(eq(records.kind, kind), eq(records.id, id));

    /** The `updatedAt` of each record that is held, by name. */
    async function stampsOf(keys: Key[]): Promise<Map<string, number>> {
        const wanted = sql`unnest(${sql.param(keys.map(({ kind }) => kind))}::text[],
            ${sql.param(keys.map(({ id }) => id))}::text[]) AS wanted (kind, id)`;
        // One index probe a key. Left to itself, the planner scans an account whose rows are too new for its statistics.
        const held = tx
            .select({ kind: records.kind, id: records.id, updatedAt: records.updatedAt, bytes: records.bytes })
            .from(records)
            .where(owned(sql`${records.kind} = wanted.kind`, sql`${records.id} = wanted.id`))
            .limit(1)
            .as('held');
        const rows = await tx
            .select({ kind: held.kind, id: held.id, updatedAt: held.updatedAt, bytes: held.bytes })
            .from(wanted)
            .crossJoinLateral(held);
        rows.forEach((row) => heldBytes.set(nameOf(row), row.bytes));
        return new Map(rows.map((row) => [nameOf(row), row.updatedAt]));
    }

    async function read(key: Key): Promise<SyncRecord | null> {
        const [row] = await tx.select({ body: records.body }).from(records).where(withKey(key));
        return row ? (JSON.parse(row.body) as SyncRecord) : null;
    }

    /** Each of them must have been asked for in `stampsOf`, which notes the size of what it replaces. */
    async function write(winners: SyncRecord[]): Promise<void> {
        const rows = winners.map((record) => {
            const { kind, id, updatedAt } = record;
            const body = JSON.stringify(record);
            const bytes = Buffer.byteLength(body);
            storedBytes += bytes - (heldBytes.get(nameOf(record)) ?? 0);
            return { accountId, kind, id, storyId: storyIdOf(record), updatedAt, serverTime: nextTime(), bytes, body };
        });
        await tx
            .insert(records)
            .values(rows)
            .onConflictDoUpdate({
                target: [records.id, records.kind, records.accountId],
                set: {
                    storyId: sql`excluded.story_id`,
                    updatedAt: sql`excluded.updated_at`,
                    serverTime: sql`excluded.server_time`,
                    bytes: sql`excluded.bytes`,
                    body: sql`excluded.body`,
                },
            });
    }

    async function removeStory(storyId: string): Promise<void> {
        const removed = await tx
            .delete(records)
            .where(owned(eq(records.storyId, storyId)))
            .returning({ bytes: records.bytes });
        storedBytes -= removed.reduce((sum, { bytes }) => sum + bytes, 0);
    }

    /** Gives a record a new server time, so that it is pulled again. */
    async function reissue(key: Key): Promise<void> {
        await tx.update(records).set({ serverTime: nextTime() }).where(withKey(key));
    }

    async function reissueStory(storyId: string): Promise<void> {
        const place = sql`row_number() OVER (ORDER BY ${records.serverTime})`.as('place');
        const ordered = tx
            .select({ kind: records.kind, id: records.id, place })
            .from(records)
            .where(owned(eq(records.storyId, storyId)))
            .as('ordered');
        const reissued = await tx
            .update(records)
            .set({ serverTime: sql`${nextTime()} + ${ordered.place}` })
            .from(ordered)
            .where(owned(eq(records.kind, ordered.kind), eq(records.id, ordered.id)))
            .returning({ id: records.id });
        head += reissued.length;
    }

    async function save() {
        await tx.update(accounts).set({ head, storedBytes }).where(eq(accounts.id, accountId));
        return { head, storedBytes };
    }

    return { before: account, stampsOf, read, write, removeStory, reissue, reissueStory, save };
}
