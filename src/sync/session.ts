import type { CreateAxiosDefaults } from 'axios';

import type { Database } from '@/storage/database';
import type { Clock } from '@/utils/clock';
import { errorMessage } from '@/utils/error-message';

import { BackendError, connectToBackend } from './backend';
import { createExchange } from './exchange';
import { SYNCED_TOPICS } from './kinds';
import { startSyncLoop } from './sync-loop';
import { readPending } from './sync-state';
import type { SyncStatus } from './sync-status';

/** What is kept in the secret store. The address goes with the token, which is sent nowhere else. */
export type Grant = { address: string; token: string; accountId: string; email: string };

export type SessionDependencies = {
    db: Database;
    clock: Clock;
    isInForeground(): boolean;
    onStatus(status: SyncStatus): void;
    http?: CreateAxiosDefaults;
};

export type Session = { grant: Grant; flush(): Promise<void>; stop(): Promise<void> };

/** Keeps the library in step with one account until it is stopped. `onRevoked` hears of a 401. */
export function startSession(grant: Grant, dependencies: SessionDependencies, onRevoked: () => void): Session {
    const { db, clock, isInForeground, onStatus, http } = dependencies;
    const stopping = new AbortController();
    const { signal } = stopping;
    let isCaughtUp = false;
    let failure: string | null = null;

    /** Returns how many changes wait. */
    async function report(): Promise<number> {
        const pending = await readPending(db).catch((error: unknown) => ({ count: 0, problem: errorMessage(error) }));
        const problem = failure ?? pending.problem;
        const isSynced = isCaughtUp && pending.count === 0 && problem === null;
        if (!signal.aborted) {
            const state = isSynced ? 'synced' : 'pending';
            onStatus({ state, email: grant.email, address: grant.address, pendingCount: pending.count, problem });
        }
        return pending.count;
    }

    const exchange = createExchange(db, connectToBackend({ ...grant, signal, http }), () => {
        isCaughtUp = false;
        failure = null;
        void report();
    });

    async function round(): Promise<boolean> {
        try {
            await exchange();
            isCaughtUp = true;
            failure = null;
        } catch (error) {
            if (error instanceof BackendError && error.status === 401) {
                onRevoked();
                return false;
            }
            failure = errorMessage(error);
        }
        await report();
        return failure === null;
    }

    void report();
    const loop = startSyncLoop({ round, clock, isInForeground, signal });
    const unsubscribe = db.subscribe(SYNCED_TOPICS, () => {
        void report().then((count) => count > 0 && loop.runSoon());
    });

    return {
        grant,
        flush: loop.runNow,
        stop() {
            unsubscribe();
            stopping.abort();
            return loop.ended;
        },
    };
}
