import type { Catalog } from '@/lib/catalog';

import type { Locale } from './locale';
import type { Translate } from './problem';

/** All that it takes to put data into words. Components get it from `useFormatContext`. */
export interface FormatContext {
  t: Translate;
  locale: Locale;
  catalog: Catalog;
}
