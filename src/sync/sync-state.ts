import type { Database, Reader, Transaction } from '@/storage/database';
import { removeChaptersOf } from '@/storage/delete-story';

import { ALL_KINDS, KINDS, KINDS_OF_A_STORY, SYNCED_TOPICS } from './kinds';

/** The account is the last one that was signed in here. Signing out leaves it, so that edits are still recorded. */
export type SyncState = { accountId: string | null; email: string | null; since: number; clockOffset: number };

export type Pending = { count: number; problem: string | null };

export async function readSyncState(db: Reader): Promise<SyncState> {
    const state = await db.first<SyncState>('SELECT accountId, email, since, clockOffset FROM syncState');
    if (!state) {
        throw new Error('The library has lost its sync state.');
    }
    return state;
}

export async function readPending(db: Reader): Promise<Pending> {
    const pending = await db.first<Pending>('SELECT COUNT(*) AS count, MAX(problem) AS problem FROM syncOutbox');
    return pending ?? { count: 0, problem: null };
}

export async function hasLibrary(db: Reader): Promise<boolean> {
    const selects = ['stories', 'shelves', 'dictionaryEntries'].map(
        (table) => `SELECT 1 FROM ${table} WHERE NOT deleted`,
    );
    return (await db.first(`${selects.join(' UNION ALL ')} LIMIT 1`)) !== null;
}

export async function queueChaptersOf(tx: Transaction, storyId: string): Promise<void> {
    for (const kind of KINDS_OF_A_STORY) {
        await tx.run(
            `INSERT OR REPLACE INTO syncOutbox (kind, id) SELECT ?, id FROM (${KINDS[kind].source}) WHERE storyId = ?`,
            [kind, storyId],
        );
    }
}

async function forgetAccount(tx: Transaction): Promise<void> {
    await tx.run('UPDATE syncState SET accountId = NULL, email = NULL, since = 0, recording = 0');
    // What was deleted under one account, or under none, must not delete another's copy of the same story.
    for (const table of ['syncOutbox', 'storyTombstones', 'textStamps']) {
        await tx.run(`DELETE FROM ${table}`);
    }
}

async function eraseLibrary(tx: Transaction): Promise<void> {
    for (const { id } of await tx.all<{ id: string }>('SELECT DISTINCT storyId AS id FROM chapters')) {
        await removeChaptersOf(tx, id);
    }
    // Marked first, as any deletion is, so that whatever hangs on a story goes too.
    await tx.run('UPDATE stories SET deleted = 1');
    for (const table of ['stories', 'shelves', 'shelfMerges', 'dictionaryEntries']) {
        await tx.run(`DELETE FROM ${table}`);
    }
}

export function leaveAccount(db: Database): Promise<void> {
    return db.write([], forgetAccount);
}

/** What becomes of the library on this device: it is uploaded to the account, or it makes way for the account's. */
export type LibraryChoice = 'merge' | 'replace';

export function joinAccount(db: Database, account: { accountId: string; email: string }, choice: LibraryChoice) {
    return db.write(choice === 'replace' ? [...SYNCED_TOPICS, 'imports', 'cache'] : [], async (tx) => {
        await forgetAccount(tx);
        if (choice === 'replace') {
            await eraseLibrary(tx);
        }
        for (const kind of ALL_KINDS) {
            await tx.run(`INSERT INTO syncOutbox (kind, id) SELECT ?, id FROM (${KINDS[kind].source})`, [kind]);
        }
        await tx.run('UPDATE syncState SET accountId = ?, email = ?, recording = 1', [
            account.accountId,
            account.email,
        ]);
    });
}
