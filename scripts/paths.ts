import { join } from 'node:path';

export { CACHE_FOLDER, DATA_FOLDER } from './bootstrap/user-folders.cjs';

/** This file and the bundled command line both sit one folder below the root. */
export const PROJECT_ROOT = join(__dirname, '..');

/** What `npm run setup` makes. It is not in git. */
export const GENERATED_FOLDER = join(PROJECT_ROOT, 'generated');
