const { classic: _, ...alternates } = require('../assets/icon-variants.json');

const mark = './assets/icons/adaptive.png';
const icons = Object.entries(alternates).map(([name, backgroundColor]) => ({
  name: name[0].toUpperCase() + name.slice(1),
  ios: `./assets/icons/${name}.png`,
  android: { backgroundColor, foregroundImage: mark, monochromeImage: mark },
}));

/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: [
    './plugins/with-launcher-aliases',
    './plugins/with-icons-on-app-only',
    ['expo-alternate-app-icons', icons],
    ['./plugins/with-opaque-icons', icons],
  ],
};
