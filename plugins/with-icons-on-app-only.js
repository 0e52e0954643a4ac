const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/**
 * expo-alternate-app-icons names the icons for the whole project, so the watch app would look for them in its own
 * catalog. List this before it: the first listed runs last.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    for (const { buildSettings = {} } of Object.values(mod.modResults.pbxXCBuildConfigurationSection())) {
      const id = IOSConfig.XcodeUtils.unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER ?? '');
      if (id !== mod.ios.bundleIdentifier) delete buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES;
    }
    return mod;
  });
