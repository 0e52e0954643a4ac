/** Google Play restricts access to the whole photo library. src/constants/build.ts reads the same setting. */
module.exports = process.env.EXPO_PUBLIC_PHOTO_COUNT !== 'off';
