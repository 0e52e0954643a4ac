import type { i18n, PostProcessorModule } from 'i18next';

import { formatNumber } from '@/lib/numbers/format';
import { isolated } from '@/lib/text/direction';
import type { Region } from '@/lib/text/locale';

/** A sentence that ends with "7:30 p.m." takes no second full stop. */
const ONE_STOP: PostProcessorModule = {
  type: 'postProcessor',
  name: 'oneStop',
  process: (text) => (text.includes('m..') ? text.replace(/(\d\s[ap]\.\s?m\.)\./g, '$1') : text),
};

export function setUpTranslation(instance: i18n, region: () => Region): void {
  // React escapes markup itself, so a value needs only to keep its direction to itself.
  // A user's own "{{name}}" or "$t(key)" must stay as typed.
  void instance.use(ONE_STOP).init({
    resources: {},
    lng: 'en',
    fallbackLng: false,
    postProcess: ONE_STOP.name,
    interpolation: { escape: isolated, skipOnVariables: true },
  });
  // "{{count, figure}}" writes a number by region, where i18next's own format would go by language.
  instance.services.formatter?.add('figure', (value: number) => formatNumber(value, region()));
  instance.services.formatter?.add('lower', (words: string) => words.toLowerCase());
}
