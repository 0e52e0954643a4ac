export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** How the device's region writes numbers and dates, whatever language the app speaks. */
export interface Region {
  /** A country, such as "MX", or a part of the world, such as "419" for Latin America. */
  region: string;
  decimalMark: '.' | ',';
  groupMark: string;
  dateOrder: DateOrder;
  hour12: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Locale extends Region {
  language: Language;
}

// As in Unicode's CLDR.
const SUNDAY_FIRST =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM ' +
  'MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW 419';
const SATURDAY_FIRST = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

function dateOrderOf(tag: string): DateOrder {
  const sample = new Intl.DateTimeFormat(tag, { timeZone: 'UTC' }).format(Date.UTC(2033, 10, 22));
  if (sample.indexOf('33') < sample.indexOf('11')) return 'ymd';
  return sample.indexOf('11') < sample.indexOf('22') ? 'mdy' : 'dmy';
}

const WHOLE_WORLD = '001';

/** Browsers often give a tag with no region, such as "de". `Intl.Locale` can infer one, but phones lack it. */
function regionCodeOf(languageTag: string): string {
  const named = /-([A-Z]{2}|\d{3})\b/.exec(languageTag)?.[1];
  // eslint-disable-next-line no-restricted-properties
  return named ?? (Intl.Locale && new Intl.Locale(languageTag).maximize().region) ?? WHOLE_WORLD;
}

/** The conventions of a tag such as "es-MX". Samples are read as text because Hermes on iOS has no `formatToParts`. */
export function regionFor(languageTag: string): Region {
  const region = regionCodeOf(languageTag);
  const tag = `${languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
  const number = new Intl.NumberFormat(tag).format(11222.3);
  return {
    region,
    decimalMark: number.endsWith(',3') ? ',' : '.',
    groupMark: /11(\D*)222/.exec(number)?.[1] ?? '',
    dateOrder: dateOrderOf(tag),
    hour12: !new Intl.DateTimeFormat(tag, { hour: 'numeric', timeZone: 'UTC' }).format(15 * 3_600_000).includes('15'),
    firstWeekday: SUNDAY_FIRST.includes(region) ? 0 : SATURDAY_FIRST.includes(region) ? 6 : 1,
  };
}

/** The first of the user's languages that the app speaks. */
export function languageFor(languageTags: readonly string[]): Language {
  const spoken = languageTags.map((tag) => LANGUAGES.find((language) => tag.split('-')[0] === language));
  return spoken.find(Boolean) ?? 'en';
}

export function localeFor(languageTag: string): Locale {
  return { ...regionFor(languageTag), language: languageFor([languageTag]) };
}
