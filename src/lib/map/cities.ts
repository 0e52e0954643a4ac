import type { Atlas } from './atlas';
import { corners, metersAcrossWorld, toScreen, toWorld, type Coordinates, type Point, type Viewport } from './camera';

/** A name at a point of the world or, once it is a label, of the screen. */
export interface City extends Point {
  name: string;
}

export function readCities(lines: Atlas['cities']): City[] {
  return lines.split('\n').map((line) => {
    const [name, lon, lat] = line.split('\t');
    return { name, ...toWorld({ lon: Number(lon), lat: Number(lat) }) };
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

/** The largest cities in view whose names, centred on them and magnified by `growth`, clear each other and the discs. */
export function cityLabels(cities: readonly City[], view: Viewport, discs: readonly Disc[], growth = 1): City[] {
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

  let considered = 0;
  for (const city of cities) {
    if (city.x < from.x || city.x > to.x || city.y < from.y || city.y > to.y) continue;
    if (++considered > MOST_CONSIDERED) break;
    const label = { name: city.name, ...toScreen(view, city) };
    // A city under a marker is the most useful one to label, so move its name just above or below the marker.
    const cover = discs.find((disc) => covers(disc, label));
    if (cover) label.y = cover.y + (label.y < cover.y ? -1 : 1) * (cover.radius + lineHeight - 2);
    if (hasRoom(label)) labels.push(label);
  }
  return labels;
}

const NEAR_METERS = 40_000;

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
