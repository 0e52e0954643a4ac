import type { i18n } from 'i18next';

import { formatNumber } from '@/lib/numbers/format';
import { isolated } from '@/lib/text/direction';
import type { Region } from '@/lib/text/locale';

export function setUpTranslation(instance: i18n, region: () => Region): void {
  // React escapes markup itself, so a value needs only to keep its direction to itself.
  // A user's own "{{name}}" or "$t(key)" must stay as typed.
  void instance.init({
    resources: {},
    lng: 'en',
    fallbackLng: false,
    interpolation: { escape: isolated, skipOnVariables: true },
  });
  // "{{count, figure}}" writes a number by region, where i18next's own format would go by language.
  instance.services.formatter?.add('figure', (value: number) => formatNumber(value, region()));
  instance.services.formatter?.add('lower', (words: string) => words.toLowerCase());
}
