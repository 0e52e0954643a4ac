import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@/assets': folder('assets'), '@': folder('src') } },
  test: {
    include: ['{src,dev,scripts,plugins,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['test/support/setup.ts'],
    maxWorkers: availableParallelism(),
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
