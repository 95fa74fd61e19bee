const { default: envPaths } = require('env-paths');

const folders = envPaths('web-novel-audio-reader', { suffix: '' });

/** The local sync server's accounts. */
exports.DATA_FOLDER = process.env.READER_DATA_DIR ?? folders.data;

/** Downloads and prepared voices, shared by every checkout. */
exports.CACHE_FOLDER = process.env.READER_CACHE_DIR ?? folders.cache;
