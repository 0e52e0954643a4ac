import type { Language } from '@/lib/text/locale';

import './plural-rules';

const LOADERS = { en: () => import('./en'), es: () => import('./es') };

/** Only the language in use is loaded. */
export async function loadStrings(language: Language): Promise<object> {
  return (await LOADERS[language]()).default;
}
