export type Haptic = 'tap' | 'tick' | 'success' | 'warning';

/** Never throws, and is silent where the device has nothing to vibrate. */
export type Haptics = (haptic: Haptic) => void;
