import library from './001-library';
import importQueue from './002-import-queue';
import sync from './003-sync';
import search from './004-search';
import audioCache from './005-audio-cache';

/** In order. A released migration never changes: add the next number instead. */
export const MIGRATIONS = [library, importQueue, sync, search, audioCache];
