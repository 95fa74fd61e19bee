import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../../scripts/paths';

export type ServerProcess = { address: string; stop(signal?: NodeJS.Signals): Promise<void> };

/** Runs `npm run server` on a free loopback port, for tests and benchmarks. It never uses the caller's DATABASE_URL. */
export function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
    const child = spawn(process.execPath, ['--import', 'tsx', join('server', 'main.ts')], {
        cwd: PROJECT_ROOT,
        env: { ...process.env, DATABASE_URL: undefined, HOST: '127.0.0.1', PORT: '0', ...settings },
    });
    const closed = once(child, 'close');
    let errors = '';
    child.stderr.on('data', (chunk) => (errors += chunk));

    async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
        child.kill(signal);
        await closed;
    }

    return new Promise((resolve, reject) => {
        child.stdout.once('data', (line) => resolve({ address: /http:\S+/.exec(String(line))?.[0] ?? '', stop }));
        closed.then(() => reject(new Error(errors)), reject);
    });
}
