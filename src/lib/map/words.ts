import { sum } from 'd3-array';

import { formatNumber } from '@/lib/numbers/format';
import type { FormatContext } from '@/lib/text/format-context';

import type { Coordinates } from './camera';
import { cityName, cityNear, type City } from './cities';
import type { Spot } from './markers';

type Words = Pick<FormatContext, 't' | 'locale'>;

/** "37.770° N, 122.480° W". */
export function describeCoordinates({ t, locale }: Words, { lat, lon }: Coordinates): string {
  const degrees = (value: number): { degrees: string } => ({ degrees: formatNumber(Math.abs(value), locale, 3) });
  return `${t(lat < 0 ? 'map.south' : 'map.north', degrees(lat))}, ${t(lon < 0 ? 'map.west' : 'map.east', degrees(lon))}`;
}

/** The nearest city, or the coordinates where none is near. */
export function nameOfPlace(words: Words, cities: readonly City[], place: Coordinates): string {
  const city = cityNear(cities, place);
  return city ? cityName(city, words.locale.language) : describeCoordinates(words, place);
}

export const countEntries = (spots: readonly Spot[]): number => sum(spots, ({ entries }) => entries);

const AREAS_NAMED = 3;

/** What a screen reader says of a map. `areas` are its markers with all in view, the busiest first. */
export function describeMap(
  words: Words,
  cities: readonly City[],
  subject: string,
  areas: readonly (Spot & { isScattered?: boolean })[],
): string {
  const { t } = words;
  const entries = (count: number): string => t('common.entries', { count });
  return [
    t('map.summary', { subject, entries: entries(countEntries(areas)), count: areas.length }),
    ...areas
      .slice(0, AREAS_NAMED)
      .map((area) =>
        t(area.isScattered ? 'map.summaryScattered' : 'map.summaryArea', {
          entries: entries(area.entries),
          place: nameOfPlace(words, cities, area),
        }),
      ),
  ].join(' ');
}
