import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because bundling for two phones takes minutes.
export default defineConfig({ test: { include: ['scripts/phones/*.check.ts'], hookTimeout: 1_200_000 } });
