import type { Coordinates } from '@/lib/map/camera';
import type { City } from '@/lib/map/cities';
import type { SpotIndex } from '@/lib/map/markers';
import { describeCoordinates, nameOfPlace } from '@/lib/map/words';
import type { FormatContext } from '@/lib/text/format-context';
import { formatDay } from '@/lib/time/format';

import { fenceIdOf } from './places';
import { allRules, type Place } from './rules';

// At this zoom a cluster is a few hundred meters across, like a fence.
const FENCE_ZOOM = 14;
const MOST_OFFERED = 8;

interface PastPlace {
  value: Coordinates & Partial<Place>;
  label: string;
  detail: string;
  icon: string;
}

/** The places of other rules, then those with the most entries. */
export function pastPlaces(format: FormatContext, cities: readonly City[], spots: SpotIndex): PastPlace[] {
  const { t, locale, catalog } = format;
  const named = new Map(allRules(catalog).flatMap(({ place }) => (place ? [[fenceIdOf(place), place] as const] : [])));
  const busiest = spots(FENCE_ZOOM, [-180, -90, 180, 90])
    .sort((a, b) => b.entries - a.entries)
    .slice(0, MOST_OFFERED);
  return [
    ...[...named.values()].map((place) => ({
      value: place,
      label: place.name,
      detail: describeCoordinates(format, place),
      icon: 'flash',
    })),
    ...busiest.map(({ lat, lon, entries, lastDay }) => {
      const value = { lat, lon };
      return {
        value,
        label: t('map.near', { place: nameOfPlace(format, cities, value) }),
        detail: [
          t('common.entries', { count: entries }),
          formatDay(lastDay, 'short', locale),
          describeCoordinates(format, value),
        ].join(' · '),
        icon: 'location',
      };
    }),
  ];
}
