import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Segmented } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { suitsAllTrackers, type ChartChoice, type ChartParams } from '@/lib/charts/choice';

import { TrackerSelect } from './tracker-select';

export function ChartHeader({
  choice,
  onChange,
}: {
  choice: ChartChoice;
  onChange(change: ChartParams): void;
}): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  const { type, view, views, offered, tracker, versus } = choice;
  return (
    <Row wrap gap="sm" style={styles.header}>
      <Row wrap style={styles.trackers}>
        <TrackerSelect
          label={t('charts.choose.tracker')}
          trackers={offered}
          offersAll={suitsAllTrackers(type)}
          value={tracker}
          // Reset the streak view, since each tracker has its own default.
          onChange={(id) => onChange({ tracker: id, ...(type === 'streak' && { view: undefined }) })}
        />
        {type === 'comparison' && versus && (
          <>
            <IconButton
              icon="swap-horizontal"
              label={t('charts.choose.swap')}
              onPress={() => onChange({ tracker: versus.id, versus: tracker?.id })}
            />
            <TrackerSelect
              label={t('charts.choose.versus')}
              trackers={offered.filter((other) => other !== tracker)}
              value={versus}
              onChange={(id) => onChange({ versus: id })}
            />
          </>
        )}
      </Row>
      {views.length > 1 && (
        <Segmented
          label={t('charts.choose.view')}
          choices={views.map((value) => ({
            value,
            label: t(value === 'split' ? 'sets.split.view' : `charts.views.${value}`),
          }))}
          value={view}
          onChange={(next) => onChange({ view: next })}
          style={!wide && styles.wholeRow}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  trackers: { flexShrink: 1, maxWidth: '100%', marginHorizontal: -SPACE.xs },
  wholeRow: { width: '100%' },
});
