import { chartModel, type ChartData } from './index';
import { linkModel, type LinkData } from './link';
import type { ChartContext, ChartModel } from './model';

export type ChartOrLinkData = ChartData | ({ form: 'link' } & LinkData);

export const chartOrLinkModel = (context: ChartContext, data: ChartOrLinkData): ChartModel | null =>
  data.form === 'link' ? linkModel(context, data) : chartModel(context, data);
