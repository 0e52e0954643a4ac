import type { ColorName } from '@/constants/colors';
import type { TrackerIcon } from '@/constants/tracker-icons';
import { fold } from '@/lib/names';
import { inventedUnit, type UnitChoice } from '@/lib/units/custom';
import { currencyOf } from '@/lib/units/presets/currencies';
import { findUnit } from '@/lib/units/spellings';

import type { LineContext } from './line';
import { QUANTITIES, TOPICS, type SubjectRow, type Traits } from './subject-table';

/** What a name is about. Everything is empty where no word of it is known. */
export interface Subject extends Traits {
  icon?: TrackerIcon;
  color?: ColorName;
  units: string;
}

const ROW_BY_WORD = new Map(
  [...QUANTITIES, ...TOPICS].flatMap((row) => row[0].split(',').map((word) => [word, row] as const)),
);

const rowFor = (word: string): SubjectRow | undefined =>
  ROW_BY_WORD.get(word) ?? ROW_BY_WORD.get(word.replace(/s$/, '')) ?? ROW_BY_WORD.get(word.replace(/es$/, ''));

export function subjectOf(name: string): Subject {
  const words = fold(name).match(/[a-z\d]+/g) ?? [];
  const rows: SubjectRow[] = [];
  for (let index = 0; index < words.length; index++) {
    const pair = rowFor(`${words[index]} ${words[index + 1]}`);
    const row = pair ?? rowFor(words[index]);
    if (row) rows.push(row);
    if (pair) index++;
  }
  const quantity = rows.find((row) => QUANTITIES.includes(row));
  const topic = rows.find((row) => !QUANTITIES.includes(row));
  const [, icon, color] = topic ?? quantity ?? [];
  return { icon, color, units: quantity?.[3] || topic?.[3] || '', ...topic?.[4], ...quantity?.[4] };
}

/** Units by region, the most usual first. */
const REGIONAL: Record<string, { elsewhere: string; [regions: string]: string } | undefined> = {
  drink: { 'US PR': 'cups floz glasses ml', elsewhere: 'glasses ml cups l' },
  weight: { 'US PR CA': 'lb kg', 'GB IE': 'kg st lb', elsewhere: 'kg lb' },
  length: { 'US PR': 'in cm', elsewhere: 'cm in' },
  distance: { 'US PR GB': 'mi km', elsewhere: 'km mi' },
  elevation: { 'US PR': 'ft m', elsewhere: 'm ft' },
  speed: { 'US PR GB': 'mph kmh', elsewhere: 'kmh mph' },
  temperature: { 'US PR': '°f °c', elsewhere: '°c °f' },
  fuel: { 'US CO EC PE GT DO': 'gal l', elsewhere: 'l' },
  bottle: { 'US PR': 'floz ml', elsewhere: 'ml' },
  piped: { 'US PR': 'ft3 m3', elsewhere: 'm3' },
  rain: { 'US PR': 'in mm', elsewhere: 'mm' },
  glucose: { 'GB IE CA AU NZ ZA NL SE NO DK FI CH CN': 'mmol mgdl', elsewhere: 'mgdl mmol' },
};

function spellingsIn(region: string, measure: string): string[] {
  if (measure === 'money') return [currencyOf(region).id];
  const byRegion = REGIONAL[measure];
  if (!byRegion) return [measure];
  return byRegion[Object.keys(byRegion).find((regions) => regions.includes(region)) ?? 'elsewhere'].split(' ');
}

/** The units that a subject is usually measured in here. */
export function usualUnits({ units }: Pick<Subject, 'units'>, { catalog, locale }: LineContext): UnitChoice[] {
  return (units.match(/\S+/g) ?? [])
    .flatMap((measure) => spellingsIn(locale.region, measure))
    .map((written) => {
      const [english, spanish = english] = written.split('/');
      const spelling = locale.language === 'es' ? spanish : english;
      const known = findUnit(spelling, { units: catalog.units, region: locale.region });
      return known ? { unitId: known.id } : inventedUnit(spelling, locale.language);
    });
}
