/** CarPlay needs an entitlement from Apple, so a build can leave the car out. */
export const HAS_CAR = process.env.EXPO_PUBLIC_CAR !== 'off';
