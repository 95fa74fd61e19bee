import { defineConfig } from '@playwright/test';

import { PHONE } from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/global-setup.ts',
    // The tests listen to real sound, which a second browser on two cores would make stutter.
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    forbidOnly: Boolean(process.env.CI),
    // A busy machine can starve the sound server. A test that needed its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    use: { ...PHONE, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
