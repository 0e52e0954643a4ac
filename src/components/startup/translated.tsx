import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TranslateContext, withAliases } from '@/context/language';
import { remembering } from '@/lib/collections/remembering';
import type { Translate } from '@/lib/text/problem';

/** One `useTranslation` serves the whole app: it is too costly for each of a screen's hundreds of components. */
export function Translated({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const translate = useMemo(() => {
    const said = remembering<string>();
    return withAliases((key, params) =>
      said(params ? key + JSON.stringify(params) : key, () => (t as Translate)(key, params)),
    );
  }, [t]);
  return <TranslateContext value={translate}>{children}</TranslateContext>;
}
