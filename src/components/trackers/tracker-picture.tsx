import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chart } from '@/components/charts/chart';
import type { PeriodBarProps } from '@/components/charts/period-bar';
import { pageOf } from '@/components/kinds/pages';
import { MarkerSections, useMarkersIn } from '@/components/markers/marker-sections';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { orderPicture, trackerPictureOrders, useInPicture, type Picture } from '@/context/pictures';
import { PERIOD, readPreference } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { describePeriod } from '@/lib/charts/period-words';
import { chartTypesFor } from '@/lib/charts/types';
import { listedName } from '@/lib/checkins/pairs';
import { clamp } from '@/lib/numbers/clamp';
import type { FormatContext } from '@/lib/text/format-context';
import { rangeOf, type Calendar, type Period } from '@/lib/time/periods';

import { PeriodFigures } from './period-figures';

/** On a laptop the plot takes what the window has left after the rest of the page and eight rows of the table. */
const LAPTOP_PLOT = { rest: 668, breakdown: 36, marker: 30, least: 96, most: 240 };

interface SummaryProps {
  tracker: Tracker;
  period: Period;
  shift: number;
  onChange?: PeriodBarProps['onChange'];
}

/** A tracker's figures and chart for one period. */
export function TrackerSummary({ tracker, period, shift, onChange }: SummaryProps): ReactNode {
  const { today, weekStart } = useCalendar();
  const { short, textScale } = useLayout();
  const inPicture = useInPicture();
  const { Breakdown } = pageOf(tracker);
  const range = rangeOf(period, today, weekStart, shift);
  const hasMarker = useMarkersIn({ tracker, range }).length > 0;
  const taken = LAPTOP_PLOT.rest + (Breakdown ? LAPTOP_PLOT.breakdown : 0) + (hasMarker ? LAPTOP_PLOT.marker : 0);
  const room = useWindowDimensions().height / textScale - taken;
  const height = short && !inPicture ? clamp(room, LAPTOP_PLOT.least, LAPTOP_PLOT.most) : undefined;
  return (
    <PeriodFigures tracker={tracker} range={range}>
      {Breakdown && <Breakdown tracker={tracker} range={range} />}
      <Chart
        type={chartTypesFor(tracker)[0]}
        trackers={[tracker]}
        period={period}
        shift={shift}
        height={height}
        onChange={onChange}
      />
      {inPicture && <MarkerSections tracker={tracker} range={range} />}
    </PeriodFigures>
  );
}

export const trackerPicture = (format: FormatContext, calendar: Calendar, shown: SummaryProps): Picture => ({
  title: listedName(format.catalog, shown.tracker),
  subtitle: describePeriod(format, calendar, shown.period, shown.shift),
  content: <TrackerSummary {...shown} />,
});

/** Makes the image of a tracker whose page isn't open, for the period that its page would open on. */
export function TrackerPictures(): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const calendar = useCalendar();
  useEffect(
    () =>
      trackerPictureOrders(app).subscribe(({ tracker, use }) =>
        orderPicture(trackerPicture(format, calendar, { tracker, period: readPreference(PERIOD), shift: 0 }), use),
      ),
    [app, format, calendar],
  );
  return null;
}
