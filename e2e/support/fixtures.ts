import { test as base, expect } from '@playwright/test';

import { chromiumOptions } from './chromium';
import { startSoundSystem, type SoundSystem } from './sound-system';

export { expect };

export const test = base.extend<{ sampleSite: string }, { sound: SoundSystem }>({
    sound: [
        async ({ playwright: _ }, provide) => {
            const sound = await startSoundSystem();
            await provide(sound);
            await sound.stop();
        },
        { scope: 'worker' },
    ],
    launchOptions: [({ sound }, provide) => provide(chromiumOptions(sound.environment)), { scope: 'worker' }],
    baseURL: ({ playwright: _ }, provide) => provide(process.env.E2E_APP_ORIGIN),
    sampleSite: ({ playwright: _ }, provide) => provide(String(process.env.E2E_SAMPLE_ORIGIN)),
    page: async ({ page }, provide) => {
        const uncaught: string[] = [];
        page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
        await provide(page);
        expect(uncaught, 'errors that the page did not catch').toEqual([]);
    },
});
