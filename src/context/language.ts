import i18next from 'i18next';
import { createContext } from 'react';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import type { Catalog } from '@/lib/catalog';
import type { FormatContext } from '@/lib/text/format-context';
import type { Language, Locale } from '@/lib/text/locale';
import type { Message, Translate } from '@/lib/text/problem';
import { loadStrings, type StringsPart } from '@/locales';
import { setUpTranslation } from '@/locales/set-up';

/** The app's language with the device's region. `setLanguage` fills it before the first screen. */
export const useLocale = create<Locale>(() => ({}) as Locale);

setUpTranslation(i18next.use(initReactI18next), useLocale.getState);

const partsInUse = new Set<StringsPart>(['first']);

async function addStrings(language: Language): Promise<void> {
  for (const strings of await Promise.all([...partsInUse].map((part) => loadStrings(language, part))))
    i18next.addResourceBundle(language, 'translation', strings, true, false, { skipCopy: true });
}

/** Adds the strings that the first screens don't need, to this language and to any that is chosen later. */
export function loadLaterStrings(): Promise<void> {
  partsInUse.add('later');
  return addStrings(i18next.language as Language);
}

export async function setLanguage(language: Language | null, system: Locale): Promise<void> {
  const chosen = language ?? system.language;
  await addStrings(chosen);
  await i18next.changeLanguage(chosen);
  useLocale.setState({ ...system, language: chosen }, true);
}

/** Gives a hidden tracker's alias for its name, while Show Hidden is off. */
export const useAliases = create<{ aliasOf(name: string): string | undefined }>(() => ({ aliasOf: () => undefined }));

/** Notices and refusals are worded from the stored catalog, so a hidden tracker's name is swapped as they are said. */
export const withAliases =
  (t: Translate): Translate =>
  (key, params) => {
    const blank = params?.tracker === undefined ? 'name' : 'tracker';
    const alias = params?.[blank] && useAliases.getState().aliasOf(String(params[blank]));
    return t(key, alias ? { ...params, [blank]: alias } : params);
  };

/** For code outside components, which use `useT` so that they follow a change of language. */
export const translate = withAliases(i18next.t.bind(i18next) as Translate);
/** `useFormatContext` for code outside components. */
export const formatContextOf = (catalog: Catalog): FormatContext => ({
  t: translate,
  locale: useLocale.getState(),
  catalog,
});

export const say = (message: Message): string => translate(message.key, message.params);

export const TranslateContext = createContext(translate);
