import { Platform } from 'react-native';

import { pause } from '@/lib/async/waiting';

const DISMISSAL_MS = 250;

/** Shown from a sheet that is about to close, iOS's picker or share sheet would close with it and never answer. */
export async function afterDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await pause(DISMISSAL_MS);
}
