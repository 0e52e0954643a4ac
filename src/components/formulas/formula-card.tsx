import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { runCommand } from '@/commands/run';
import { Banner, Card, Column, Divider, Figure, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useFormatContext, useOverview } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { aggregateParts } from '@/lib/entries/describe';
import { resultNumber } from '@/lib/formulas/calculation';
import { isFault } from '@/lib/formulas/describe';
import { inputsOf } from '@/lib/formulas/references';
import { describeFormula } from '@/lib/formulas/text';
import type { Message } from '@/lib/text/problem';
import { openTracker } from '@/operations/open-tracker';
import { perform } from '@/operations/perform';
import { restoreTrackerOperation } from '@/operations/trackers';

import { InputRow } from './input-row';

const LEAST_HALF_WIDTH = 270;

function Reason({ tracker, reason }: { tracker: Tracker; reason: Message }): ReactNode {
  const app = useApp();
  const { t, catalog } = useFormatContext();
  const text = t(reason.key, reason.params);
  if (!isFault(reason) || reason.key === 'formulas.problem.elsewhere') return <Banner text={text} />;
  const deleted = inputsOf(catalog, tracker.formula).find(({ deletedAt }) => deletedAt !== null);
  const action = deleted
    ? {
        label: t('formulas.restore', { name: deleted.name }),
        onPress: () => void perform(app, restoreTrackerOperation(deleted)),
      }
    : { label: t('formulas.edit'), onPress: () => runCommand('tracker.edit', { trackerId: tracker.id }) };
  return <Banner tone="warning" text={text} action={action} />;
}

/** The result from each input's latest value, beside those values and their dates. */
export function FormulaCard({ tracker }: { tracker: Tracker }): ReactNode {
  const format = useFormatContext();
  const { wide, textScale } = useLayout();
  const headline = useOverview(tracker)?.headline;
  if (!headline) return null;
  const { t } = format;
  const { result, inputs } = headline;
  const half = wide && { minWidth: LEAST_HALF_WIDTH * textScale };
  const Halves = wide ? Row : Column;
  return (
    <Card>
      <Halves gap={wide ? undefined : 'md'} style={wide && styles.halves}>
        <Column gap="xs" fill={wide} style={half}>
          <Column role="group" aria-label={t('formulas.latestResult')}>
            <Text variant="fine">{t('formulas.latestResult')}</Text>
            <Figure parts={aggregateParts(format, tracker, resultNumber(result))} variant="figure" numberOfLines={2} />
          </Column>
          <Text variant="small" tone="supporting" selectable>
            {describeFormula(format, tracker.formula)}
          </Text>
        </Column>
        {!wide && <Divider />}
        <Column role="group" aria-label={t('formulas.inputs')} fill={wide} style={[styles.inputs, half]}>
          {inputs.map((input, index) => (
            <InputRow key={index} input={input} onOpen={openTracker} style={styles.input} />
          ))}
        </Column>
      </Halves>
      {typeof result !== 'number' && <Reason tracker={tracker} reason={result} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  halves: { alignItems: 'flex-start', flexWrap: 'wrap', columnGap: SPACE.xxl, rowGap: SPACE.md },
  inputs: { marginVertical: -6 },
  input: { paddingVertical: 6 },
});
