import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, Topic } from '@/storage/database';
import { errorMessage } from '@/utils/error-message';

/** `data` is undefined until the first read ends. A failed read sets `error`, and is never shown as an empty list. */
export type QueryState<Data> = { data: Data | undefined; error: string | null; reload(): Promise<void> };

export type QueryStore<Data> = StoreApi<QueryState<Data>> & {
    /** Keeps the store current until every watcher has called the function that this returns. */
    watch(): () => void;
};

export function createQueryStore<Data>(
    db: Pick<Database, 'subscribe'>,
    topics: Topic[],
    read: () => Promise<Data>,
    onUnwatched?: () => void,
): QueryStore<Data> {
    const store = createStore<QueryState<Data>>(() => ({ data: undefined, error: null, reload }));
    let watchers = 0;
    let unsubscribe: (() => void) | undefined;
    let isReading = false;
    let isStale = false;

    // One read at a time, so that a burst of writes costs one more read and an old answer never lands last.
    async function reload() {
        isStale = true;
        if (isReading) {
            return;
        }
        isReading = true;
        while (isStale) {
            isStale = false;
            try {
                store.setState({ data: await read(), error: null });
            } catch (error) {
                store.setState({ error: errorMessage(error) });
            }
        }
        isReading = false;
    }

    function watch() {
        if (watchers++ === 0) {
            unsubscribe = db.subscribe(topics, reload);
            void reload();
        }
        return () => {
            if (--watchers === 0) {
                unsubscribe?.();
                onUnwatched?.();
            }
        };
    }

    return { ...store, watch };
}
