import type { ReactNode } from 'react';

import { runCommand } from '@/commands/run';
import { Chip } from '@/components/ui/chip';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Box } from '@/components/ui/primitives';
import { Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { Tracker } from '@/lib/catalog';
import { entryParts } from '@/lib/entries/describe';
import { describeRepair, isUnconverted } from '@/lib/entries/facts';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';

/** Rows are many, so they are handed their wording and don't each subscribe to it. */
export interface EntryProps {
  format: FormatContext;
  tracker: Tracker;
  entry: Entry;
}

function Mark({ format, tracker, entry }: EntryProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { graphic } = theme.accent(tracker.color);
  if (entry.color !== null) return <Box style={[styles.swatch, { backgroundColor: entry.color }]} />;
  if (tracker.kind === 'rating') return <Icon name="star" size={15} color={graphic} />;
  if (tracker.kind === 'yesno' && entry.value) return <Icon name="checkmark-circle" size={18} color={graphic} />;
  if (tracker.kind === 'yesno') return <Icon name="close-circle-outline" size={18} color={theme.faint} />;
  return (
    isUnconverted(format.catalog, tracker, entry) && <Icon name="warning" size={15} color={theme.warning.graphic} />
  );
}

/** What an entry says, with the mark of its kind. */
export function EntryValue({ lines = 1, ...props }: EntryProps & { lines?: number }): ReactNode {
  const styles = useStyles();
  const isText = props.entry.text !== null;
  return (
    <Row gap="sm" style={styles.shrinks}>
      <Mark {...props} />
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

const useStyles = themedStyles((theme) => ({
  shrinks: { flexShrink: 1 },
  swatch: { width: 16, height: 16, borderRadius: RADIUS.round, borderWidth: 1, borderColor: theme.strongLine },
}));
