import type { Unit } from '@/lib/units/types';

import { presets, type PresetRow } from './define';

const DOLLARS = 'dollar,dollars,bucks,dólar,dólares';
const PESOS = 'peso,pesos';
const CROWNS = 'corona,coronas';

const ROWS: [code: string, symbol: string, english: string, spanish: string, regions: string, aliases?: string][] = [
  ['USD', '$', 'dollar', 'dólar|dólares', 'US PR EC SV PA', 'us$,us dollar,us dollars,bucks'],
  ['EUR', '€', 'euro', 'euro', 'ES DE FR IT PT NL BE AT IE FI GR LU SK SI EE LV LT MT CY HR BG AD'],
  [
    'GBP',
    '£',
    'pound sterling|pounds sterling',
    'libra esterlina|libras esterlinas',
    'GB',
    'pound,pounds,libra,libras,quid',
  ],
  ['MXN', '$', 'Mexican peso', 'peso mexicano|pesos mexicanos', 'MX', `mx$,${PESOS}`],
  ['CAD', '$', 'Canadian dollar', 'dólar canadiense|dólares canadienses', 'CA', `ca$,c$,${DOLLARS}`],
  ['AUD', '$', 'Australian dollar', 'dólar australiano|dólares australianos', 'AU', `a$,${DOLLARS}`],
  ['NZD', '$', 'New Zealand dollar', 'dólar neozelandés|dólares neozelandeses', 'NZ', `nz$,${DOLLARS}`],
  ['SGD', '$', 'Singapore dollar', 'dólar de Singapur|dólares de Singapur', 'SG', `s$,${DOLLARS}`],
  ['ARS', '$', 'Argentine peso', 'peso argentino|pesos argentinos', 'AR', PESOS],
  ['COP', '$', 'Colombian peso', 'peso colombiano|pesos colombianos', 'CO', PESOS],
  ['CLP', '$', 'Chilean peso', 'peso chileno|pesos chilenos', 'CL', PESOS],
  ['UYU', '$', 'Uruguayan peso', 'peso uruguayo|pesos uruguayos', 'UY', PESOS],
  ['DOP', 'RD$', 'Dominican peso', 'peso dominicano|pesos dominicanos', 'DO', PESOS],
  ['PEN', 'S/', 'Peruvian sol|Peruvian soles', 'sol peruano|soles peruanos', 'PE', 'soles'],
  ['BOB', 'Bs', 'boliviano', 'boliviano', 'BO'],
  ['CRC', '₡', 'Costa Rican colón|Costa Rican colones', 'colón costarricense|colones costarricenses', 'CR', 'colones'],
  ['GTQ', 'Q', 'quetzal', 'quetzal|quetzales', 'GT'],
  ['HNL', 'HNL', 'lempira', 'lempira', 'HN'],
  ['NIO', 'C$', 'córdoba', 'córdoba', 'NI'],
  ['PYG', '₲', 'guaraní|guaraníes', 'guaraní|guaraníes', 'PY'],
  ['VES', 'Bs', 'bolívar|bolívares', 'bolívar|bolívares', 'VE'],
  ['PHP', '₱', 'Philippine peso', 'peso filipino|pesos filipinos', 'PH', PESOS],
  ['HKD', 'HK$', 'Hong Kong dollar', 'dólar de Hong Kong|dólares de Hong Kong', 'HK', `$,${DOLLARS}`],
  ['NGN', '₦', 'naira|naira', 'naira', 'NG'],
  ['BRL', 'R$', 'Brazilian real|Brazilian reais', 'real brasileño|reales brasileños', 'BR', 'reais'],
  ['CHF', 'CHF', 'Swiss franc', 'franco suizo|francos suizos', 'CH LI', 'francs,francos'],
  ['JPY', '¥', 'yen|yen', 'yen|yenes', 'JP'],
  ['CNY', '¥', 'yuan|yuan', 'yuan|yuanes', 'CN', 'rmb'],
  ['INR', '₹', 'rupee', 'rupia', 'IN'],
  ['KRW', '₩', 'Korean won|Korean won', 'won coreano|wones coreanos', 'KR'],
  ['SEK', 'kr', 'Swedish krona|Swedish kronor', 'corona sueca|coronas suecas', 'SE', `kronor,${CROWNS}`],
  ['NOK', 'kr', 'Norwegian krone|Norwegian kroner', 'corona noruega|coronas noruegas', 'NO', `kroner,${CROWNS}`],
  ['DKK', 'kr', 'Danish krone|Danish kroner', 'corona danesa|coronas danesas', 'DK', `kroner,${CROWNS}`],
  ['PLN', 'zł', 'złoty', 'esloti', 'PL', 'zloty,zl'],
  ['ZAR', 'R', 'rand|rand', 'rand|rands', 'ZA'],
];

export const CURRENCIES: Unit[] = presets(
  'money',
  ROWS.map(([code, symbol, english, spanish, regions, aliases]): PresetRow => {
    return [
      code,
      symbol,
      english,
      spanish,
      null,
      aliases ? `${code},${aliases}` : code,
      { regions: regions.split(' ') },
    ];
  }),
);

export const CURRENCIES_WITHOUT_CENTS = ['JPY', 'KRW', 'CLP', 'COP', 'PYG'];

export const currencyOf = (region: string): Unit =>
  CURRENCIES.find((unit) => unit.regions.includes(region)) ?? CURRENCIES[0];
