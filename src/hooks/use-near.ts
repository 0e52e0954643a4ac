import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Whether a view has come near the screen yet. A phone pays nothing per frame for those far off, so there all have. */
export const useNear = (_view: RefObject<View | null>, _fromTheStart?: boolean): boolean => true;
