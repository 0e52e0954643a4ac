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

/** One spot, or several that are too close to draw apart. It lies on the busiest, since their middle may be at sea. */
export interface Marker extends Spot, Disc {
  key: string;
  /** The zoom at which it comes apart, or null where it never does. */
  expansionZoom: number | null;
  middle: Coordinates;
  /** Its spots lie in more than one town. */
  isScattered: boolean;
}

/** A spot with the number of entries in the town around it. */
type RankedSpot = Spot & { around: number };

/** A tally with the bounds of its spots, in degrees. */
type ClusterTotals = Tally & Record<'west' | 'south' | 'east' | 'north', number> & { busiest: RankedSpot };

/** The clusters of a whole zoom level that lie within west, south, east and north. */
export type SpotIndex = (level: number, bounds: [number, number, number, number]) => (Spot & ClusterTotals)[];

const CLUSTER_REACH = 50;
const TOWN = { degrees: 0.5, zoom: 9 };

function addTally(sum: Tally, more: Tally): void {
  sum.entries += more.entries;
  sum.lastDay = Math.max(sum.lastDay, more.lastDay);
}

const byEntries = (a: Tally, b: Tally): number => b.entries - a.entries;

function gather(sum: ClusterTotals, more: ClusterTotals): void {
  addTally(sum, more);
  sum.west = Math.min(sum.west, more.west);
  sum.south = Math.min(sum.south, more.south);
  sum.east = Math.max(sum.east, more.east);
  sum.north = Math.max(sum.north, more.north);
  if ((more.busiest.around - sum.busiest.around || more.busiest.entries - sum.busiest.entries) > 0)
    sum.busiest = more.busiest;
}

/** Eight entries around one town are eight spots of one entry each, and must still outweigh a lone one elsewhere. */
function ranked(spots: readonly Spot[]): RankedSpot[] {
  const townOf = ({ lat, lon }: Spot): number => Math.round(lat / TOWN.degrees) * 1000 + Math.round(lon / TOWN.degrees);
  const towns = new Map<number, number>();
  for (const spot of spots) towns.set(townOf(spot), (towns.get(townOf(spot)) ?? 0) + spot.entries);
  return spots.map((spot) => ({ ...spot, around: towns.get(townOf(spot))! }));
}

/** Clusters each zoom level lazily, since clustering them all would take about ten times as long. */
export function indexSpots(Index: typeof Supercluster, spots: readonly Spot[]): SpotIndex {
  const levels: Supercluster<RankedSpot, ClusterTotals>[] = [];
  const all = ranked(spots);
  const alone = (busiest: RankedSpot): ClusterTotals => {
    const { lat, lon, entries, lastDay } = busiest;
    return { entries, lastDay, busiest, west: lon, south: lat, east: lon, north: lat };
  };
  return (level, bounds) => {
    levels[level] ??= new Index({
      radius: CLUSTER_REACH,
      extent: worldSize(0),
      minZoom: level,
      maxZoom: level,
      map: alone,
      reduce: gather,
    }).load(
      all.map((spot) => ({
        type: 'Feature',
        properties: spot,
        geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
      })),
    );
    return levels[level].getClusters(bounds, level).map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      return { ...('cluster_id' in properties ? properties : alone(properties)), lat, lon };
    });
  };
}

/** The zoom level at which a cluster splits, or null if it stays whole at maximum zoom. */
function expansionZoomOf({ west, south, east, north }: ClusterTotals, level: number): number | null {
  const [from, to] = [toWorld({ lon: west, lat: north }), toWorld({ lon: east, lat: south })];
  const reaches = (Math.max(to.x - from.x, to.y - from.y) * worldSize(0)) / CLUSTER_REACH;
  const outOfReach = Math.floor(-Math.log2(reaches)) + 1;
  return outOfReach > MOST_ZOOM || level === MOST_ZOOM ? null : Math.min(outOfReach + 1, MOST_ZOOM);
}

/** Sized to fit the count's digits. Scaling the area by the count could exaggerate it. */
const radiusFor = (entries: number, growth: number): number =>
  growth * (entries === 1 ? 7 : 9 + 3 * String(entries).length);

/** Merges overlapping markers into the busier one, since a cluster's centre can land under a neighbor. */
function withoutOverlaps(busiestFirst: readonly Marker[], zoom: number, growth: number): Marker[] {
  const apart: Marker[] = [];
  for (const marker of busiestFirst) {
    const host = apart.find((other) => distance(other, marker) < other.radius + marker.radius);
    if (!host) {
      apart.push(marker);
      continue;
    }
    addTally(host, marker);
    host.isScattered ||= marker.isScattered || Math.hypot(host.lat - marker.lat, host.lon - marker.lon) > TOWN.degrees;
    host.radius = radiusFor(host.entries, growth);
    host.expansionZoom ??= Math.min(zoom + 1, MOST_ZOOM);
  }
  return apart.sort(byEntries);
}

/** The visible markers, busiest first. `growth` is the text scale. */
export function markersInView(index: SpotIndex, view: Viewport, growth = 1): Marker[] {
  const [from, to] = corners(view);
  const [northWest, southEast] = [toCoordinates(from), toCoordinates(to)];
  // Extend the map's top and bottom edges to the poles, which the projection cuts off.
  const [north, south] = [from.y === 0 ? 90 : northWest.lat, to.y === 1 ? -90 : southEast.lat];
  const level = Math.max(0, Math.floor(view.zoom));
  const markers = index(level, [northWest.lon, south, southEast.lon, north]).map((cluster): Marker => {
    const { entries, lastDay, busiest, west, south, east, north } = cluster;
    const { lat, lon } = busiest;
    return {
      key: `${lat} ${lon}`,
      lat,
      lon,
      entries,
      lastDay,
      middle: { lat: (south + north) / 2, lon: (west + east) / 2 },
      isScattered: Math.hypot(north - south, east - west) > TOWN.degrees,
      ...toScreen(view, toWorld(busiest)),
      radius: radiusFor(entries, growth),
      expansionZoom: expansionZoomOf(cluster, level),
    };
  });
  return withoutOverlaps(markers.sort(byEntries), view.zoom, growth);
}

/** Every place, told apart at least as finely as towns are, however far out the map is. The busiest comes first. */
export function placesIn(index: SpotIndex, { zoom }: Viewport): Spot[] {
  return index(Math.max(TOWN.zoom, Math.floor(zoom)), [-180, -90, 180, 90])
    .map(({ entries, lastDay, busiest: { lat, lon } }) => ({ entries, lastDay, lat, lon }))
    .sort(byEntries);
}

const TAP_REACH = 26;

export function markerAt(markers: readonly Marker[], tap: Point): Marker | undefined {
  return markers
    .filter((marker) => distance(marker, tap) <= Math.max(TAP_REACH, marker.radius))
    .sort((a, b) => distance(a, tap) - distance(b, tap))[0];
}
