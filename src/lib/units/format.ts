import { decimalsFor, formatNumber, shownNumber, type Precision } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import { isolated } from '@/lib/text/direction';
import type { Locale } from '@/lib/text/locale';

import { CURRENCIES_WITHOUT_CENTS } from './presets/currencies';
import type { Unit } from './types';

/** A value split so that a screen can show the figure large and its unit small. */
export interface ValueParts {
  figure: string;
  /** Empty where the unit is part of the figure, as in "$4.50". */
  unit: string;
}

export const joinParts = ({ figure, unit }: ValueParts): string => (unit ? `${figure} ${unit}` : figure);

/** Read and written as hours, minutes and seconds. */
export const isClockUnit = (unit: Unit | null | undefined): boolean => ['h', 'min', 's'].includes(unit?.id ?? '');

// Regions with a decimal comma put the currency last, apart from these.
const COMMA_REGIONS_WITH_CURRENCY_FIRST = [
  'AR',
  'AT',
  'BO',
  'BR',
  'CL',
  'CO',
  'CR',
  'EC',
  'NL',
  'PY',
  'UY',
  'VE',
  'ZA',
];

function withSymbolBefore(symbol: string, number: string): ValueParts {
  const sign = number.startsWith('−') ? '−' : '';
  return {
    figure: `${sign}${isolated(symbol)}${/[a-z]$/i.test(symbol) ? ' ' : ''}${number.slice(sign.length)}`,
    unit: '',
  };
}

function moneyDecimals(value: number, unit: Unit, precision: Precision): number {
  if (typeof precision === 'number') return precision;
  const cents = CURRENCIES_WITHOUT_CENTS.includes(unit.id) ? 0 : 2;
  return precision === 'rounded' ? cents : Math.max(cents, decimalsFor(value, precision));
}

function moneyParts(value: number, unit: Unit, locale: Locale, precision: Precision): ValueParts {
  const number = formatNumber(value, locale, moneyDecimals(value, unit, precision));
  const first = locale.decimalMark === '.' || COMMA_REGIONS_WITH_CURRENCY_FIRST.includes(locale.region);
  return first ? withSymbolBefore(unit.symbol ?? unit.id, number) : { figure: number, unit: unit.symbol ?? unit.id };
}

function isDuration(value: number, unit: Unit, precision: Precision): boolean {
  const natural = precision === 'typed' || precision === 'rounded';
  return natural && isClockUnit(unit) && value !== 0 && (unit.id !== 's' || Math.abs(value) >= 60);
}

/** The length of a duration as it is written, without its sign. */
function shownSeconds(seconds: number, precision: Precision): number {
  const size = withoutNoise(Math.abs(seconds));
  const wholeMinutes = size >= 3600 && (precision === 'rounded' || !Number.isInteger(size));
  const hundredths = precision === 'typed' && decimalsFor(size, 'exact') <= 2;
  return wholeMinutes ? Math.round(size / 60) * 60 : hundredths ? size : Math.round(size);
}

function durationParts(seconds: number, locale: Locale, precision: Precision): ValueParts {
  const total = shownSeconds(seconds, precision);
  const amounts = { h: Math.floor(total / 3600), min: Math.floor((total % 3600) / 60), s: total % 60 };
  const words = Object.entries(amounts).flatMap(([symbol, amount]) =>
    amount ? [formatNumber(amount, locale, 'rounded'), symbol] : [],
  );
  const unit = words.pop() ?? 's';
  return { figure: words.length === 0 ? '0' : (seconds < 0 ? '−' : '') + words.join(' '), unit };
}

/** A duration where only about six characters fit: "7 h 05", "25 min", "1:30" or "45 s". */
export function shortDuration(value: number, unit: Unit, locale: Locale): string {
  const seconds = Math.round(Math.abs(value * unit.scale));
  const minutes = Math.round(seconds / 60);
  const pair = (count: number, mark: string): string =>
    `${value < 0 ? '−' : ''}${Math.floor(count / 60)}${mark}${String(count % 60).padStart(2, '0')}`;
  if (minutes > 60 && minutes % 60 > 0) return pair(minutes, minutes < 600 ? ' h ' : 'h');
  if (seconds > 60 && seconds < 600 && seconds % 60 > 0) return pair(seconds, ':');
  return joinParts(durationParts(Math.sign(value) * (seconds < 60 ? seconds : minutes * 60), locale, 'rounded'));
}

export function amountParts(
  value: number,
  unit: Unit | null,
  locale: Locale,
  precision: Precision = 'typed',
): ValueParts {
  if (unit?.category === 'money') return moneyParts(value, unit, locale, precision);
  if (unit && isDuration(value, unit, precision)) return durationParts(value * unit.scale, locale, precision);
  const number = formatNumber(value, locale, precision);
  if (!unit) return { figure: number, unit: '' };
  if (unit.symbol === '%' && locale.decimalMark === '.') return { figure: `${number}%`, unit: '' };
  if (unit.symbol)
    return unit.symbolBefore ? withSymbolBefore(unit.symbol, number) : { figure: number, unit: isolated(unit.symbol) };
  const { singular, plural } = unit.names[locale.language];
  return { figure: number, unit: isolated(number === '1' || number === '−1' ? singular : plural) };
}

/** "1 cup", "2 cups", "$4.50", "4,50 €", "7 h 15 min". */
export function formatAmount(value: number, unit: Unit | null, locale: Locale, precision?: Precision): string {
  return joinParts(amountParts(value, unit, locale, precision));
}

/** The amount that `formatAmount` writes, as a number. */
export function shownAmount(value: number, unit: Unit | null, precision: Precision = 'typed'): number {
  if (unit && isDuration(value, unit, precision))
    return (Math.sign(value) * shownSeconds(value * unit.scale, precision)) / unit.scale;
  return shownNumber(value, unit?.category === 'money' ? moneyDecimals(value, unit, precision) : precision);
}

/** The shortest way to name a unit by itself: "kg" or "cups". */
export const unitLabel = (unit: Unit, locale: Locale): string => unit.symbol ?? unit.names[locale.language].plural;
