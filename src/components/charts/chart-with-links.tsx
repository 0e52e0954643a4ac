import type { ReactNode } from 'react';

import { chartOrLinkModel, type ChartOrLinkData } from '@/lib/charts/with-links';
import { chartOrLinkQuery } from '@/queries/links';

import { Chart, type ChartProps, type ChartSource } from './chart';

const WITH_LINKS: ChartSource<ChartOrLinkData> = { query: chartOrLinkQuery, model: chartOrLinkModel };

/** A `Chart` whose comparisons can also show a link. It is apart so that a start doesn't load those statistics. */
export function ChartWithLinks(props: ChartProps): ReactNode {
  return <Chart {...props} source={WITH_LINKS} />;
}
