import type { i18n } from 'i18next';

import type { Region } from '@/lib/locale';
import { formatNumber } from '@/lib/numbers/format';

export function setUpTranslation(instance: i18n, region: () => Region): void {
  // React escapes text itself, and a user's own "{{name}}" or "$t(key)" must stay as typed.
  void instance.init({
    resources: {},
    lng: 'en',
    fallbackLng: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  // "{{count, figure}}" writes a number by region, where i18next's own format would go by language.
  instance.services.formatter?.add('figure', (value: number) => formatNumber(value, region()));
}
