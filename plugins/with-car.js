const { cpSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const FONT = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

const withCarScene = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...mod.modResults.UIApplicationSceneManifest.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Car',
            UISceneClassName: 'CPTemplateApplicationScene',
            UISceneDelegateClassName: 'HeadUnitSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });

const withAppleFont = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName: groupName } = mod.modRequest;
    const filepath = `${groupName}/Ionicons.ttf`;
    cpSync(FONT, join(platformProjectRoot, filepath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({ project: mod.modResults, groupName, filepath, isBuildFile: true });
    return mod;
  });

const withAndroidFont = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      cpSync(FONT, join(mod.modRequest.platformProjectRoot, 'app/src/main/res/font/ionicons.ttf'));
      return mod;
    },
  ]);

// The library's default declares a navigation app, with map permissions and a handler for geo: links.
// Its own gradle.properties would beat the app's under the prefixed name, so the bare one is set.
const withAndroidCategory = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    mod.modResults = updateAndroidBuildProperty(mod.modResults, 'androidAutoAppCategory', 'iot');
    return mod;
  });

/** Sets up @iternio/react-native-auto-play, which has no plugin of its own. */
module.exports = (config) => withPlugins(config, [withCarScene, withAppleFont, withAndroidFont, withAndroidCategory]);
