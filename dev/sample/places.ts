import { randomLcg, randomNormal } from 'd3-random';

import type { Transaction } from '@/db/transaction';

import type { Sample } from './trackers';

type Haunt = [lat: number, lon: number];

// Around San Francisco Bay, the most visited first.
const PARKS: Haunt[] = [
  [37.7694, -122.4762],
  [37.7989, -122.4602],
  [37.7432, -122.4146],
  [37.8032, -122.2571],
  [37.8599, -122.5351],
  [37.8967, -122.2464],
  [37.7254, -122.4851],
  [37.8134, -122.1667],
];
const CAFES: Haunt[] = [
  [37.7643, -122.4219],
  [37.7868, -122.4011],
  [37.7763, -122.4233],
  [37.7987, -122.4073],
  [37.7602, -122.4953],
  [37.8366, -122.2622],
  [37.8797, -122.2691],
];

export async function addSamplePlaces(tx: Transaction, { trackers, entries }: Sample): Promise<void> {
  const random = randomLcg(0.17);
  const scatter = randomNormal.source(random)();
  // A run ends anywhere in its park, and a café is only as vague as the phone's fix.
  const habits = [
    { tracker: trackers.running, haunts: PARKS, spread: 0.002 },
    { tracker: trackers.coffee, haunts: CAFES, spread: 0.00004 },
  ];
  for (const { tracker, haunts, spread } of habits) {
    const places = entries
      .filter((entry) => entry.trackerId === tracker.id)
      .map((entry) => {
        const [lat, lon] = haunts[Math.floor(random() ** 2 * haunts.length)];
        return { ownerId: entry.id, lat: lat + scatter() * spread, lon: lon + scatter() * spread };
      });
    await tx.createMany('place', places);
  }
}
