import type { Reader } from '@/db/reader';
import type { ChartRequest } from '@/lib/charts/model';
import { showsLink } from '@/lib/charts/types';
import type { ChartOrLinkData } from '@/lib/charts/with-links';

import { loadChart, loadChartRange } from './charts';
import { loadLinksBetween } from './links';

export async function loadChartOrLink(reader: Reader, request: ChartRequest): Promise<ChartOrLinkData> {
  const { type, trackers, view, calendar } = request;
  if (type !== 'comparison' || !showsLink(view)) return loadChart(reader, request);
  const range = await loadChartRange(reader, request);
  const links = await loadLinksBetween(reader, trackers[0], trackers[1], range, calendar);
  return { form: 'link', links: links.filter(({ lag }) => lag === Number(view === 'nextDay')) };
}
