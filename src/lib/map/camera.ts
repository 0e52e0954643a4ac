import { clamp } from '@/lib/numbers/clamp';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The middle of the view on a Web Mercator world that runs from 0 to 1 both ways. Each zoom step doubles the scale. */
export interface Camera extends Point {
  zoom: number;
}

export type Viewport = Camera & Size;

export const MOST_ZOOM = 17;
const WORLD_AT_ZOOM_0 = 256;
const FURTHEST_LATITUDE = 85.0511;
const RADIANS = Math.PI / 180;

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The width and height of the whole world map, in points. */
export const worldSize = (zoom: number): number => WORLD_AT_ZOOM_0 * 2 ** zoom;
const zoomFor = (size: number): number => Math.log2(size / WORLD_AT_ZOOM_0);

const leastZoom = ({ width, height }: Size): number => zoomFor(Math.min(width, height));

export function toWorld({ lat, lon }: Coordinates): Point {
  const sine = Math.sin(clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE) * RADIANS);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function toCoordinates({ x, y }: Point): Coordinates {
  return { lon: (x - 0.5) * 360, lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS };
}

export function toScreen(view: Viewport, world: Point): Point {
  const size = worldSize(view.zoom);
  return { x: (world.x - view.x) * size + view.width / 2, y: (world.y - view.y) * size + view.height / 2 };
}

export function fromScreen(view: Viewport, screen: Point): Point {
  const size = worldSize(view.zoom);
  return { x: view.x + (screen.x - view.width / 2) / size, y: view.y + (screen.y - view.height / 2) / size };
}

/** The north-west and south-east corners of the part of the world that shows. */
export function corners(view: Viewport): [Point, Point] {
  const corner = (screen: Point): Point => {
    const { x, y } = fromScreen(view, screen);
    return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  };
  return [corner({ x: 0, y: 0 }), corner({ x: view.width, y: view.height })];
}

function keptOnWorld(view: Viewport): Viewport {
  const zoom = clamp(view.zoom, leastZoom(view), MOST_ZOOM);
  const kept = (middle: number, length: number): number => {
    const reach = Math.min(0.5, length / 2 / worldSize(zoom));
    return clamp(middle, reach, 1 - reach);
  };
  return { ...view, zoom, x: kept(view.x, view.width), y: kept(view.y, view.height) };
}

export function panned(view: Viewport, shift: Point): Viewport {
  const size = worldSize(view.zoom);
  return keptOnWorld({ ...view, x: view.x - shift.x / size, y: view.y - shift.y / size });
}

/** Zoomed by `steps`, with what lies under `focus` staying there. */
export function zoomed(
  view: Viewport,
  steps: number,
  focus: Point = { x: view.width / 2, y: view.height / 2 },
): Viewport {
  const closer = { ...view, zoom: clamp(view.zoom + steps, leastZoom(view), MOST_ZOOM) };
  const drifted = toScreen(closer, fromScreen(view, focus));
  return panned(closer, { x: focus.x - drifted.x, y: focus.y - drifted.y });
}

const FIT_MARGIN = 60;
// Close enough to tell a neighborhood's places apart. A lone place keeps the coast and the nearest towns in view.
const CLOSEST_FIT = 14;
const LONE_PLACE_ZOOM = 9.5;

/** The closest view that holds every place. There must be at least one. */
export function fitted(places: readonly Coordinates[], { width, height }: Size): Viewport {
  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of places) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const [from, to] = [toWorld({ lon: west, lat: north }), toWorld({ lon: east, lat: south })];
  const room = (length: number): number => Math.max(length - 2 * FIT_MARGIN, length * 0.64);
  const size = Math.min(room(width) / (to.x - from.x), room(height) / (to.y - from.y));
  const zoom = zoomFor(size) > MOST_ZOOM ? LONE_PLACE_ZOOM : Math.min(zoomFor(size), CLOSEST_FIT);
  return keptOnWorld({ width, height, zoom, x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
}

/** The same part of the world, drawn at another width. */
export function scaledToWidth(view: Viewport, width: number): Viewport {
  const scale = width / view.width;
  return { ...view, width, height: view.height * scale, zoom: view.zoom + Math.log2(scale) };
}

const EQUATOR_METERS = 40_075_017;

/** The Earth's circumference at the latitude of `point`. */
export const metersAcrossWorld = (point: Point): number =>
  EQUATOR_METERS * Math.cos(toCoordinates(point).lat * RADIANS);

/** The view in which a circle takes half of the shorter side. */
export function aroundCircle(centre: Coordinates, radiusM: number, size: Size): Viewport {
  const middle = toWorld(centre);
  const side = (Math.min(size.width, size.height) / (4 * radiusM)) * metersAcrossWorld(middle);
  return keptOnWorld({ ...size, ...middle, zoom: zoomFor(side) });
}
