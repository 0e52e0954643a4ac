import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useT } from '@/hooks/use-t';
import type { Plan } from '@/transfer/import/plan';
import { describeBadRow } from '@/transfer/import/words';

const SHOWN_AT_FIRST = 5;
const SHOWN_A_PRESS = 50;

export function SkippedRows({ count, listed }: Plan['badRows']): ReactNode {
  const t = useT();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  if (count === 0) return null;
  const shown = listed.slice(0, most);
  return (
    <Section title={t('importing.skipped.title')} note={t('importing.skipped.hint')}>
      <ListCard>
        {shown.map((row, place) => (
          <Row key={place} gap="md" top style={styles.row}>
            <Text variant="label" tone="warning" tabular style={styles.line}>
              {t('importing.skipped.line', { line: row.line })}
            </Text>
            <Text variant="small" fill selectable>
              {describeBadRow(row, t)}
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

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm }, line: { minWidth: 56 } });
