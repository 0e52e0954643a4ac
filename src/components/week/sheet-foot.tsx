import { useRef, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { SPACE } from '@/constants/tokens';
import { useFormatContext } from '@/hooks';
import { describeCell } from '@/lib/week/cells';
import { describeRange } from '@/lib/week/figures';
import { entryCount } from '@/lib/week/rows';
import { cellCount, only, rangeOfSelection } from '@/lib/week/selection';

import { showEntries } from './cell-actions';
import type { SheetControl } from './sheet-control';
import { openCellMenu } from './sheet-pointer';

/** Under the sheet: what the selection comes to, the way to a cell's entries, or else how to use the sheet. */
export function SheetFoot({ control, touch }: { control: SheetControl; touch: boolean }): ReactNode {
  const format = useFormatContext();
  const insets = useSafeAreaInsets();
  const more = useRef<View>(null);
  const sheet = useStore(control.state, (state) => state.sheet);
  const selection = useStore(control.state, (state) => state.selection);
  const choosingCorner = useStore(control.state, (state) => state.choosingCorner);
  const { t } = format;
  const { cursor } = selection;
  const range = rangeOfSelection(selection);
  const isRange = cellCount(range) > 1;
  const row = sheet.rows.at(cursor.row);
  const cell = row?.cells[cursor.column];
  const hasSeveral = !isRange && !touch && row && cell && entryCount(cell.bucket) > 1;

  const status = isRange ? describeRange(format, sheet, range) : choosingCorner ? t('week.selection.tapCorner') : '';
  const aside = hasSeveral
    ? describeCell(format, row, cell, sheet.today).facts.join(' · ')
    : t(touch ? 'week.hint.touch' : 'week.hint.keys');
  const endSelecting = (): void =>
    control.state.setState({ choosingCorner: false, selection: only(cursor), showsCursor: false });

  return (
    <Row gap="sm" style={[styles.foot, { marginBottom: insets.bottom }]}>
      {hasSeveral && (
        <Button
          size="small"
          label={t('week.entries.show')}
          command="cell.entries"
          onPress={() => showEntries(control)}
        />
      )}
      {touch && status !== '' && <Button size="small" label={t('week.selection.done')} onPress={endSelecting} />}
      {isRange && (
        <IconButton
          ref={more}
          icon="ellipsis-horizontal"
          label={t('common.more')}
          aria-haspopup="menu"
          onPress={() => openCellMenu(control, more.current)}
        />
      )}
      <Column fill>
        <Box aria-live="polite">
          {status !== '' && (
            <Text variant="small" numberOfLines={2} tabular>
              {status}
            </Text>
          )}
        </Box>
        {status === '' && row && (
          <Text variant="fine" numberOfLines={2}>
            {aside}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ foot: { minHeight: 56, marginTop: -SPACE.lg, paddingHorizontal: SPACE.xs } });
