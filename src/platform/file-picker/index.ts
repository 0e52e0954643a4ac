import { getDocumentAsync } from 'expo-document-picker';

import { incomingFromUri } from './from-uri';
import type { FilePicker } from './types';

export const filePicker: FilePicker = {
  async pick() {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return picked ? incomingFromUri(picked.uri, picked.name, picked.mimeType) : null;
  },
};
