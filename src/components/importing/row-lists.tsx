import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ListCard, Row, Text } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/tokens';
import { useFormatContext, useT } from '@/hooks';
import { formatDateAndTime } from '@/lib/time/format';
import { describeBadRow, describeCorrection } from '@/transfer/import/describe';
import { MAX_LISTED_ROWS } from '@/transfer/import/limits';
import type { Plan } from '@/transfer/import/outcome';

import { useFutureRows } from './use-future-rows';

const SHOWN_AT_FIRST = 5;
const SHOWN_A_PRESS = 50;

interface RowListProps {
  kind: 'skipped' | 'future' | 'corrected';
  count: number;
  listed: { line: number; text: string }[];
}

function RowList({ kind, count, listed }: RowListProps): ReactNode {
  const t = useT();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (count === 0) return null;
  const shown = listed.slice(0, most);
  return (
    <Section title={t(`importing.${kind}.title`)} note={t(`importing.${kind}.hint`)}>
      <ListCard>
        {shown.map(({ line, text }, place) => (
          <Row key={place} gap="md" top style={styles.row}>
            <Text variant="label" tone={kind === 'corrected' ? 'tint' : 'warning'} tabular style={styles.line}>
              {t('importing.skipped.line', { line })}
            </Text>
            <Text variant="small" fill selectable>
              {text}
            </Text>
          </Row>
        ))}
        {count > shown.length && (
          <Row gap="md" style={styles.row}>
            <Text variant="small" tone="supporting" fill>
              {t('importing.skipped.unlisted', { count: count - shown.length })}
            </Text>
            {listed.length > most && (
              <Button size="small" label={t('importing.skipped.more')} onPress={() => setMost(most + SHOWN_A_PRESS)} />
            )}
          </Row>
        )}
      </ListCard>
    </Section>
  );
}

/** The rows that correct an entry, those in the future, and those that can't be imported. */
export function RowLists({ plan }: { plan: Plan }): ReactNode {
  const format = useFormatContext();
  const { corrections, badRows } = plan;
  const futureRows = useFutureRows(plan);
  const future = futureRows.slice(0, MAX_LISTED_ROWS).map((row) => ({
    line: row.line,
    text: `${row.target.tracker.name} · ${formatDateAndTime(row, format.locale)}`,
  }));
  const corrected = corrections
    .slice(0, MAX_LISTED_ROWS)
    .map((one) => ({ line: one.row.line, text: describeCorrection(one, format) }));
  const skipped = badRows.listed.map((row) => ({ line: row.line, text: describeBadRow(row, format.t) }));
  return (
    <>
      <RowList kind="corrected" count={corrections.length} listed={corrected} />
      <RowList kind="future" count={futureRows.length} listed={future} />
      <RowList kind="skipped" count={badRows.count} listed={skipped} />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm }, line: { minWidth: 56 } });
