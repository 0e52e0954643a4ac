// The phone tests. Everything else runs under Vitest or Playwright.

const SUPPORT = '<rootDir>/test/phone/support';

// These are already CommonJS and large, so Babel would only slow the first run.
const UNTRANSFORMED = [
  'react',
  'react-test-renderer',
  'node-sqlite3-wasm',
  '@babel',
  '@testing-library',
  'chrono-node',
];

const babel = (platform, isNodeModule) => [
  require.resolve('./test/phone/support/transformer.js'),
  { platform, isNodeModule },
];

function project(platform) {
  const { haste, moduleFileExtensions, moduleNameMapper, setupFiles, testEnvironment } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    displayName: platform,
    testMatch: ['<rootDir>/test/phone/*.phone.tsx'],
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    haste,
    testEnvironment,
    moduleFileExtensions,
    moduleNameMapper,
    resolver: `${SUPPORT}/resolver.js`,
    transform: {
      '\\.(png|jpg|ttf|woff2|xml)$': 'jest-expo/src/preset/assetFileTransformer.js',
      '/node_modules/.*\\.m?[jt]sx?$': babel(platform, true),
      '\\.[jt]sx?$': babel(platform, false),
    },
    transformIgnorePatterns: [`/node_modules/(${UNTRANSFORMED.join('|')})/`],
    setupFiles,
    setupFilesAfterEnv: [`${SUPPORT}/setup.ts`],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'hrtime'] },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
