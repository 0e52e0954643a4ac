import type { IconName } from '@/constants/icons';
import type { LineContext } from '@/lib/phrases/tracker/line';
import type { Guess } from '@/lib/topics/guess';
import { metricsNamed, PLAIN_NUMBER, typeOfMetric, type Metric } from '@/lib/topics/metrics';
import type { MetricType } from '@/lib/topics/types';
import type { TrackerDraft } from '@/lib/trackers/rules';

/** Every way of tracking that the editor offers, in order, with its usual metrics as a topic would write them. */
export const METRIC_TYPES: Record<MetricType, { icon: IconName; metrics: string }> = {
  count: { icon: 'add-circle', metrics: 'times sessions items' },
  yesno: { icon: 'checkmark-circle', metrics: 'done' },
  duration: { icon: 'stopwatch', metrics: 'min h' },
  money: { icon: 'wallet', metrics: 'money' },
  distance: { icon: 'map', metrics: 'distance' },
  amount: { icon: 'beaker', metrics: 'g ml kcal' },
  level: { icon: 'pulse', metrics: 'number weight %' },
  scale: { icon: 'options', metrics: 'scale' },
  rating: { icon: 'star', metrics: 'stars' },
  time: { icon: 'time', metrics: 'clock' },
  choice: { icon: 'list', metrics: 'choice' },
  note: { icon: 'document-text', metrics: 'note' },
  color: { icon: 'color-palette', metrics: 'color' },
  meter: { icon: 'speedometer', metrics: 'number:meter distance:meter kwh:meter' },
  calculated: { icon: 'flask', metrics: 'formula' },
  connected: { icon: 'link', metrics: '' },
};

/** The metrics of one type that suit a name: its own, or else the usual ones. */
export function metricsOfType(type: MetricType, { metrics }: Guess, context: LineContext): Metric[] {
  const own = metrics.filter((metric) => typeOfMetric(metric, context.catalog) === type);
  return own.length > 0 ? own : metricsNamed(METRIC_TYPES[type].metrics, PLAIN_NUMBER.unit, context);
}

/** The way that a saved or drafted tracker is tracked. */
export function metricOfDraft(draft: Omit<TrackerDraft, 'options'>): Metric {
  const { kind, aggregation = 'sum', meter = false, unitId = null, newUnit, min, max } = draft;
  const range = min && max ? { min: min.value, max: max.value } : undefined;
  return { kind, aggregation, meter, range, unit: newUnit ? { unitId, newUnit } : { unitId } };
}
