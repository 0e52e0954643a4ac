import { useLocale } from '@/context/language';
import type { FormatContext } from '@/lib/text/format-context';

import { useCatalog } from './use-catalog';
import { useT } from './use-t';

export function useFormatContext(): FormatContext {
  const t = useT();
  const locale = useLocale();
  const catalog = useCatalog();
  return { t, locale, catalog };
}
