import envPaths from 'env-paths';

const folders = envPaths('web-novel-audio-reader', { suffix: '' });

/** The local sync server's accounts. */
export const DATA_FOLDER = process.env.READER_DATA_DIR ?? folders.data;

/** Downloads and prepared voices, shared by every checkout. */
export const CACHE_FOLDER = process.env.READER_CACHE_DIR ?? folders.cache;
