import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { runCommand } from '@/commands/run';
import { pageOf } from '@/components/kinds/pages';
import { Chip, Figure, Row } from '@/components/ui';
import { useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { entryParts } from '@/lib/entries/describe';
import { describeRepair } from '@/lib/entries/facts';
import { isCountable } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';

/** The format context is passed as a prop so that each of the many rows doesn't subscribe to it. */
export interface EntryProps {
  format: FormatContext;
  tracker: Tracker;
  entry: Entry;
}

export function EntryValue({ lines = 1, ...props }: EntryProps & { lines?: number }): ReactNode {
  const { Mark } = pageOf(props.tracker);
  const isText = props.entry.text !== null;
  return (
    <Row gap="sm" style={styles.shrinks}>
      {Mark && <Mark {...props} />}
      <Figure
        parts={entryParts(props.format, props.tracker, props.entry)}
        variant={isText ? 'body' : 'strong'}
        tabular={!isText}
        numberOfLines={isText ? lines : 1}
        style={styles.shrinks}
      />
    </Row>
  );
}

/** Offers to give an entry whose unit doesn't convert the tracker's own. */
export function RepairChip({ format, tracker, entry }: EntryProps): ReactNode {
  const theme = useTheme();
  if (!isCountable(entry.value ?? 0)) return <Chip text={format.t('common.uncountable')} accent={theme.warning} />;
  const repair = describeRepair(format, tracker);
  return (
    <Chip
      text={repair}
      label={format.t('table.repair.spoken', { repair })}
      accent={theme.warning}
      onPress={() => runCommand('entry.repair', { trackerId: tracker.id, entryIds: [entry.id] })}
    />
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
