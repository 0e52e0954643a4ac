import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { languageFor, regionFor, type Locale } from '@/lib/text/locale';

import type { Device } from './types';

function locale(): Locale {
  const locales = getLocales();
  const [{ languageTag, languageCode, regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
  const region = regionFor(languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag);
  const language = languageFor(locales.map((spoken) => spoken.languageTag));
  if (Platform.OS === 'web') return { ...region, language };

  // Phones let people set each of these apart from their region.
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    ...region,
    language,
    decimalMark: (decimalSeparator ?? region.decimalMark) === ',' ? ',' : '.',
    groupMark: digitGroupingSeparator ?? region.groupMark,
    hour12: uses24hourClock === null ? region.hour12 : !uses24hourClock,
    firstWeekday: firstWeekday === null ? region.firstWeekday : firstWeekday - 1,
  };
}

export const device: Device = {
  platform: Platform.OS as Device['platform'],
  appVersion: Constants.expoConfig?.version ?? '',
  locale,
};
