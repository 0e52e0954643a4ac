import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { localeFor } from '@/lib/text/locale';

import { translatorFor } from '../../../test/support/translator';
import { distance, fitted, fromScreen, MOST_ZOOM, panned, toCoordinates, toScreen, toWorld, zoomed } from './camera';
import { cityLabels, cityNear, readCities } from './cities';
import { atlas, Supercluster } from './heavy-parts';
import { indexSpots, markerAt, markersInView, placesIn } from './markers';
import { scaleAt } from './scale';
import { spanishNames } from './spanish-names';
import { tilesInView } from './tiles';
import { countEntries, describeCoordinates, describeMap, nameOfPlace } from './words';

const SIZE = { width: 640, height: 400 };
const MADRID = { lat: 40.4165, lon: -3.7026 };
const SEVILLE = { lat: 37.3828, lon: -5.9732 };
const PACIFIC = { lat: -40, lon: -130 };
const cities = readCities(atlas.cities);

const viewOf = (place, zoom) => ({ ...SIZE, ...toWorld(place), zoom });
const spot = (place, entries = 1, lastDay = 0) => ({ ...place, entries, lastDay });
const wordsFor = (tag) => ({ locale: localeFor(tag), t: translatorFor(localeFor(tag)) });

describe('the camera', () => {
  test('zooming keeps what is under the pointer there', () => {
    const pointer = { x: 100, y: 320 };
    const before = viewOf(MADRID, 8);
    const after = toScreen(zoomed(before, 1.7, pointer), fromScreen(before, pointer));
    expect(after).toEqual({ x: expect.closeTo(100), y: expect.closeTo(320) });
  });

  test('it stops at the edges of the world and at the closest zoom', () => {
    const corner = fromScreen(panned(viewOf(MADRID, 4), { x: 1e6, y: 1e6 }), { x: 0, y: 0 });
    expect(toCoordinates(corner)).toEqual({ lon: expect.closeTo(-180), lat: expect.closeTo(85.05) });
    expect(zoomed(viewOf(MADRID, 4), 99).zoom).toBe(MOST_ZOOM);
  });

  test('a lone place is shown with the land around it', () => {
    expect(fitted([MADRID], SIZE)).toEqual(viewOf(MADRID, 9.5));
  });
});

describe('markers', () => {
  test('the fitted view counts every entry once, wherever on Earth they are', () => {
    const degrees = (most) => fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((value) => value / 1e4);
    const anySpot = fc.record({
      lat: degrees(90),
      lon: degrees(180),
      entries: fc.integer({ min: 1, max: 500 }),
      lastDay: fc.nat(30_000),
    });
    fc.assert(
      fc.property(fc.array(anySpot, { minLength: 1, maxLength: 40 }), (spots) => {
        const markers = markersInView(indexSpots(Supercluster, spots), fitted(spots, SIZE));
        expect(countEntries(markers)).toBe(countEntries(spots));
      }),
      { seed: 7 },
    );
  });

  test('a cluster has its latest day, and comes apart where it says', () => {
    const index = indexSpots(Supercluster, [spot(MADRID, 3, 10), spot(SEVILLE, 2, 20)]);
    const [cluster] = markersInView(index, viewOf(MADRID, 2));
    expect(cluster).toMatchObject({ entries: 5, lastDay: 20 });
    const apart = markersInView(index, viewOf(MADRID, cluster.expansionZoom));
    expect(apart).toMatchObject([
      { entries: 3, expansionZoom: null },
      { entries: 2, expansionZoom: null },
    ]);
    expect(markerAt(apart, { x: 330, y: 195 })).toBe(apart[0]);
    expect(markerAt(apart, { x: 20, y: 20 })).toBeUndefined();
  });

  test('spots a few steps apart never come apart, so a tap tells of them', () => {
    const index = indexSpots(Supercluster, [spot(MADRID), spot({ ...MADRID, lat: MADRID.lat + 0.0001 })]);
    expect(markersInView(index, viewOf(MADRID, 12))).toMatchObject([{ entries: 2, expansionZoom: null }]);
  });
});

describe('the atlas', () => {
  test.each([1, 4, 9])('at zoom %i there is land under Madrid', (zoom) => {
    expect(tilesInView(atlas.tiles, viewOf(MADRID, zoom)).some(({ paths }) => paths.land)).toBe(true);
  });

  test('the open sea has no tile and no city', () => {
    expect(tilesInView(atlas.tiles, viewOf(PACIFIC, 9))).toEqual([]);
    expect(cityNear(cities, PACIFIC)).toBeUndefined();
  });

  test.each([1, 2])('a city’s name steps out from under a marker, at %i times the text size', (growth) => {
    const [disc] = markersInView(indexSpots(Supercluster, [spot(MADRID, 12)]), viewOf(MADRID, 7), growth);
    expect(disc.radius).toBe(15 * growth);
    const madrid = cityLabels(cities, viewOf(MADRID, 7), [disc], growth).find(({ name }) => name === 'Madrid');
    expect(Math.abs(madrid.y - disc.y)).toBeGreaterThan(disc.radius + 8 * growth);
  });
});

test.each([
  ['ES', 0, 10, { value: 10, unitId: 'km', length: expect.closeTo(65.4, 1) }],
  ['ES', 60, 10, { value: 5, unitId: 'km', length: expect.closeTo(65.4, 1) }],
  ['ES', 0, 16, { value: 200, unitId: 'm', length: expect.closeTo(83.7, 1) }],
  ['US', 0, 10, { value: 10, unitId: 'mi', length: expect.closeTo(105.3, 1) }],
  ['US', 0, 16, { value: 500, unitId: 'ft', length: expect.closeTo(63.8, 1) }],
])('the scale bar in %s at latitude %i and zoom %i', (region, lat, zoom, expected) => {
  expect(scaleAt(viewOf({ lat, lon: 0 }, zoom), region)).toEqual(expected);
});

test('the spoken summary names the busiest areas', () => {
  expect(describeMap(wordsFor('en-US'), cities, 'Running, 2026', [spot(MADRID, 1200), spot(PACIFIC)])).toBe(
    'Map of Running, 2026: 1,201 entries in 2 areas. 1,200 entries near Madrid. 1 entry near 40.000° S, 130.000° W.',
  );
  expect(describeCoordinates(wordsFor('es-ES'), MADRID)).toBe('40,417° N, 3,703° O');
});

describe('places keep their true names', () => {
  const [LONDON, PARIS, LISBON] = [
    { lat: 51.509, lon: -0.126 },
    { lat: 48.853, lon: 2.349 },
    { lat: 38.717, lon: -9.133 },
  ];
  const [WASHINGTON, SYDNEY] = [
    { lat: 38.895, lon: -77.036 },
    { lat: -33.868, lon: 151.207 },
  ];
  const manhattan = Array.from({ length: 8 }, (_, step) => spot({ lat: 40.783 + step / 2000, lon: -73.966 }));
  const spots = [spot(WASHINGTON), ...manhattan, spot(PARIS, 2), spot(LONDON, 3), spot(LISBON), spot(SYDNEY)];
  const index = indexSpots(Supercluster, spots);
  const world = fitted(spots, SIZE);

  test('a cluster lies on its busiest spot, and is named after it', () => {
    expect(describeMap(wordsFor('en-US'), cities, 'Walks', markersInView(index, world))).toBe(
      'Map of Walks: 16 entries in 3 areas. 9 entries in several places, most often near Manhattan. ' +
        '6 entries in several places, most often near London. 1 entry near Sydney.',
    );
  });

  test('the table reaches each town, by its Spanish name in Spanish', () => {
    const rows = placesIn(index, world).map(
      (place) => `${nameOfPlace(wordsFor('es-ES'), cities, place)} ${place.entries}`,
    );
    expect(rows.slice(0, 3)).toEqual(['Manhattan 8', 'Londres 3', 'París 2']);
    expect(rows.slice(3).sort()).toEqual(['Lisboa 1', 'Sídney 1', 'Washington, D.C. 1']);
    expect(nameOfPlace(wordsFor('es-ES'), cities, { lat: 42.983, lon: -81.233 })).toBe('London');
    expect(cities.filter(({ names }) => names)).toHaveLength(spanishNames().size);
  });

  test.each([280, 324, 480, 900])('the name nearest a lone dot in Sydney is Sydney, on a map %i wide', (width) => {
    const view = fitted(spots, { width, height: 250 });
    const markers = markersInView(index, view);
    const dot = markers.find(({ lat }) => lat === SYDNEY.lat);
    const labels = cityLabels(cities, view, markers).sort((a, b) => distance(a, dot) - distance(b, dot));
    expect(labels[0].name).toBe('Sydney');
  });
});
