import { loadChartOrLink } from '@/db/repos/link-charts';
import { loadLinks } from '@/db/repos/links';

import { readsOfChart } from './charts';
import { defineQuery } from './define';

export const linksQuery = defineQuery('links', loadLinks, { trackers: 'all' });

/** It shares its answers with `chartQuery`, which gives the same for every chart but a link. */
export const chartOrLinkQuery = defineQuery('chart', loadChartOrLink, readsOfChart);
