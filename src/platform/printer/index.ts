import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from './types';

export const printer: Printer = {
  async font() {
    const { localUri, uri } = await Asset.fromModule(inter).downloadAsync();
    return `data:font/woff2;base64,${await new File(localUri ?? uri).base64()}`;
  },
  async toPdf(html, paper) {
    // Android would otherwise scale the text by the system's font size, and overfill the pages.
    const file = new File((await printToFileAsync({ html, ...paper, textZoom: 100 })).uri);
    return file.bytes().finally(() => file.delete());
  },
};
