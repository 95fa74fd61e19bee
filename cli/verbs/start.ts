import { join } from 'node:path';

import { ensureWebBuild } from '../../scripts/build-web';
import { DATA_FOLDER } from '../../scripts/paths';
import { startLauncher } from '../launcher/launcher';

export async function runStart({ port, allowHost }: { port: number; allowHost: string[] }): Promise<void> {
    const launcher = await startLauncher({
        webFolder: await ensureWebBuild(),
        port,
        allowedHosts: allowHost,
        accountsFolder: join(DATA_FOLDER, 'accounts'),
    });
    console.log(`Web Novel Audio Reader is at ${launcher.origin}`);
    console.error('Open it in a browser, choose "Import a link", and try a sample story. Ctrl+C stops it.');

    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => void launcher.close().finally(() => process.exit()));
    }
}
