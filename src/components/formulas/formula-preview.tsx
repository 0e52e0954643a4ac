import type { ReactNode } from 'react';

import { Column, Divider, Figure, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useFormatContext, useLiveQuery } from '@/hooks';
import { aggregateParts } from '@/lib/entries/describe';
import { resultNumber, type Result } from '@/lib/formulas/calculation';
import { previewFormat } from '@/lib/trackers/form/describe';
import { previewOf, type CheckedForm } from '@/lib/trackers/form/draft';
import { headlinesQuery } from '@/queries/formulas';

import { InputRow } from './input-row';

/** What the formula being typed gives now. `compact` is one line, without the inputs. */
export function FormulaPreview({ checked, compact }: { checked: CheckedForm; compact?: boolean }): ReactNode {
  const format = useFormatContext();
  const styles = useStyles();
  const { t } = format;
  const tracker = previewOf(checked);
  const formulas = checked.problems.formula ? [] : [{ id: tracker.id, name: '', formula: tracker.formula }];
  const headline = useLiveQuery(headlinesQuery(formulas)).last?.data.at(0);
  const result: Result = headline?.result ?? { key: 'formulas.previewHint' };
  const parts = aggregateParts(previewFormat(format, checked), tracker, resultNumber(result));
  const caption = typeof result === 'number' ? t('formulas.latestResult') : t(result.key, result.params);

  if (compact) {
    return (
      <Row gap="md" role="status" aria-label={t('formulas.result')} style={styles.line}>
        <Text variant="fine" tone="supporting" fill>
          {caption}
        </Text>
        <Figure parts={parts} variant="subheading" />
      </Row>
    );
  }
  return (
    <Column>
      <Column gap="xs" role="status" aria-label={t('formulas.result')} style={styles.result}>
        <Figure parts={parts} variant="figure" numberOfLines={2} center />
        <Text variant="fine" center>
          {caption}
        </Text>
      </Column>
      {headline && <Divider />}
      {headline?.inputs.map((input, index) => (
        <InputRow key={index} input={input} style={styles.input} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  line: {
    minHeight: 48,
    padding: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: theme.inset,
  },
  result: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  input: { paddingBottom: 0 },
}));
