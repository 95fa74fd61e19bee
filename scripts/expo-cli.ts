import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from './paths';

/** Runs Expo's command line without its calls to Expo's servers. What it prints is shown only if it fails. */
export async function runExpo(args: string[], cwd = PROJECT_ROOT): Promise<void> {
    const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    for (const stream of [expo.stdout, expo.stderr]) {
        stream.on('data', (data: Buffer) => (output += data.toString()));
    }
    const [exitCode] = (await once(expo, 'close')) as [number | null];
    if (exitCode !== 0) {
        console.error(output);
        throw new Error(`"expo ${args.join(' ')}" failed; its output is above.`);
    }
}
