import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/storage/database';
import type { Clock } from '@/utils/clock';
import { errorMessage } from '@/utils/error-message';

import { parseQuery } from './query';
import { createSearchRun, type SearchRun, type StoryResult } from './search-run';

export type SearchState = {
    /** What `results` answer. The last query's stay until the next has something to show. */
    text: string;
    status: 'idle' | 'searching' | 'done' | 'failed';
    results: StoryResult[];
    problem: string | null;
};

export type LibrarySearch = {
    store: StoreApi<SearchState>;
    /** Cancels the search before it. It never rejects. */
    search(text: string): Promise<void>;
    showMore(storyId: string): Promise<void>;
    /** Searches again if chapters have changed since the last search began. */
    refresh(): Promise<void>;
};

const IDLE: SearchState = { text: '', status: 'idle', results: [], problem: null };
const REDRAW_MS = 120;

export function createLibrarySearch(db: Database, clock: Clock): LibrarySearch {
    const store = createStore(() => IDLE);
    let current: { text: string; stop: AbortController; run: SearchRun } | null = null;
    let isStale = false;

    db.subscribe(['chapters'], () => (isStale = true));

    /** Shows a change almost at once, then gathers later ones, so that streaming leaves the screen time to respond. */
    function redrawer(signal: AbortSignal, show: () => void): () => void {
        let shownAt = -Infinity;
        let isDue = false;
        return () => {
            if (isDue) {
                return;
            }
            isDue = true;
            void clock.sleep(Math.max(1, shownAt + REDRAW_MS - clock.now()), signal).then(() => {
                isDue = false;
                shownAt = clock.now();
                show();
            });
        };
    }

    function show(run: SearchRun, fields: Partial<SearchState> = {}): void {
        if (current?.run === run) {
            store.setState({ text: current.text, results: run.results(), ...fields });
        }
    }

    async function attempt(run: SearchRun, work: Promise<void>, ending: Partial<SearchState>): Promise<void> {
        const failed = (error: unknown) => ({ status: 'failed', problem: errorMessage(error) }) as const;
        show(run, await work.then(() => ending, failed));
    }

    async function search(text: string): Promise<void> {
        current?.stop.abort();
        current = null;
        isStale = false;
        const query = parseQuery(text);
        if (!query) {
            store.setState(IDLE);
            return;
        }
        const stop = new AbortController();
        const redraw = redrawer(stop.signal, () => show(run));
        const run = createSearchRun(db, query, stop.signal, redraw);
        current = { text, stop, run };
        store.setState({ status: 'searching', problem: null });
        void clock.sleep(2 * REDRAW_MS, stop.signal).then(redraw);
        await attempt(run, run.start(), { status: 'done' });
    }

    return {
        store,
        search,
        showMore: async (storyId) => (current ? attempt(current.run, current.run.showMore(storyId), {}) : undefined),
        refresh: async () => (isStale && current ? search(current.text) : undefined),
    };
}
