// Bundles the command line, which then starts several times faster than it would through tsx.
import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { GENERATED_FOLDER, PROJECT_ROOT } from './paths';
import { buildPronunciationTables } from './pronunciation/build-tables';

async function buildCli(): Promise<void> {
    await buildPronunciationTables();
    const outfile = join(GENERATED_FOLDER, `cli.${process.pid}.cjs`);
    await build({
        entryPoints: [join(PROJECT_ROOT, 'cli', 'main.ts')],
        outfile,
        bundle: true,
        platform: 'node',
        target: 'node20',
        packages: 'external',
        logLevel: 'error',
    });
    // Another command may be starting at this moment, and must not meet half a file.
    renameSync(outfile, join(GENERATED_FOLDER, 'cli.cjs'));
}

void buildCli();
