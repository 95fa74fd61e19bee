import { readFile, stat } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { checkByteSize } from '@/import/page/limits';

/** Refuses a file that is too large before reading it. */
export async function readFileBytes(path: string, what: 'page' | 'text'): Promise<Uint8Array> {
    checkByteSize((await stat(path)).size, what);
    return readFile(path);
}

/** UTF-8, or UTF-16 where a byte order mark says so. */
export async function readTextFile(path: string): Promise<string> {
    return legacyHookDecode(await readFileBytes(path, 'text'));
}
