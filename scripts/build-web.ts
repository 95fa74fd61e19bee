import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expo-cli';
import { PROJECT_ROOT } from './paths';

const INPUT_FOLDERS = ['src', 'assets', 'public', 'generated', 'patches'];
const WEB_FOLDER = join(PROJECT_ROOT, 'dist', 'web');
const STAMP_FILE = join(WEB_FOLDER, '.built-from');

function describeInputs(): string {
    const nested = INPUT_FOLDERS.filter((folder) => existsSync(join(PROJECT_ROOT, folder))).flatMap((folder) =>
        readdirSync(join(PROJECT_ROOT, folder), { recursive: true, encoding: 'utf8' }).map((path) =>
            join(folder, path),
        ),
    );
    const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_BACKEND_URL ?? '');
    for (const path of [...readdirSync(PROJECT_ROOT), ...nested].sort()) {
        const file = statSync(join(PROJECT_ROOT, path));
        if (file.isFile()) {
            hash.update(`${path} ${file.size} ${file.mtimeMs}\n`);
        }
    }
    return hash.digest('hex');
}

/** The folder of the web app, built first if anything changed. `READER_WEB_DIR` names a finished build to use instead. */
export async function ensureWebBuild(): Promise<string> {
    if (process.env.READER_WEB_DIR) {
        return process.env.READER_WEB_DIR;
    }
    const inputs = describeInputs();
    if (!existsSync(STAMP_FILE) || readFileSync(STAMP_FILE, 'utf8') !== inputs) {
        console.error('Building the app (about a minute the first time)…');
        await runExpo(['export', '--platform', 'web', '--output-dir', WEB_FOLDER]);
        writeFileSync(STAMP_FILE, inputs);
    }
    return WEB_FOLDER;
}
