import { createInstance } from 'i18next';

import type { Store } from '@/db/store';
import { localeFor, type Locale } from '@/lib/text/locale';
import type { Translate } from '@/lib/text/problem';
import { setUpTranslation } from '@/locales/set-up';

import { en, es } from './strings';

export function formatContextFor({ catalog }: Store, tag = 'en-US') {
  const locale = localeFor(tag);
  return { t: translatorFor(locale), locale, catalog };
}

/** The app's own strings, outside React. */
export function translatorFor(locale: Locale): Translate {
  const i18n = createInstance();
  setUpTranslation(i18n, () => locale);
  i18n.addResourceBundle(locale.language, 'translation', { en, es }[locale.language]);
  return i18n.getFixedT(locale.language) as Translate;
}
