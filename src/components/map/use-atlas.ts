import { useEffect } from 'react';
import { create } from 'zustand';

import { asProblem } from '@/context/notices';
import { useHoldPicture } from '@/context/pictures';
import type { Live } from '@/hooks';
import { openAtlas, type OpenAtlas } from '@/lib/map/open-atlas';
import type { Problem } from '@/lib/text/problem';

export type { OpenAtlas };

const useLoading = create<{ data?: OpenAtlas; error?: Problem; started: boolean }>(() => ({ started: false }));

function load(): void {
  if (useLoading.getState().started) return;
  useLoading.setState({ started: true, error: undefined });
  openAtlas().then(
    (data) => useLoading.setState({ data }),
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
