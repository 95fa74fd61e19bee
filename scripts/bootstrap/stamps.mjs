import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * @param {string} root
 * @param {string[]} paths Files or folders under `root`. One that is missing is passed over.
 * @returns {string[]}
 */
export function listFiles(root, paths) {
    return [...paths].sort().flatMap((path) => {
        const entry = statSync(join(root, path), { throwIfNoEntry: false });
        if (entry?.isDirectory()) {
            return listFiles(
                root,
                readdirSync(join(root, path)).map((name) => join(path, name)),
            );
        }
        return entry ? [path] : [];
    });
}

/**
 * @param {string} root
 * @param {string[]} paths
 */
export function hashFiles(root, paths) {
    const hash = createHash('sha256');
    for (const file of listFiles(root, paths)) {
        hash.update(`${file}\n`).update(readFileSync(join(root, file)));
    }
    return hash.digest('hex');
}

/**
 * Runs `make` unless its last finished run, as noted in `stampFile`, had the same inputs.
 * @param {string} stampFile
 * @param {string} inputs
 * @param {() => unknown} make
 */
export async function makeIfChanged(stampFile, inputs, make) {
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === inputs) {
        return;
    }
    await make();
    writeFileSync(stampFile, inputs);
}
