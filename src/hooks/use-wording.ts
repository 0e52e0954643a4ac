import { useLocale } from '@/context/language';
import type { Wording } from '@/lib/describe';

import { useCatalog } from './use-catalog';
import { useT } from './use-t';

export function useWording(): Wording {
  const t = useT();
  const locale = useLocale();
  const catalog = useCatalog();
  return { t, locale, catalog };
}
