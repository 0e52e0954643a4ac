// The phone tests. Everything else runs under Vitest or Playwright.

const { availableParallelism, tmpdir } = require('node:os');
const { join } = require('node:path');

const SUPPORT = '<rootDir>/test/phone/support';

function project(platform) {
  const expo = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    // With these two fixed, every checkout uses one cache.
    id: platform,
    cacheDirectory: join(tmpdir(), 'notchbook-jest'),
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/phone/*.phone.tsx'],
    testEnvironment: expo.testEnvironment,
    haste: expo.haste,
    moduleFileExtensions: expo.moduleFileExtensions,
    moduleNameMapper: {
      ...expo.moduleNameMapper,
      // Jest doesn't resolve this package's export patterns, which Metro does.
      '^chrono-node/(en|es)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1/index.js',
    },
    resolver: `${SUPPORT}/resolver.js`,
    transform: {
      '\\.(png|jpg|ttf|woff2|xml)$': 'jest-expo/src/preset/assetFileTransformer.js',
      '\\.m?[jt]sx?$': [`${SUPPORT}/transformer.js`, { platform }],
    },
    transformIgnorePatterns: [],
    setupFiles: expo.setupFiles,
    setupFilesAfterEnv: [`${SUPPORT}/setup.ts`],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: Math.min(availableParallelism(), 8),
  // Each launch of the app leaves its modules in memory.
  workerIdleMemoryLimit: '1GB',
  // With nothing cached, the first test of each file waits for Babel, and some tests visit every route.
  testTimeout: 900_000,
};
