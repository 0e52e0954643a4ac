import type { ReactNode } from 'react';

import { ListCard, PAST_ICON } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { displayedUse } from '@/lib/formulas/calculation';
import type { InputReading } from '@/lib/formulas/headline';
import { hasFormula, measureOf } from '@/lib/kinds';
import type { DayRange } from '@/lib/time/days';
import { openTracker } from '@/operations/open-tracker';
import { periodInputsQuery } from '@/queries/formulas';

import { InputRow } from './input-row';

interface PeriodInputsProps {
  tracker: Tracker;
  range: DayRange;
  /** The days that a press on the chart narrowed the period to. */
  days: DayRange | undefined;
  /** Of the period, or of those days. */
  name: string;
}

/** Replaces the entry list for a calculated tracker, with a link to each input's entries. */
export function PeriodInputs({ tracker, range, days, name }: PeriodInputsProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const inputs = useLiveQuery(periodInputsQuery(tracker, days ?? range)).last?.data ?? [];
  if (inputs.length === 0) return null;
  const takenAs = ({ reference, use }: InputReading): string => {
    const input = catalog.trackerById.get(reference.trackerId);
    const worded = input ? displayedUse({ tracker: input, use }) : use;
    if (worded !== 'value') return t(`formulas.takenAs.${worded}`);
    return t(!input || hasFormula(input) ? 'formulas.result' : `formulas.takenAs.${measureOf(input)}`);
  };
  const added = inputs.filter(({ use }) => use === 'value');
  const hasMeter = added.some(({ reference }) => catalog.trackerById.get(reference.trackerId)?.meter);
  const note = added.length > 0 ? t(hasMeter ? 'formulas.meterNote' : 'formulas.periodNote') : undefined;
  return (
    <Section title={`${t('formulas.inputs')} · ${name}`} note={note}>
      <ListCard inset={PAST_ICON}>
        {inputs.map((input, index) => (
          <InputRow key={index} input={input} detail={takenAs(input)} onOpen={(id) => openTracker(id, days)} />
        ))}
      </ListCard>
    </Section>
  );
}
