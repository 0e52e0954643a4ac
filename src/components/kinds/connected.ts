import { DecimalsField } from '@/components/editor/decimals-field';
import { SourceCard } from '@/components/sources/source-card';

import { number } from './number';
import type { KindView } from './types';

export const connected: KindView = {
  tile: null,
  MoreFields: DecimalsField,
  Cell: null,
  Mark: number.Mark,
  Status: SourceCard,
};
