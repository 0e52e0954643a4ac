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
const SCENE_DELEGATE = 'PhoneSceneDelegate';

const scene = (UISceneConfigurationName, UISceneClassName, UISceneDelegateClassName) => [
  { UISceneConfigurationName, UISceneClassName, UISceneDelegateClassName },
];

const withScenes = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: scene(
          'Phone',
          'UIWindowScene',
          `$(PRODUCT_MODULE_NAME).${SCENE_DELEGATE}`,
        ),
        CPTemplateApplicationSceneSessionRoleApplication: scene(
          'Car',
          'CPTemplateApplicationScene',
          'HeadUnitSceneDelegate',
        ),
      },
    };
    return mod;
  });

const withAppleFiles = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName: groupName } = mod.modRequest;
    const copied = (source, name) => {
      const filepath = `${groupName}/${name}`;
      cpSync(source, join(platformProjectRoot, filepath));
      return { project: mod.modResults, groupName, filepath, isBuildFile: true };
    };
    const swift = `${SCENE_DELEGATE}.swift`;
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup(copied(join(projectRoot, 'targets/car', swift), swift));
    IOSConfig.XcodeUtils.addResourceFileToGroup(copied(FONT, 'Ionicons.ttf'));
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
const withAndroidCategory = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    mod.modResults = updateAndroidBuildProperty(mod.modResults, 'ReactNativeAutoPlay_androidAutoAppCategory', 'iot');
    return mod;
  });

/** Sets up @iternio/react-native-auto-play, which has no plugin of its own. */
module.exports = (config) => withPlugins(config, [withScenes, withAppleFiles, withAndroidFont, withAndroidCategory]);
