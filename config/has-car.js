/** CarPlay needs an entitlement from Apple. src/constants/build.ts reads the same setting. */
module.exports = process.env.EXPO_PUBLIC_CAR !== 'off';
