#!/usr/bin/env node
// The package's one command. This folder is plain JavaScript because it runs before anything is installed.
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { prepare } from './prepare.mjs';
import { workingCopyOf } from './working-copy.mjs';

try {
    const root = await workingCopyOf(join(fileURLToPath(import.meta.url), '..', '..', '..'));
    await import(pathToFileURL(await prepare(root)).href);
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}
