import { range } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET, WIDTHS } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { themedStyles, useT } from '@/hooks';
import { useAsShown } from '@/hooks/use-as-shown';
import type { ChartModel, Reading } from '@/lib/charts/model';
import { clamp } from '@/lib/numbers/clamp';

interface ChartTableProps {
  model: Pick<ChartModel, 'columns' | 'readingCount' | 'reading'>;
  label: string;
  pageSize: number;
  onOpen?(reading: Reading): void;
}

function TableRow({
  reading,
  columns,
  onOpen,
}: { reading: Reading; columns: number } & Pick<ChartTableProps, 'onOpen'>): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { dense } = useLayout();
  const height = dense ? styles.short : styles.tall;
  const name = (
    <Text variant="small" tone={reading.range ? 'tint' : 'text'}>
      {reading.label}
      {reading.remark !== undefined && <Text variant="fine">{` · ${reading.remark}`}</Text>}
    </Text>
  );
  return (
    <Row role="row" gap="sm" style={[styles.row, height]}>
      <View role="rowheader" style={styles.first}>
        {reading.range ? (
          <Touchable
            label={null}
            role="link"
            accessibilityHint={t('charts.opensEntries')}
            onPress={() => onOpen?.(reading)}
            style={[styles.link, height]}
          >
            {name}
          </Touchable>
        ) : (
          name
        )}
      </View>
      {range(columns - 1).map((column) => (
        <Text key={column} role="cell" variant="label" tabular fill style={styles.number}>
          {reading.values[column]}
        </Text>
      ))}
    </Row>
  );
}

export function ChartTable({ model, label, pageSize, onOpen }: ChartTableProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [wantedPage, setPage] = useState(0);
  const pages = Math.ceil(model.readingCount / pageSize);
  const page = clamp(useAsShown(`table page ${label} ${pageSize}`, wantedPage), 0, pages - 1);
  const [start, end] = [page * pageSize, Math.min((page + 1) * pageSize, model.readingCount)];
  return (
    <Column style={styles.table}>
      <View role="table" aria-label={label}>
        <Row role="row" gap="sm" style={[styles.row, styles.short]}>
          {model.columns.map((column, index) => (
            <Text
              key={index}
              role="columnheader"
              variant="caps"
              fill
              numberOfLines={2}
              style={index ? styles.number : styles.first}
            >
              {column}
            </Text>
          ))}
        </Row>
        {range(start, end).map((index) => (
          <TableRow key={index} reading={model.reading(index)} columns={model.columns.length} onOpen={onOpen} />
        ))}
      </View>
      {pages > 1 && (
        <Row gap="sm" style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('charts.table.previous')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="fine" tabular aria-live="polite">
            {t('charts.table.rows', { from: start + 1, to: end, total: model.readingCount })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('charts.table.next')}
            disabled={page === pages - 1}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  table: { maxWidth: grown(WIDTHS.column) },
  row: { borderBottomWidth: 1, borderBottomColor: theme.line },
  short: { minHeight: SPACE.xxl },
  tall: { minHeight: TOUCH_TARGET },
  first: { flex: 1.5, minWidth: 0 },
  link: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%', borderRadius: RADIUS.xs },
  number: { textAlign: 'right' },
  pager: { justifyContent: 'center' },
}));
