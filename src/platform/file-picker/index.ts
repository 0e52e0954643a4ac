import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { incomingFromUri } from './from-uri';
import type { FilePicker } from './types';

const DISMISSAL_MS = 250;

export const filePicker: FilePicker = {
  async pick() {
    // Shown from a sheet that is about to close, iOS's picker would close with it and never answer.
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return picked ? incomingFromUri(picked.uri, picked.name, picked.mimeType) : null;
  },
};
