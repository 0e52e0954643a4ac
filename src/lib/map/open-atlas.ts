import type { Atlas } from './atlas';
import { readCities, type City } from './cities';
import { indexSpots, type Spot, type SpotIndex } from './markers';

export interface OpenAtlas {
  tiles: Atlas['tiles'];
  cities: City[];
  index(spots: readonly Spot[]): SpotIndex;
}

let opened: OpenAtlas | undefined;

/** The bundled tiles and cities, loaded the first time that they are wanted. */
export async function openAtlas(): Promise<OpenAtlas> {
  const { atlas, Supercluster } = await import('./heavy-parts');
  opened ??= {
    tiles: atlas.tiles,
    cities: readCities(atlas.cities),
    index: (spots) => indexSpots(Supercluster, spots),
  };
  return opened;
}
