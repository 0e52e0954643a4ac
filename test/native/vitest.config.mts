import { defineConfig } from 'vitest/config';

import unit from '../../vitest.config.mts';

export default defineConfig({
  resolve: unit.resolve,
  test: { ...unit.test, include: ['test/native/*.check.ts'], globalSetup: 'test/native/prebuild.ts' },
});
