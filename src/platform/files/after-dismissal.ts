import { Platform } from 'react-native';

const DISMISSAL_MS = 250;

/** Shown from a sheet that is about to close, iOS's picker or share sheet would close with it and never answer. */
export async function afterDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
}
