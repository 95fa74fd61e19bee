import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
    const onPath = String(process.env.PATH)
        .split(delimiter)
        .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)));
    const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
    if (!found) {
        throw new Error('The browser tests need Chromium on PATH, or its path in the CHROMIUM variable.');
    }
    return found;
}

/** Chromium with its sound on, and with its own background traffic off. */
export function chromiumOptions(soundEnvironment: Record<string, string> = {}): LaunchOptions {
    return {
        executablePath: findChromium(),
        env: { ...process.env, ...soundEnvironment },
        ignoreDefaultArgs: ['--mute-audio'],
        args: [
            '--enable-speech-dispatcher',
            '--autoplay-policy=no-user-gesture-required',
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
            '--disable-quic',
        ],
    };
}
