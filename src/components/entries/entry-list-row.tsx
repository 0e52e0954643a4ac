import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExtraIcons, nameExtras } from '@/components/attachments/extra-icons';
import { ContextMenu } from '@/components/menus/context-menu';
import { Column, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { ListedEntry } from '@/db/repos/entries';
import { themedStyles } from '@/hooks';
import { describeEntry } from '@/lib/entries/describe';
import { describeLoggedAs, describeRise, isUnconverted } from '@/lib/entries/facts';
import { isLoggable, setsOwnTime } from '@/lib/kinds';
import { holdsWholeDays } from '@/lib/sources/connected';
import { formatTime } from '@/lib/time/format';
import { openEntry } from '@/operations/open-log';

import { EntryValue, RepairChip, type EntryProps } from './entry-value';

interface EntryListRowProps extends Omit<EntryProps, 'entry'> {
  /** Undefined while it loads. */
  row: ListedEntry | undefined;
  top: number;
  height: number;
  opensDay: boolean;
  closesDay: boolean;
}

export function EntryListRow({ format, tracker, row, top, height, opensDay, closesDay }: EntryListRowProps): ReactNode {
  const styles = useStyles();
  const { narrow } = useLayout();
  const frame = [styles.frame, opensDay && styles.opens, closesDay && styles.closes, { top, height }];
  if (!row) return <View style={frame} />;

  const { entry, rise, extras, notes } = row;
  const unconverted = isUnconverted(format.catalog, tracker, entry);
  const repairable = unconverted && isLoggable(tracker);
  const time =
    setsOwnTime(tracker) || holdsWholeDays(format.catalog, tracker.id) ? '' : formatTime(entry, format.locale);
  const details = [
    unconverted && format.t('table.notCounted'),
    describeRise(format, tracker, entry, rise),
    describeLoggedAs(format, tracker, entry),
    ...notes,
  ].filter(Boolean);
  const content = (
    <>
      <Column fill>
        <EntryValue format={format} tracker={tracker} entry={entry} lines={details.length > 0 ? 1 : 2} />
        {details.length > 0 && (
          <Text variant="small" tone="faint" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      {!(repairable && narrow) && (
        <Column style={styles.end}>
          <Text variant="small" tone="faint" tabular>
            {time}
          </Text>
          {extras.length > 0 && <ExtraIcons kinds={extras} />}
        </Column>
      )}
    </>
  );

  return (
    <ContextMenu kind="onEntry" target={{ trackerId: tracker.id, entryIds: [entry.id] }} style={frame}>
      {isLoggable(tracker) ? (
        <Touchable
          label={[describeEntry(format, tracker, entry), time, ...details, ...nameExtras(format.t, extras)].join(', ')}
          pressedScale={0.985}
          onPress={() => openEntry(entry.id)}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {repairable && (
        <View style={styles.repair}>
          <RepairChip format={format} tracker={tracker} entry={entry} />
        </View>
      )}
    </ContextMenu>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  opens: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  closes: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    margin: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  end: { alignItems: 'flex-end', gap: 2 },
  repair: { justifyContent: 'center', maxWidth: '45%', paddingRight: SPACE.md },
}));
