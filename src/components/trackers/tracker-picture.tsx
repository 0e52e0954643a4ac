import { useEffect, type ReactNode } from 'react';

import { trackerPictureOrders } from '@/commands/image-commands';
import { Chart } from '@/components/charts/chart';
import { viewOf } from '@/components/kinds';
import { useApp } from '@/context/app';
import { orderPicture } from '@/context/pictures';
import { PERIOD, readPreference } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import { describePeriod } from '@/lib/charts/period-words';
import { chartTypesFor } from '@/lib/charts/types';
import { rangeOf } from '@/lib/time/periods';

import { PeriodFigures } from './period-figures';

/** Makes the image of a tracker whose page isn't open, for the period that its page would open on. */
export function TrackerPictures(): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const calendar = useCalendar();
  useEffect(
    () =>
      trackerPictureOrders(app).subscribe(({ tracker, use }) => {
        const period = readPreference(PERIOD);
        const range = rangeOf(period, calendar.today, calendar.weekStart);
        const { Breakdown } = viewOf(tracker);
        const content = (
          <PeriodFigures tracker={tracker} range={range}>
            {Breakdown && <Breakdown tracker={tracker} range={range} />}
            <Chart type={chartTypesFor(tracker)[0]} trackers={[tracker]} period={period} />
          </PeriodFigures>
        );
        orderPicture({ title: tracker.name, subtitle: describePeriod(format, calendar, period), content }, use);
      }),
    [app, format, calendar],
  );
  return null;
}
