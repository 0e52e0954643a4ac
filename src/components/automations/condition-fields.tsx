import type { ReactNode } from 'react';

import { CaptureControl } from '@/components/capture/capture-control';
import type { Choice } from '@/components/ui';
import { SegmentedField } from '@/components/ui/segmented-field';
import { useFormatContext } from '@/hooks';
import { conditionFormOf, takesLimit, type ConditionForm } from '@/lib/automations/conditions';
import { openTrackerOf } from '@/lib/automations/rules';
import { inputFor, touchedDraft } from '@/lib/capture/draft';
import { describeEntry, unsaved } from '@/lib/entries/describe';
import { valueForKind } from '@/lib/entries/rules';
import { kindOf } from '@/lib/kinds';
import type { Message } from '@/lib/text/problem';

interface ConditionFieldsProps {
  sourceId: string | null;
  value: ConditionForm | undefined;
  error: Message | undefined;
  onChange(condition: ConditionForm): void;
}

/** Which of the source's entries set a rule off. */
export function ConditionFields({ sourceId, value, error, onChange }: ConditionFieldsProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog, locale } = format;
  const source = openTrackerOf(catalog, sourceId);
  const chosen = value ?? conditionFormOf(format, { sourceTrackerId: sourceId });
  if (!source || !chosen) return null;

  const narrower: Choice<ConditionForm>[] = takesLimit(source)
    ? (['orMore', 'orLess'] as const).map((test) => ({
        value: { ...chosen, test },
        label: t(`sets.rules.tests.${test}`),
      }))
    : (kindOf(source).choices?.(source) ?? []).map((given) => {
        const answer = valueForKind(source, given);
        const input = inputFor(source, answer, { units: catalog.units, locale });
        return { value: { test: 'is', input }, label: describeEntry(format, source, unsaved(source, answer)) };
      });
  if (narrower.length === 0) return null;
  const any: Choice<ConditionForm> = { value: { test: 'any', input: '' }, label: t('sets.rules.tests.any') };
  const current = narrower.find(({ value: { test, input } }) => test === chosen.test && input === chosen.input) ?? any;
  return (
    <>
      <SegmentedField
        label={t('sets.rules.only')}
        choices={[any, ...narrower]}
        value={current.value}
        onChange={onChange}
      />
      {takesLimit(source) && current !== any && (
        <CaptureControl
          compact
          label={t('sets.rules.limit')}
          tracker={source}
          draft={touchedDraft(chosen.input)}
          error={error}
          onChange={({ input }) => onChange({ ...chosen, input })}
        />
      )}
    </>
  );
}
