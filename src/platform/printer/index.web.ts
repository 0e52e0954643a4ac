import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

import { dataUriOf } from './data-uri';
import type { Printer } from './types';

export const printer: Printer = {
  font: () => dataUriOf(Asset.fromModule(inter).uri),
  toPdf: null,
};
