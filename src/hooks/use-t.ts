import { useTranslation } from 'react-i18next';

import type { Translate } from '@/lib/problem';

export function useT(): Translate {
  return useTranslation().t as Translate;
}
