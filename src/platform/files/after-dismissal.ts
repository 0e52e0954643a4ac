import { Platform } from 'react-native';

import { pause } from '@/lib/async/waiting';

const DISMISSAL_MS = 250;

/** Waits for a closing sheet. On iOS, a picker or share sheet opened over it would close too and never resolve. */
export async function afterDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await pause(DISMISSAL_MS);
}
