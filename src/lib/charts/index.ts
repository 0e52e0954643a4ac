import { pairLedBy } from '@/lib/checkins/pairs';
import type { Bucket, Totals } from '@/lib/stats/totals';
import { splitRange } from '@/lib/time/periods';

import { comparisonModel, type ComparisonData } from './comparison';
import { distributionModel, type DistributionData } from './distribution';
import { heatmapModel, type HeatmapData } from './heatmap';
import { withMarkers } from './markers';
import type { ChartContext, ChartModel } from './model';
import { pairModel } from './pair';
import { hourModel, weekdayModel } from './rhythm';
import { splitModel, splitTrendModel, type SplitData } from './split';
import { streakModel, type StreakData } from './streak';
import { trendModel, type TrendData } from './trend';

export type ChartData =
  | ({ form: 'trend' } & TrendData)
  | ({ form: 'split' } & SplitData)
  | ({ form: 'streak' } & StreakData)
  | ({ form: 'comparison' } & ComparisonData)
  | ({ form: 'values' } & DistributionData)
  | { form: 'weekday'; days: Bucket[] }
  | { form: 'hour'; hours: Totals[] }
  | ({ form: 'heatmap' } & HeatmapData);

function plainModel(context: ChartContext, data: ChartData): ChartModel | null {
  switch (data.form) {
    case 'trend': {
      const pair = pairLedBy(context.catalog, context.trackers[0]);
      return pair && data.buckets[0]?.partner ? pairModel(context, pair, data) : trendModel(context, data);
    }
    case 'split':
      return (context.type === 'trend' ? splitTrendModel : splitModel)(context, data);
    case 'streak':
      return streakModel(context, data);
    case 'comparison':
      return comparisonModel(context, data);
    case 'values':
      return distributionModel(context, data);
    case 'weekday':
      return weekdayModel(context, data);
    case 'hour':
      return hourModel(context, data);
    case 'heatmap':
      return heatmapModel(context, data);
  }
}

/** Null where there is nothing to draw. */
export function chartModel(context: ChartContext, data: ChartData): ChartModel | null {
  const model = plainModel(context, data);
  if (!model || context.type === 'distribution') return model;
  if ('timeline' in data) return withMarkers(context, { ...model, slots: data.timeline.ranges }, data.timeline.ranges);
  if (data.form === 'streak')
    return withMarkers(context, { ...model, slots: splitRange(data.range, 'day', 0) }, [data.range]);
  return data.form === 'heatmap' ? withMarkers(context, model, data.days) : model;
}
