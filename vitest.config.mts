import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,dev,scripts,plugins,test}/**/*.test.{ts,tsx}'],
    testTimeout: 120_000,
  },
});
