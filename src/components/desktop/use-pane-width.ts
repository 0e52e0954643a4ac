import { useState } from 'react';

import { useLayout } from '@/context/layout';
import { setPreference, usePreference, type Preference } from '@/context/preferences';
import { clamp } from '@/lib/numbers/clamp';

export interface PaneWidth {
  width: number;
  min: number;
  max: number;
  usual: number;
  dragging: boolean;
  drag(width: number): void;
  keep(width: number): void;
}

/** A pane's width, kept across restarts. A window too narrow for it squeezes the pane without forgetting the width. */
export function usePaneWidth(preference: Preference<number>, least: number, most: number): PaneWidth {
  const { textScale } = useLayout();
  const min = Math.round(least * textScale);
  const max = Math.max(min, most);
  const usual = Math.round(preference.initial * textScale);
  const kept = usePreference(preference);
  const [dragged, setDragged] = useState<number>();
  const fit = (width: number): number => Math.round(clamp(width, min, max));
  return {
    width: fit(dragged ?? (kept === preference.initial ? usual : kept)),
    min,
    max,
    usual,
    dragging: dragged !== undefined,
    drag: setDragged,
    keep(width) {
      setPreference(preference, fit(width));
      setDragged(undefined);
    },
  };
}
