import { cpSync, mkdirSync, readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { hashFiles, makeIfChanged } from './stamps.mjs';

/**
 * Where to install and build. A checkout is its own place. An installed package must stay as it is, and may be
 * read-only, so it is copied to the user's cache folder and from there works exactly as a checkout does.
 * @param {string} root
 */
export async function workingCopyOf(root) {
    if (!root.split(sep).includes('node_modules')) {
        return root;
    }
    const { CACHE_FOLDER } = await import('./user-folders.cjs');
    const entries = readdirSync(root).filter((name) => name !== 'node_modules');
    const contents = hashFiles(root, entries);
    const copy = join(CACHE_FOLDER, `app-${contents.slice(0, 12)}`);
    mkdirSync(copy, { recursive: true });
    await makeIfChanged(join(copy, '.copied-from'), contents, () => {
        entries.forEach((name) => cpSync(join(root, name), join(copy, name), { recursive: true }));
    });
    return copy;
}
