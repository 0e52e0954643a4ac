import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { runCommand } from '@/commands/run';
import { deferred } from '@/components/startup/deferred';
import { IconButton, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Listing } from '@/db/repos/entries';
import { themedStyles, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { describeTotals, moveTargets } from '@/lib/entries/facts';
import { isLoggable } from '@/lib/kinds';
import { entryTotalsQuery } from '@/queries/entry-lists';

import { STICKY, STICKY_MARKER } from './browser-grid';
import type { EntryWindow } from './entry-window';
import { useRowHeights } from './use-row-heights';

const MovePicker = deferred('MovePicker');

function SelectionTotals({ tracker, ids }: { tracker: Tracker; ids: readonly string[] }): ReactNode {
  const format = useFormatContext();
  const totals = useLiveQuery(entryTotalsQuery(tracker, ids)).last?.data;
  // The count comes with the totals, so that the two never disagree while the next answer loads.
  const facts = totals ? describeTotals(format, tracker, totals) : [];
  return [format.t('table.selected', { count: totals?.entries ?? ids.length }), ...facts].join(' · ');
}

/** The table's foot: how many entries there are, or what the selected ones add up to and what can be done with them. */
export function SelectionBar({ entries, listing }: { entries: EntryWindow; listing: Listing }): ReactNode {
  const styles = useStyles();
  const { t, catalog } = useFormatContext();
  const { footer: height } = useRowHeights();
  const ids = useStore(entries.state, (state) => state.selection.ids);
  const [moving, setMoving] = useState(false);
  const { tracker, total } = listing;
  const count = ids.length;
  const run = (command: string): void => runCommand(command, { trackerId: tracker.id, entryIds: ids });

  return (
    <Box dataSet={STICKY_MARKER} style={[styles.dock, STICKY]}>
      <Row style={[styles.bar, !STICKY && styles.apart, { height }]}>
        <Text role="status" variant="small" tone={count > 0 ? 'text' : 'faint'} numberOfLines={2} tabular fill>
          {count > 1 ? (
            <SelectionTotals tracker={tracker} ids={ids} />
          ) : (
            t(count > 0 ? 'table.selected' : 'common.entries', { count: count || total })
          )}
        </Text>
        {count > 0 && (
          <IconButton
            icon="copy-outline"
            label={t('table.commands.copyCount', { count })}
            command="entry.copy"
            onPress={() => run('entry.copy')}
          />
        )}
        {count > 0 && moveTargets(catalog, tracker).length > 0 && (
          <IconButton icon="arrow-redo-outline" label={t('table.commands.move')} onPress={() => setMoving(true)} />
        )}
        {count > 0 && isLoggable(tracker) && (
          <IconButton
            icon="trash-outline"
            label={t('table.commands.deleteCount', { count })}
            command="entry.delete"
            onPress={() => run('entry.delete')}
          />
        )}
        {moving && <MovePicker source={tracker} ids={ids} onClose={() => setMoving(false)} />}
      </Row>
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  dock: { bottom: 0, zIndex: 2 },
  apart: { borderRadius: RADIUS.card },
  bar: {
    paddingLeft: SPACE.lg + 2,
    paddingRight: SPACE.sm,
    borderWidth: 1,
    borderColor: theme.line,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));
