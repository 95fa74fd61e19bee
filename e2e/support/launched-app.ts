import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { SampleStory } from '@/models/sample-story';

import { PROJECT_ROOT } from '../../scripts/paths';

export type LaunchedApp = { origin: string; sampleOrigin: string; stop(): Promise<void> };

/** Runs the launcher as `npm start` does, on free ports, with no accounts, and allowed to import from test servers. */
export async function launchApp(): Promise<LaunchedApp> {
    const dataFolder = mkdtempSync(join(tmpdir(), 'reader-data-'));
    const launcher = spawn(
        process.execPath,
        ['scripts/bootstrap/command.mjs', 'start', '--port', '0', '--allow-host', '127.0.0.1'],
        {
            cwd: PROJECT_ROOT,
            env: { ...process.env, READER_DATA_DIR: dataFolder },
            stdio: ['ignore', 'pipe', 'inherit'],
        },
    );
    const exited = once(launcher, 'exit');
    const firstLine = await createInterface({ input: launcher.stdout })[Symbol.asyncIterator]().next();
    const origin = /http:\S+/.exec(String(firstLine.value))?.[0];
    if (!origin) {
        throw new Error('The launcher did not start; its message is above.');
    }
    const [sample] = (await (await fetch(`${origin}/samples`)).json()) as [SampleStory];
    return {
        origin,
        sampleOrigin: new URL(sample.url).origin,
        async stop() {
            launcher.kill();
            await exited;
            rmSync(dataFolder, { recursive: true, force: true });
        },
    };
}
