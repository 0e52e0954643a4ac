import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/switch';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { isOvernight } from '@/lib/trackers/overnight';

interface OvernightFieldProps {
  /** What it is a setting of, which decides its words. */
  of: 'clock' | 'timers';
  values: Pick<Tracker, 'name' | 'overnight'>;
  set(values: Pick<Tracker, 'overnight'>): void;
}

export function OvernightField({ of, values, set }: OvernightFieldProps): ReactNode {
  const t = useT();
  return (
    <SwitchRow
      label={t(`${of}.overnight`)}
      detail={t(`${of}.overnightHint`)}
      value={isOvernight(values)}
      onChange={(overnight) => set({ overnight })}
    />
  );
}
