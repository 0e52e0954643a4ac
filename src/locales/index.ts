import type { Language } from '@/lib/text/locale';

import './plural-rules';

export type StringsPart = 'first' | 'later';

const LOADERS = {
  en: { first: () => import('./en/first'), later: () => import('./en/later') },
  es: { first: () => import('./es/first'), later: () => import('./es/later') },
};

/** Only the language in use is loaded. */
export async function loadStrings(language: Language, part: StringsPart): Promise<object> {
  return (await LOADERS[language][part]()).default;
}
