import { clamp } from '@/lib/numbers/clamp';
import type { Language } from '@/lib/text/locale';

import type { Atlas } from './atlas';
import {
  corners,
  distance,
  fromScreen,
  metersAcrossWorld,
  toScreen,
  toWorld,
  worldSize,
  type Coordinates,
  type Point,
  type Viewport,
} from './camera';
import { spanishNames } from './spanish-names';

/** A name at a point of the world or, once it is a label, of the screen. */
export interface City extends Point {
  name: string;
  /** Where a language has its own. */
  names?: Partial<Record<Language, string>>;
}

export const cityName = ({ name, names }: City, language: Language): string => names?.[language] ?? name;

export function readCities(lines: Atlas['cities']): City[] {
  const spanish = spanishNames();
  return lines.split('\n').map((line) => {
    const [name, lon, lat] = line.split('\t');
    const es = spanish.get(name);
    // The most populous city of a name comes first. London in Ontario stays London.
    spanish.delete(name);
    return { name, names: es ? { es } : undefined, ...toWorld({ lon: Number(lon), lat: Number(lat) }) };
  });
}

export interface Disc extends Point {
  radius: number;
}

const LETTER_WIDTH = 6.6;
const LINE_HEIGHT = 16;
const LABEL_GAP = { x: 44, y: 52 };
// Limits labels to major cities when zoomed out. Otherwise every remote island town would get one.
const MOST_CONSIDERED = 300;
const NEAR_METERS = 40_000;

/** The largest cities in view whose names, centred on them and magnified by `growth`, clear each other and the discs. */
export function cityLabels(
  cities: readonly City[],
  view: Viewport,
  discs: readonly Disc[],
  growth = 1,
  language: Language = 'en',
): City[] {
  const lineHeight = LINE_HEIGHT * growth;
  const halfWidth = ({ name }: City): number => (name.length * LETTER_WIDTH * growth) / 2;
  const isWithin = (label: City, other: Point, x: number, y: number): boolean =>
    Math.abs(other.x - label.x) < halfWidth(label) + x && Math.abs(other.y - label.y) < y;
  const covers = (disc: Disc, label: City): boolean => isWithin(label, disc, disc.radius, disc.radius + lineHeight / 2);

  const [from, to] = corners(view);
  const labels: City[] = [];
  const hasRoom = (label: City): boolean =>
    Math.min(label.x, view.width - label.x) > halfWidth(label) &&
    Math.min(label.y, view.height - label.y) > lineHeight / 2 &&
    !discs.some((disc) => covers(disc, label)) &&
    !labels.some((other) => isWithin(label, other, halfWidth(other) + LABEL_GAP.x, LABEL_GAP.y));

  const inView: City[] = [];
  for (const city of cities) {
    if (city.x < from.x || city.x > to.x || city.y < from.y || city.y > to.y) continue;
    if (inView.push({ name: cityName(city, language), ...toScreen(view, city) }) === MOST_CONSIDERED) break;
  }

  // A name beside a marker reads as that marker's, so only a city that the marker is really in gets that place.
  const named = new Set<City>();
  for (const disc of discs) {
    const reach = (NEAR_METERS / metersAcrossWorld(fromScreen(view, disc))) * worldSize(view.zoom);
    const city = inView.find((label) => covers(disc, label) && distance(label, disc) < reach);
    if (!city || named.has(city)) continue;
    named.add(city);
    const x = clamp(city.x, halfWidth(city) + 1, view.width - halfWidth(city) - 1);
    const sides = city.y < disc.y ? [-1, 1] : [1, -1];
    const label = sides
      .map((side) => ({ ...city, x, y: disc.y + side * (disc.radius + lineHeight - 2) }))
      .find(hasRoom);
    if (label) labels.push(label);
  }
  for (const label of inView) if (hasRoom(label)) labels.push(label);
  return labels;
}

export function cityNear(cities: readonly City[], place: Coordinates): City | undefined {
  const point = toWorld(place);
  let least = (NEAR_METERS / metersAcrossWorld(point)) ** 2;
  let nearest: City | undefined;
  for (const city of cities) {
    const squared = (city.x - point.x) ** 2 + (city.y - point.y) ** 2;
    if (squared < least) [least, nearest] = [squared, city];
  }
  return nearest;
}
