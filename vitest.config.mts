import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
    resolve: {
        alias: { '@/assets': folder('./assets'), '@/generated': folder('./generated'), '@': folder('./src') },
    },
    test: {
        include: ['{src,server,cli,scripts,sample-site}/**/*.test.{ts,tsx}'],
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
