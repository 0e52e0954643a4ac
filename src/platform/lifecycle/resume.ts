import { AppState } from 'react-native';

import type { Unsubscribe } from './types';

export function onResume(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
