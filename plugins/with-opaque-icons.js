const { writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const { generateImageAsync } = require('@expo/image-utils');
const { withFinalizedMod } = require('expo/config-plugins');

/** The App Store refuses an icon with an alpha channel, and expo-alternate-app-icons always writes one. */
module.exports = (config, icons) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
      const shape = {
        width: 1024,
        height: 1024,
        resizeMode: 'cover',
        backgroundColor: '#fff',
        removeTransparency: true,
      };
      for (const { name, ios } of icons) {
        const { source } = await generateImageAsync({ projectRoot }, { ...shape, src: join(projectRoot, ios) });
        const iconSet = join(platformProjectRoot, projectName, 'Images.xcassets', `${name}.appiconset`);
        writeFileSync(join(iconSet, basename(ios)), source);
      }
      return mod;
    },
  ]);
