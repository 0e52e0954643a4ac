import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Listing } from '@/db/repos/entries';
import type { EntrySort, SortColumn } from '@/db/repos/entries-order';
import { themedStyles, useT, useTheme } from '@/hooks';

import { GRID_CELL, STICKY, STICKY_MARKER } from './browser-grid';
import { columnStyles, type TableColumn } from './columns';
import { useRowHeights } from './use-row-heights';

interface TableHeaderProps {
  listing: Listing;
  columns: TableColumn[];
  /** The box that selects every row, where there is no mouse. */
  tick: ReactNode;
  onSort(sort: EntrySort): void;
}

export function TableHeader({ listing: { tracker, sort }, columns, tick, onSort }: TableHeaderProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const { heading: height } = useRowHeights();

  const sortBy = (column: SortColumn, numeric = false): void =>
    onSort({ column, descending: column === sort.column ? !sort.descending : numeric || column === 'date' });

  return (
    <Box role="row" aria-rowindex={1} dataSet={STICKY_MARKER} style={[styles.header, STICKY, { height }]}>
      <Box style={styles.content} />
      {tick && (
        <Box role={GRID_CELL} style={columnStyles.tick}>
          {tick}
        </Box>
      )}
      {columns.map(({ name, style, numeric }) => {
        const sorted = name === sort.column;
        const label = t(`table.columns.${name === 'value' && tracker.meter ? 'reading' : name}`);
        const title = (
          <Text variant="caps" tone={sorted ? 'text' : 'faint'} numberOfLines={1}>
            {label}
          </Text>
        );
        return (
          <Box
            key={name}
            role="columnheader"
            aria-sort={sorted ? (sort.descending ? 'descending' : 'ascending') : undefined}
            style={style}
          >
            {name === 'rise' ? (
              title
            ) : (
              <Touchable
                label={label}
                haptic="tick"
                onPress={() => sortBy(name, numeric)}
                style={[styles.sorter, numeric && styles.numeric]}
              >
                {title}
                {sorted && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={13} color={theme.text} />}
              </Touchable>
            )}
          </Box>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  header: {
    top: 0,
    zIndex: 2,
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm + 1,
  },
  content: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: theme.line,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  sorter: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: 2,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  numeric: { flexDirection: 'row-reverse' },
}));
