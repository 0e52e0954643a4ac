import type Supercluster from 'supercluster';

import type { Day } from '@/lib/time/days';

import {
  corners,
  distance,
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

const CLUSTER_REACH = 40;

function addTally(sum: Tally, more: Tally): void {
  sum.entries += more.entries;
  sum.lastDay = Math.max(sum.lastDay, more.lastDay);
}

const byEntries = (a: Tally, b: Tally): number => b.entries - a.entries;

export function indexSpots(Index: typeof Supercluster, spots: readonly Spot[]): SpotIndex {
  return new Index<Tally, Tally>({
    radius: CLUSTER_REACH,
    extent: worldSize(0),
    maxZoom: MOST_ZOOM,
    map: ({ entries, lastDay }) => ({ entries, lastDay }),
    reduce: addTally,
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

/** A cluster sits at the middle of its spots, which can be under a neighbor. It then joins that one. */
function withoutOverlaps(busiestFirst: readonly Marker[], zoom: number): Marker[] {
  const apart: Marker[] = [];
  for (const marker of busiestFirst) {
    const host = apart.find((other) => distance(other, marker) < other.radius + marker.radius);
    if (!host) {
      apart.push(marker);
      continue;
    }
    addTally(host, marker);
    host.radius = radiusFor(host.entries);
    host.partsAt ??= Math.min(zoom + 1, MOST_ZOOM);
  }
  return apart.sort(byEntries);
}

/** The busiest first. */
export function markersInView(index: SpotIndex, view: Viewport): Marker[] {
  const [from, to] = corners(view);
  const [northWest, southEast] = [toCoordinates(from), toCoordinates(to)];
  // The top and bottom edges stand for the poles too.
  const [north, south] = [from.y === 0 ? 90 : northWest.lat, to.y === 1 ? -90 : southEast.lat];
  const markers = index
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
    });
  return withoutOverlaps(markers.sort(byEntries), view.zoom);
}

const TAP_REACH = 26;

export function markerAt(markers: readonly Marker[], tap: Point): Marker | undefined {
  return markers
    .filter((marker) => distance(marker, tap) <= TAP_REACH)
    .sort((a, b) => distance(a, tap) - distance(b, tap))[0];
}
