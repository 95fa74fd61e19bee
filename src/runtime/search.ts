import { keepIndexed } from '@/search/indexer';
import { createLibrarySearch } from '@/search/library-search';

import { clock } from './clock';
import { database } from './database';
import { processorBudget } from './processor-budget';

export const librarySearch = createLibrarySearch(database, clock);

export function startSearchIndexing(): void {
    const { signal } = new AbortController();
    keepIndexed(database, clock, (work) => processorBudget.spend('spare', signal, work));
}
