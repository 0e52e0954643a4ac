import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PANE } from '@/components/menus/marks';
import { Column } from '@/components/ui';
import { useLayout } from '@/context/layout';
import type { Preference } from '@/context/preferences';
import { useT } from '@/hooks';

import { PaneDivider } from './pane-divider';
import { usePaneWidth } from './use-pane-width';

const LIST_WIDTH: Preference<number> = { name: 'listWidth', initial: 372 };
const LIST_MIN = 300;
const LIST_MAX = 640;
/** Enough for a period's buttons on one row. */
const DETAIL_MIN = { mouse: 540, touch: 584 };

/** A list beside its detail, with a line between them that can be dragged. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const t = useT();
  const { touch } = useLayout();
  const [room, setRoom] = useState(LIST_MAX);
  const pane = usePaneWidth(LIST_WIDTH, LIST_MIN, Math.max(LIST_MIN, room));
  return (
    <View
      // A screen that is out of sight measures zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setRoom(Math.min(LIST_MAX, layout.width - DETAIL_MIN[touch ? 'touch' : 'mouse']))
      }
      style={styles.split}
    >
      <View dataSet={PANE} style={{ width: pane.width }}>
        {list}
      </View>
      <PaneDivider label={t('desktop.listWidth')} pane={pane} />
      <Column fill dataSet={PANE}>
        {detail}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: 'row' } });
