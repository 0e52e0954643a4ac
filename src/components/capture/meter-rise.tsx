import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { numberParts } from '@/lib/entries/describe';
import { withoutCancellation } from '@/lib/numbers/precision';
import { joinParts } from '@/lib/units/format';
import { readingBeforeQuery } from '@/queries/entries';

interface MeterRiseProps {
  tracker: Tracker;
  /** What is typed so far, in the tracker's unit. */
  reading: number | null;
  /** Now, unless given. */
  at?: number;
  entryId?: string;
}

/** What a meter reading will add to the totals. */
export function MeterRise({ tracker, reading, at, entryId }: MeterRiseProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const before = useLiveQuery(readingBeforeQuery(tracker, at, entryId)).last?.data;
  // Reserve the space while loading, or a centred dialog would shift under the pointer.
  if (before === undefined) return <Banner icon="speedometer" text="…" />;
  if (before === null) return <Banner icon="speedometer" text={t('capture.meter.baseline')} />;

  const shown = (value: number): string => joinParts(numberParts(format, tracker, value));
  const rise = withoutCancellation((reading ?? before) - before, Math.abs(before));
  const params = { before: shown(before), rise: shown(rise) };
  if (rise < 0) return <Banner tone="warning" text={t('capture.meter.lower', params)} />;
  return (
    <Banner icon="speedometer" text={t(reading === null ? 'capture.meter.before' : 'capture.meter.rise', params)} />
  );
}
