import { createInstance } from 'i18next';

import enFirst from '@/locales/en/first';
import enLater from '@/locales/en/later';
import esFirst from '@/locales/es/first';
import esLater from '@/locales/es/later';

function joined(...parts: object[]): object {
  const i18n = createInstance();
  void i18n.init({ resources: {} });
  for (const part of parts) i18n.addResourceBundle('en', 'translation', part, true);
  return i18n.getResourceBundle('en', 'translation');
}

/** Every string of a language, as the app has them once both parts have loaded. */
export const en = joined(enFirst, enLater);
export const es = joined(esFirst, esLater);

export const flatten = (strings: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(strings).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
