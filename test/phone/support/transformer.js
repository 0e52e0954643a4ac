const { resolve } = require('node:path');
const babelJest = require('babel-jest');

const SOURCE = resolve(module.path, '../../../src');

/** Metro gives these two their meaning, and Jest has neither. */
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

/** Babel as Metro runs it for Hermes: React Compiler rewrites our code, and each of our modules loads at its first use. */
exports.createTransformer = ({ platform, isNodeModule }) =>
  babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    overrides: [{ test: SOURCE, presets: [['babel-preset-expo', { lazyImports: () => true }]], plugins: [metroCalls] }],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', supportsReactCompiler: true, platform, isNodeModule },
  });
