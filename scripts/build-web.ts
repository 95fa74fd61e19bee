import { join } from 'node:path';

import { hashFiles, makeIfChanged } from './bootstrap/stamps.mjs';
import { buildAssets } from './build-assets';
import { runExpo } from './expo-cli';
import { PROJECT_ROOT } from './paths';
import { splitEntry } from './split-entry';

const WEB_FOLDER = join(PROJECT_ROOT, 'dist', 'web');

const INPUTS = [
    ...['src', 'assets', 'patches', 'public', 'generated/pronunciation', 'generated/voices/missing-voices.ts'],
    ...[
        'app.config.ts',
        'babel.config.js',
        'global.css',
        'metro.config.js',
        'package.json',
        'package-lock.json',
        'scripts/split-entry.ts',
        '.env',
    ],
];

/** The folder of the web app, built first if anything changed. `READER_WEB_DIR` names a finished build to use instead. */
export async function ensureWebBuild(): Promise<string> {
    if (process.env.READER_WEB_DIR) {
        return process.env.READER_WEB_DIR;
    }
    await buildAssets();
    const inputs = `${hashFiles(PROJECT_ROOT, INPUTS)} ${process.env.EXPO_PUBLIC_BACKEND_URL}`;
    await makeIfChanged(join(WEB_FOLDER, '.built-from'), inputs, async () => {
        console.error('Building the app. The first build takes about a minute.');
        await runExpo(['export', '--platform', 'web', '--output-dir', WEB_FOLDER]);
        splitEntry(WEB_FOLDER);
    });
    return WEB_FOLDER;
}
