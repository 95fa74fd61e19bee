import { create } from 'zustand';

import { isInForeground, onForegroundChange } from '@/platform/app-state';
import { onReconnect } from '@/platform/network';
import { syncHost } from '@/platform/sync-host';
import { createSyncClient } from '@/sync/sync-client';
import { SIGNED_OUT, type SyncStatus } from '@/sync/sync-status';

import { clock } from './clock';
import { database } from './database';

export const useSyncStore = create<SyncStatus>(() => SIGNED_OUT);

const client = createSyncClient({
    db: database,
    clock,
    secrets: syncHost.sessionSecrets,
    isInForeground,
    onStatus: (status) => useSyncStore.setState(status),
});

export const sync = {
    ...client,
    builtInAddress: syncHost.builtInAddress,
    /** Call once, at launch. */
    start(): Promise<void> {
        // Coming to the front brings news. Leaving it is the last chance to push before timers stop.
        onForegroundChange(() => void client.flush());
        onReconnect(() => void client.flush());
        return client.start();
    },
};
