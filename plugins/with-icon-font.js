const { cp } = require('node:fs/promises');
const { basename, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const FONT = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

const copyingTo = (folders) => async (mod) => {
  for (const folder of folders) await cp(FONT, join(mod.modRequest.projectRoot, folder, basename(FONT)));
  return mod;
};

/** Widgets and the watch draw trackers' icons where the font that JavaScript loads is out of reach. */
module.exports = (config) => {
  const onApple = withDangerousMod(config, ['ios', copyingTo(['targets/widgets', 'targets/watch'])]);
  return withDangerousMod(onApple, ['android', copyingTo(['android/app/src/main/assets/fonts'])]);
};
