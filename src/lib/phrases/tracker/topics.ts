import type { ColorName } from '@/constants/colors';
import type { TrackerIcon } from '@/constants/tracker-icons';
import { fold } from '@/lib/text/names';
import { inventedUnit, type UnitChoice } from '@/lib/units/custom';
import { regionalSpellings } from '@/lib/units/regional';
import { findUnit } from '@/lib/units/spellings';

import type { LineContext } from './line';
import { QUANTITIES, TOPICS, type TopicRow, type Traits } from './topic-table';

/** What a name is about. Everything is empty where no word of it is known. */
export interface Topic extends Traits {
  icon?: TrackerIcon;
  color?: ColorName;
  units: string;
}

const ROW_BY_WORD = new Map(
  [...QUANTITIES, ...TOPICS].flatMap((row) => row[0].split(',').map((word) => [word, row] as const)),
);

const rowFor = (word: string): TopicRow | undefined =>
  ROW_BY_WORD.get(word) ?? ROW_BY_WORD.get(word.replace(/s$/, '')) ?? ROW_BY_WORD.get(word.replace(/es$/, ''));

export function topicOf(name: string): Topic {
  const words = fold(name).match(/[a-z\d]+/g) ?? [];
  const rows: TopicRow[] = [];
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

/** The units that a subject is usually measured in here. */
export function usualUnits({ units }: Pick<Topic, 'units'>, { catalog, locale }: LineContext): UnitChoice[] {
  return (units.match(/\S+/g) ?? [])
    .flatMap((measure) => regionalSpellings(measure, locale.region))
    .map((written) => {
      const [english, spanish = english] = written.split('/');
      const spelling = locale.language === 'es' ? spanish : english;
      const known = findUnit(spelling, { units: catalog.units, region: locale.region });
      return known ? { unitId: known.id } : inventedUnit(spelling, locale.language);
    });
}
