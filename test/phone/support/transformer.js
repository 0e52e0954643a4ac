// Babel as Metro runs it for Hermes: React Compiler rewrites our code, and each of our modules loads at its first use.

const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join, relative, resolve } = require('node:path');
const { compileFunction } = require('node:vm');
const babelJest = require('babel-jest');

const ROOT = resolve(module.path, '../../..');
const COMPILERS = ['@babel/core', 'babel-preset-expo', 'babel-plugin-react-compiler', 'react-native-worklets'];
const TOOLS = [
  readFileSync(module.filename),
  ...COMPILERS.map((name) => require(`${name}/package.json`).version),
].join();

/** Metro gives `import()` and `require.context` their meaning, and Jest has neither. */
const metroCalls = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const [path, ...options] = call.node.arguments;
      if (call.get('callee').isImport()) {
        const asNamespace = this.addHelper('interopRequireWildcard');
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => ${asNamespace}(require(${path})))`);
      } else if (call.get('callee').matchesPattern('require.context')) {
        call.replaceWith(template.expression.ast`
          require('expo-router/build/testing-library/require-context-ponyfill')
            .default(require('path').resolve(__dirname, ${path}), ${options})`);
      }
    },
  },
});

const babelFor = (platform, isNodeModule) =>
  babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    overrides: [
      { test: join(ROOT, 'src'), presets: [['babel-preset-expo', { lazyImports: () => true }]], plugins: [metroCalls] },
      { test: join(ROOT, 'node_modules'), sourceMaps: false, inputSourceMap: false, comments: false },
    ],
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', supportsReactCompiler: true, platform, isNodeModule },
  });

/** Whether a library's file is plain CommonJS, with nothing in it that Babel would fill in. */
function runsAsItIs(source) {
  if (/EXPO_|worklet|reanimated/.test(source)) return false;
  try {
    return Boolean(compileFunction(source));
  } catch {
    return false;
  }
}

function remembered(file, make) {
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  const made = make();
  writeFileSync(`${file}.${process.pid}`, JSON.stringify(made));
  renameSync(`${file}.${process.pid}`, file);
  return made;
}

exports.createTransformer = ({ platform }) => {
  const [ours, libraries] = [babelFor(platform, false), babelFor(platform, true)];

  // The key is the same in every checkout. It is also the same on both platforms, unless the file asks which it is on.
  const getCacheKey = (source, path, { instrument }) =>
    createHash('sha1')
      .update([TOOLS, relative(ROOT, path), instrument, source.includes('EXPO_OS') && platform, source].join('\0'))
      .digest('hex');

  return {
    canInstrument: true,
    getCacheKey,
    process(source, path, options) {
      const isLibrary = relative(ROOT, path).startsWith('node_modules');
      if (isLibrary && runsAsItIs(source)) return { code: source };
      // Jest keeps a cache for each project, and would have Babel do all of its work twice.
      const shared = join(options.config.cacheDirectory, getCacheKey(source, path, options));
      return remembered(shared, () => (isLibrary ? libraries : ours).process(source, path, options));
    },
  };
};
