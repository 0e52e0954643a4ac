import { getDocumentAsync } from 'expo-document-picker';

import { afterDismissal } from '@/platform/files/after-dismissal';

import { incomingFromUri } from './from-uri';
import type { FilePicker } from './types';

export const filePicker: FilePicker = {
  async pick() {
    await afterDismissal();
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return picked ? incomingFromUri(picked.uri, picked.name, picked.mimeType) : null;
  },
};
