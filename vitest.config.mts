import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
    resolve: {
        alias: { '@/assets': folder('./assets'), '@/generated': folder('./generated'), '@': folder('./src') },
    },
    test: {
        include: ['{src,server,cli,scripts,sample-site}/**/*.test.{ts,tsx}'],
        // The default leaves a core idle, which on two cores is half the machine.
        maxWorkers: '100%',
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
