/** CarPlay needs an entitlement from Apple, so a build can leave the car out. */
export const HAS_CAR = process.env.EXPO_PUBLIC_CAR !== 'off';

/** Google Play restricts access to the whole photo library, so an Android build can leave that source out. */
export const HAS_PHOTO_COUNT = process.env.EXPO_PUBLIC_PHOTO_COUNT !== 'off';
