import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Figure } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { valueWith, type Answer } from '@/lib/checkins/answers';
import { NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { calculationOf } from '@/lib/formulas/calculation';
import { describeFormula } from '@/lib/formulas/text';
import { formBackgroundQuery } from '@/queries/formulas';

interface CalculatedItemProps {
  tracker: Tracker;
  answers: readonly Answer[];
  /** Now, unless given. */
  at: number | undefined;
}

/** A formula's result from what is on the form, as it is typed. */
export function CalculatedItem({ tracker, answers, at }: CalculatedItemProps): ReactNode {
  const format = useFormatContext();
  const { narrow } = useLayout();
  const { operands, fault, run } = calculationOf(format.catalog, tracker);
  const own = answers.flatMap(({ entry }) => entry ?? []);
  const background = useLiveQuery(formBackgroundQuery(operands, at, own)).last?.data;
  const result = background && run((operand) => valueWith(answers, background, operand));
  // Don't explain a missing result when one of its inputs is still blank on the form.
  const waits = answers.some(
    (answer) => !answer.value && operands.some((operand) => operand.tracker.id === answer.tracker.id),
  );
  const reason = fault ?? (waits || typeof result === 'number' ? undefined : result);
  const parts = typeof result === 'number' ? numberParts(format, tracker, result) : NO_NUMBER;
  return (
    <Column role="group" aria-label={tracker.name}>
      <ListRow
        icon={tracker.icon}
        color={tracker.color}
        title={tracker.name}
        detail={reason ? format.t(reason.key, reason.params) : describeFormula(format, tracker.formula)}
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

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET, paddingVertical: 0 }, figure: { maxWidth: '50%' } });
