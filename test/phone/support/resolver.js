const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

const resolve = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (path, narrowed) => reactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });

module.exports = (request, options) => {
  try {
    return resolve(request, options);
  } catch {
    // Some packages export themselves only to `import`.
    return resolve(request, { ...options, conditions: [...(options.conditions ?? []), 'import'] });
  }
};
