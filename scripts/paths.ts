import { join } from 'node:path';

import envPaths from 'env-paths';

import { name } from '../package.json';

const userFolders = envPaths(name, { suffix: '' });

/** This file and the packed command both sit one folder below the root. */
export const PROJECT_ROOT = join(__dirname, '..');

/** What `npm run setup` makes for the bundler. It is not in git. */
export const GENERATED_FOLDER = join(PROJECT_ROOT, 'generated');

/** The local sync server's accounts. */
export const DATA_FOLDER = process.env.READER_DATA_DIR ?? userFolders.data;

/** Downloads and prepared voices, shared by every checkout. */
export const CACHE_FOLDER = process.env.READER_CACHE_DIR ?? userFolders.cache;
