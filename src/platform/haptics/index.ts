import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptic, Haptics } from './types';

const PLAY: Record<Haptic, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = (haptic) => void PLAY[haptic]().catch(() => undefined);
