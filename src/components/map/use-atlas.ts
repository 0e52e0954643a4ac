import { useEffect } from 'react';
import { create } from 'zustand';

import { asProblem } from '@/context/notices';
import { useHoldPicture } from '@/context/pictures';
import type { Live } from '@/hooks/use-live';
import type { Atlas } from '@/lib/map/atlas';
import { readCities, type City } from '@/lib/map/cities';
import { indexSpots, type Spot, type SpotIndex } from '@/lib/map/markers';
import type { Problem } from '@/lib/problem';

export interface OpenAtlas {
  tiles: Atlas['tiles'];
  cities: City[];
  index(spots: readonly Spot[]): SpotIndex;
}

const useLoading = create<{ data?: OpenAtlas; error?: Problem; started: boolean }>(() => ({ started: false }));

function load(): void {
  if (useLoading.getState().started) return;
  useLoading.setState({ started: true, error: undefined });
  import('@/lib/map/heavy-parts').then(
    ({ atlas, Supercluster }) => {
      const index: OpenAtlas['index'] = (spots) => indexSpots(Supercluster, spots);
      useLoading.setState({ data: { tiles: atlas.tiles, cities: readCities(atlas.cities), index } });
    },
    (error: unknown) => useLoading.setState({ started: false, error: asProblem(error) }),
  );
}

/** The bundled tiles and cities, loaded the first time that they are wanted. */
export function useAtlas(wanted: boolean): Pick<Live<OpenAtlas>, 'data' | 'error' | 'retry'> {
  const { data, error } = useLoading();
  useHoldPicture(wanted && !data && !error);
  useEffect(() => {
    if (wanted) load();
  }, [wanted]);
  return { data, error, retry: load };
}
