import { getDocumentAsync } from 'expo-document-picker';

import { incomingFromBrowserFile } from './from-browser-file';
import type { FilePicker } from './types';

export const filePicker: FilePicker = {
  async pick(extensions) {
    const file = (await getDocumentAsync({ type: [...extensions], base64: false })).assets?.[0].file;
    return file ? incomingFromBrowserFile(file) : null;
  },
};
