import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TranslateContext, withAliases } from '@/context/language';
import type { Translate } from '@/lib/text/problem';

function remembering(t: Translate): Translate {
  const plain = new Map<string, string>();
  return (key, params) => {
    if (params) return t(key, params);
    if (!plain.has(key)) plain.set(key, t(key));
    return plain.get(key)!;
  };
}

/** One `useTranslation` serves the whole app: it is too costly for each of a screen's hundreds of components. */
export function Translated({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const translate = useMemo(() => remembering(withAliases(t as Translate)), [t]);
  return <TranslateContext value={translate}>{children}</TranslateContext>;
}
