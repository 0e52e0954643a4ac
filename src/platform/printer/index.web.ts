import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

import type { Printer } from './types';

export const printer: Printer = {
  async font() {
    const bytes = new Uint8Array(await (await fetch(Asset.fromModule(inter).uri)).arrayBuffer());
    return `data:font/woff2;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
  },
  toPdf: null,
};
