import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { database } from '@/runtime/database';
import type { Reader, Topic } from '@/storage/database';

import { createQueryStore, type QueryState, type QueryStore } from './query-store';

type QueryHook<Args extends unknown[], Data> = {
    (...args: Args): QueryState<Data>;
    /** Starts the read before any screen asks for it. */
    preload(...args: Args): Promise<void>;
};

/** Turns a storage query into a hook that reads again after each write to `topics`. Equal arguments share one read. */
export function mirrorQuery<Args extends (string | number | null)[], Data>(
    topics: Topic[],
    read: (db: Reader, ...args: Args) => Promise<Data>,
): QueryHook<Args, Data> {
    const stores = new Map<string, QueryStore<Data>>();

    function storeFor(key: string): QueryStore<Data> {
        const store =
            stores.get(key) ??
            createQueryStore(
                database,
                topics,
                () => read(database, ...(JSON.parse(key) as Args)),
                () => stores.delete(key),
            );
        stores.set(key, store);
        return store;
    }

    function useQuery(...args: Args) {
        'use no memo'; // React Compiler expects hooks at a module's top level.
        const key = JSON.stringify(args);
        const store = useMemo(() => storeFor(key), [key]);
        useEffect(() => store.watch(), [store]);
        return useStore(store);
    }

    const preload = (...args: Args) => storeFor(JSON.stringify(args)).getState().reload();
    return Object.assign(useQuery, { preload });
}
