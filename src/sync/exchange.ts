import type { Database } from '@/storage/database';

import { applyPage } from './apply-page';
import type { Backend } from './backend';
import { clampUnsentStamps, correctClock } from './clock-correction';
import { mergeShelves } from './merge-shelves';
import { acknowledge, takeBatch } from './outbox';
import { readPending, readSyncState } from './sync-state';

/** Heard from this recently, the server is pushed to without a pull first. Its reply says if there is news. */
const FRESH_MS = 30_000;

/** Returns the function that brings the library and the account into step. Its calls must not overlap. */
export function createExchange(db: Database, backend: Backend, onProgress: () => void): () => Promise<void> {
    let heardAt = -Infinity;
    // True at first, because the app may have closed between a pull and the merge.
    let mayHaveDuplicateShelves = true;

    async function pullAll(): Promise<void> {
        for (let more = true; more;) {
            const { since } = await readSyncState(db);
            const sentAt = db.now();
            const page = await backend.pull(since);
            await correctClock(db, { sentAt, serverNow: page.now, receivedAt: db.now() });
            if (page.since !== since) {
                mayHaveDuplicateShelves = true;
                await applyPage(db, page);
            }
            more = page.more;
            if (more) {
                onProgress();
            }
        }
        if (mayHaveDuplicateShelves) {
            await mergeShelves(db);
            mayHaveDuplicateShelves = false;
        }
    }

    async function pushAll(): Promise<void> {
        await clampUnsentStamps(db);
        for (let batch = await takeBatch(db); batch; batch = await takeBatch(db)) {
            const { since } = await readSyncState(db);
            const reply = batch.records.length > 0 ? await backend.push(since, batch.records) : { since, more: false };
            await acknowledge(db, batch, reply.since);
            onProgress();
            if (reply.more) {
                await pullAll();
            }
        }
    }

    return async function exchange() {
        const isFresh = Math.abs(db.now() - heardAt) < FRESH_MS;
        // If this one fails, the next begins with a pull, so that a refused push cannot keep news away.
        heardAt = -Infinity;
        const pending = await readPending(db);
        if (!isFresh || pending.count === 0 || pending.problem) {
            await pullAll();
        }
        if ((await readPending(db)).count > 0) {
            await pushAll();
        }
        heardAt = db.now();
    };
}
