import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { THUMB } from '@/constants/tokens';
import { loadBackground } from '@/db/repos/form-background';
import { useLayout } from '@/hooks/use-layout';
import { useLive } from '@/hooks/use-live';
import { useWording } from '@/hooks/use-wording';
import type { Tracker } from '@/lib/catalog';
import { valueWith, type Answer } from '@/lib/checkins/answers';
import { NO_NUMBER, numberParts } from '@/lib/describe';
import { calculationOf } from '@/lib/formulas/calculation';
import { describeFormula } from '@/lib/formulas/text';

interface CalculatedStepProps {
  tracker: Tracker;
  answers: readonly Answer[];
  /** Now, unless given. */
  at: number | undefined;
}

/** A formula's result from what is on the form, as it is typed. */
export function CalculatedStep({ tracker, answers, at }: CalculatedStepProps): ReactNode {
  const wording = useWording();
  const { narrow } = useLayout();
  const { sources, fault, run } = calculationOf(wording.catalog, tracker);
  const own = answers.flatMap(({ entry }) => entry ?? []);
  const background = useLive(loadBackground, [sources, at, own], { trackers: [tracker] }).last?.data;
  const result = background && run((source) => valueWith(answers, background, source));
  // A blank on the form needs no explaining.
  const waits = answers.some(
    (answer) => !answer.value && sources.some((source) => source.tracker.id === answer.tracker.id),
  );
  const reason = fault ?? (waits || typeof result === 'number' ? undefined : result);
  const parts = typeof result === 'number' ? numberParts(wording, tracker, result) : NO_NUMBER;
  return (
    <Column role="group" aria-label={tracker.name}>
      <ListRow
        icon={tracker.icon}
        color={tracker.color}
        title={tracker.name}
        detail={reason ? wording.t(reason.key, reason.params) : describeFormula(wording, tracker.formula)}
        stacks
        trailing={
          <Figure
            parts={parts}
            variant="title"
            tone={parts === NO_NUMBER ? 'faint' : 'text'}
            aria-live="polite"
            style={!narrow && styles.figure}
          />
        }
        style={styles.row}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { minHeight: THUMB, paddingVertical: 0 }, figure: { maxWidth: '50%' } });
