import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { Picker, type PickerChoice } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { useFormatContext } from '@/hooks';
import { useUnlock } from '@/hooks/use-unlock';
import { kindOf, takesAmounts } from '@/lib/kinds';
import { KINDS } from '@/lib/records/trackers';
import type { Message } from '@/lib/text/problem';
import { typeOfMetric, type Metric } from '@/lib/topics/metrics';
import type { MetricType } from '@/lib/topics/types';
import { METRIC_TYPES, metricOfDraft, metricsOfType } from '@/lib/trackers/form/metric-types';
import { mayBecome } from '@/lib/trackers/kind-change';

import { KindChangePreview } from './kind-change-preview';
import { ReadingList } from './reading-list';
import type { TrackerForm } from './use-tracker-form';

interface TrackAsFieldProps {
  form: TrackerForm;
  hasEntries: boolean;
  error: Message | undefined;
}

const TYPES = Object.keys(METRIC_TYPES) as MetricType[];
/** What answers and stars can be read as once they are numbers. */
const PLAIN_TYPES: MetricType[] = ['count', 'scale'];

/** The readings of the name, and a way to any other kind that the tracker can have. */
export function TrackAsField({ form, hasEntries, error }: TrackAsFieldProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const whenUnlocked = useUnlock();
  const [picking, setPicking] = useState(false);
  const { saved, checked, line } = form;
  const history = hasEntries ? saved : undefined;
  const isFixed =
    history !== undefined &&
    !KINDS.some((kind) => kind !== history.kind && mayBecome(history, kind, catalog)) &&
    !takesAmounts(history);

  const suits = (type: MetricType, { kind }: Metric): boolean =>
    !history ||
    (mayBecome(history, kind, catalog) &&
      (takesAmounts(history) || kind === history.kind || PLAIN_TYPES.includes(type)));
  const choices = (): PickerChoice<MetricType>[] =>
    TYPES.filter((type) => metricsOfType(type, line.guess, format).some((metric) => suits(type, metric))).map(
      (type) => ({
        value: type,
        icon: METRIC_TYPES[type].icon,
        label: t(`editor.readings.types.${type}`),
        detail: t(`editor.readings.hints.${type}`),
      }),
    );
  const pick = (type: MetricType): void => {
    const [metric] = metricsOfType(type, line.guess, format);
    const { feature } = kindOf(metric);
    if (feature && metric.kind !== saved?.kind) whenUnlocked(feature, () => form.trackAs(metric));
    else form.trackAs(metric);
  };

  return (
    <Section title={t('editor.readings.label')} note={isFixed ? t('editor.kindFixed') : undefined}>
      <ReadingList {...form.offered} />
      <FieldError error={error} />
      {history && history.kind !== checked.draft.kind && !error && (
        <KindChangePreview tracker={history} checked={checked} />
      )}
      {!isFixed && (
        <Button
          kind="plain"
          size="small"
          icon="apps-outline"
          label={t('editor.readings.other')}
          aria-haspopup="dialog"
          onPress={() => setPicking(true)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {picking && (
        <Picker
          title={t('editor.readings.label')}
          choices={choices()}
          value={typeOfMetric(metricOfDraft(checked.draft), catalog)}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
