import { DecimalsField } from '@/components/editor/decimals-field';

import type { KindView } from './types';

export const connected: KindView = {
  tile: null,
  MoreFields: DecimalsField,
  Cell: null,
};
