import { openStore, type StoreLocation } from './store';
import { createSyncApp, type SyncAppOptions } from './sync-app';

export type SyncServer = { app: ReturnType<typeof createSyncApp>; close(): Promise<void> };

/** The accounts and sync API on an opened, migrated database. */
export async function createSyncServer(options: StoreLocation & SyncAppOptions = {}): Promise<SyncServer> {
    const { store, close } = await openStore(options);
    return { app: createSyncApp(store, options), close };
}
