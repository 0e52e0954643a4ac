import type Supercluster from 'supercluster';

import type { Day } from '@/lib/time/days';

import {
  corners,
  MOST_ZOOM,
  toCoordinates,
  toScreen,
  toWorld,
  worldSize,
  type Coordinates,
  type Point,
  type Viewport,
} from './camera';
import type { Disc } from './cities';

type Tally = { entries: number; lastDay: Day };

/** The entries logged within about ten meters of one place. */
export type Spot = Coordinates & Tally;

/** One spot, or several that are too close to draw apart. */
export interface Marker extends Spot, Disc {
  key: string;
  /** The zoom at which it comes apart, or null where it never does. */
  partsAt: number | null;
}

export type SpotIndex = Supercluster<Tally, Tally>;

const CLUSTER_REACH = 46;

export function indexSpots(Index: typeof Supercluster, spots: readonly Spot[]): SpotIndex {
  return new Index<Tally, Tally>({
    radius: CLUSTER_REACH,
    extent: worldSize(0),
    maxZoom: MOST_ZOOM,
    map: ({ entries, lastDay }) => ({ entries, lastDay }),
    reduce(sum, more) {
      sum.entries += more.entries;
      sum.lastDay = Math.max(sum.lastDay, more.lastDay);
    },
  }).load(
    spots.map((spot) => ({
      type: 'Feature',
      properties: spot,
      geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
    })),
  );
}

/** Just room for its count. The number says how many, so that no area can overstate it. */
const radiusFor = (entries: number): number => (entries === 1 ? 7 : 9 + 3 * String(entries).length);

/** The busiest first. */
export function markersInView(index: SpotIndex, view: Viewport): Marker[] {
  const [from, to] = corners(view);
  const [northWest, southEast] = [toCoordinates(from), toCoordinates(to)];
  // The top and bottom edges stand for the poles too.
  const [north, south] = [from.y === 0 ? 90 : northWest.lat, to.y === 1 ? -90 : southEast.lat];
  return index
    .getClusters([northWest.lon, south, southEast.lon, north], Math.floor(view.zoom))
    .map(({ geometry, properties }): Marker => {
      const [lon, lat] = geometry.coordinates;
      const { entries, lastDay } = properties;
      const partsAt = 'cluster_id' in properties ? index.getClusterExpansionZoom(properties.cluster_id) : Infinity;
      return {
        key: `${lat} ${lon}`,
        lat,
        lon,
        entries,
        lastDay,
        ...toScreen(view, toWorld({ lat, lon })),
        radius: radiusFor(entries),
        partsAt: partsAt > MOST_ZOOM ? null : partsAt,
      };
    })
    .sort((a, b) => b.entries - a.entries);
}

const TAP_REACH = 26;

export function markerAt(markers: readonly Marker[], tap: Point): Marker | undefined {
  const distance = ({ x, y }: Point): number => Math.hypot(x - tap.x, y - tap.y);
  return markers.filter((marker) => distance(marker) <= TAP_REACH).sort((a, b) => distance(a) - distance(b))[0];
}
