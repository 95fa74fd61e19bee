import { MAX_STAMP_LEAD_MS, type Push, type PushReply, supersedes, type SyncRecord } from '@/sync/protocol';

import { type AccountRecords, type Key, lockAccountRecords, nameOf, storyIdOf } from './account-records';
import { refusal } from './refusal';
import type { Store } from './store';

const NEVER = -1;

function storyKeys(id: string): [story: Key, tombstone: Key] {
    return [
        { kind: 'story', id },
        { kind: 'storyTombstone', id },
    ];
}

function latestOfEach(pushed: SyncRecord[]): SyncRecord[] {
    const latest = new Map<string, SyncRecord>();
    for (const record of pushed) {
        const earlier = latest.get(nameOf(record));
        if (!earlier || supersedes(record, earlier)) {
            latest.set(nameOf(record), record);
        }
    }
    return [...latest.values()];
}

/** Returns whether the tombstone lost to a later edit of its story. */
async function mergeTombstone(held: AccountRecords, tombstone: SyncRecord): Promise<boolean> {
    const keys = storyKeys(tombstone.id);
    const stamps = await held.stampsOf(keys);
    const [editedAt = NEVER, deletedAt = NEVER] = keys.map((key) => stamps.get(nameOf(key)));
    if (tombstone.updatedAt <= deletedAt) {
        return false;
    }
    if (tombstone.updatedAt < editedAt) {
        // The device that deleted the story has thrown its chapters away, and needs them back.
        await held.reissueStory(tombstone.id);
        return true;
    }
    await held.removeStory(tombstone.id);
    await held.write([tombstone]);
    return false;
}

/** Leaves out stories that are no later than their tombstones, and everything that belongs to them. */
function withoutDeletedStories(pushed: SyncRecord[], stamps: Map<string, number>): SyncRecord[] {
    const pushedStories = new Map(pushed.filter(({ kind }) => kind === 'story').map((story) => [story.id, story]));
    return pushed.filter((record) => {
        const storyId = storyIdOf(record);
        if (storyId === null) {
            return true;
        }
        const [editedAt, deletedAt] = storyKeys(storyId).map((key) => stamps.get(nameOf(key)));
        const latestEdit = Math.max(editedAt ?? NEVER, pushedStories.get(storyId)?.updatedAt ?? NEVER);
        return deletedAt === undefined || latestEdit > deletedAt;
    });
}

/** Returns whether any record lost. The version that beat it is reissued, so its sender is sure to pull that. */
async function mergeRecords(held: AccountRecords, pushed: SyncRecord[]): Promise<boolean> {
    const storyIds = new Set(pushed.flatMap((record) => storyIdOf(record) ?? []));
    const stamps = await held.stampsOf([...pushed, ...[...storyIds].flatMap(storyKeys)]);
    const winners: SyncRecord[] = [];
    let anyLost = false;
    for (const record of withoutDeletedStories(pushed, stamps)) {
        const heldStamp = stamps.get(nameOf(record)) ?? NEVER;
        const tied = heldStamp === record.updatedAt ? await held.read(record) : null;
        if (tied ? supersedes(record, tied) : record.updatedAt > heldStamp) {
            winners.push(record);
        } else if (!tied || supersedes(tied, record)) {
            await held.reissue(record);
            anyLost = true;
        }
    }
    if (winners.length > 0) {
        await held.write(winners);
    }
    return anyLost;
}

type PushContext = { accountId: string; now: number; quotaBytes: number };

/** Merges a push whole or not at all. */
export async function pushRecords(store: Store, push: Push, context: PushContext): Promise<Omit<PushReply, 'now'>> {
    const { accountId, now, quotaBytes } = context;
    const early = push.records.find(({ updatedAt }) => updatedAt > now + MAX_STAMP_LEAD_MS);
    if (early) {
        throw refusal(400, `The updatedAt of ${nameOf(early)} is ahead of the server's clock.`);
    }
    const pushed = latestOfEach(push.records);
    const tombstones = pushed.filter(({ kind }) => kind === 'storyTombstone');
    const others = pushed.filter(({ kind }) => kind !== 'storyTombstone');

    return store.transaction(async (tx) => {
        const held = await lockAccountRecords(tx, accountId, now);
        const losses: boolean[] = [];
        for (const tombstone of tombstones) {
            losses.push(await mergeTombstone(held, tombstone));
        }
        losses.push(await mergeRecords(held, others));
        const { head, storedBytes } = await held.save();
        if (storedBytes > quotaBytes && storedBytes > held.before.storedBytes) {
            const megabytes = Math.round(quotaBytes / 2 ** 20);
            throw refusal(413, `This account is full (${megabytes} MB). Delete a story to make room.`);
        }
        // A sender that was up to date and lost nothing need not pull back what it has just sent.
        const more = losses.includes(true) || push.since < held.before.head;
        return { since: more ? push.since : head, more };
    });
}
