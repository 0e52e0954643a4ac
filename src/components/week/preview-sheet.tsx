import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShortList } from '@/components/today/short-list';
import { Banner, Button, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useT } from '@/hooks';
import { groupBy } from '@/lib/collections';
import { clipped } from '@/lib/text/letters';
import { cellName, describeCellValue } from '@/lib/week/cells';
import type { PlannedCell } from '@/lib/week/plans';
import { entryCount } from '@/lib/week/rows';
import { describeTyped } from '@/lib/week/typing';
import { applyPlan } from '@/operations/cells';

import type { Preview } from './sheet-control';

const LONGEST_VALUE = 60;
const ROWS_AT_FIRST = 5;

function PlannedRow({ cell, text, typed, outcome, warning }: PlannedCell): ReactNode {
  const format = useFormatContext();
  const { today } = useCalendar();
  const { t } = format;
  const { row } = cell;
  const count = entryCount(cell.bucket);
  const after =
    typed.action === 'log'
      ? describeTyped(format, row, typed)
      : typed.action === 'skip'
        ? t('week.cell.skipped')
        : text;
  const before = t('week.preview.was', { value: describeCellValue(format, row, cell), count });
  const detail =
    typed.action === 'refuse'
      ? t(typed.problem.key, typed.problem.params)
      : outcome === 'replaced'
        ? before
        : undefined;
  return (
    <ListRow
      title={cellName(format, cell, today)}
      detail={[warning, detail].filter(Boolean).join(' · ') || undefined}
      trailing={
        <Text variant="medium" tone={outcome === 'refused' ? 'danger' : 'text'} numberOfLines={2} style={styles.value}>
          {clipped(after, LONGEST_VALUE)}
        </Text>
      }
      style={styles.row}
    />
  );
}

/** What a paste or a fill would change, replace and leave out, before anything is written. */
export function PreviewSheet({ step, plan, outside, onClose }: Preview & { onClose(): void }): ReactNode {
  const t = useT();
  const app = useApp();
  const { wide } = useLayout();
  const groups = groupBy(plan, ({ outcome }) => outcome);
  const [added = [], same] = [groups.get('added'), groups.get('same')];
  const lists = groupBy(plan, ({ outcome, warning }) => (warning ? 'doubtful' : outcome));
  const count = plan.filter(({ change }) => change).length;
  const facts = [
    count > 0 ? t('week.preview.changes', { count }) : t('week.preview.nothing'),
    same && t('week.preview.same', { count: same.length }),
  ];

  const apply = (cells: readonly PlannedCell[]): void => {
    onClose();
    void applyPlan(app, step, cells);
  };

  return (
    <Sheet
      title={t(`week.preview.title.${step}`)}
      subtitle={facts.filter(Boolean).join(' · ')}
      width={560}
      onClose={onClose}
      onSubmit={() => apply(plan)}
      footer={
        <>
          {(wide || count === 0) && <Button label={t('common.cancel')} onPress={onClose} />}
          {added.length > 0 && added.length < count && (
            <Button label={t('week.preview.keep')} onPress={() => apply(added)} />
          )}
          {count > 0 && (
            <Button
              kind="main"
              label={t(`week.preview.accept.${step}`)}
              dataSet={{ autofocus: true }}
              onPress={() => apply(plan)}
            />
          )}
        </>
      }
    >
      <View tabIndex={0} style={styles.lists}>
        {outside > 0 && <Banner tone="warning" text={t('week.preview.outside', { count: outside })} />}
        {(['doubtful', 'replaced', 'refused', 'added'] as const).map((outcome) => {
          const cells = lists.get(outcome);
          return (
            cells && (
              <Section key={outcome} title={`${t(`week.preview.${outcome}`)} · ${cells.length}`}>
                <ShortList items={cells} most={ROWS_AT_FIRST}>
                  {(planned) => <PlannedRow key={`${planned.cell.row.tracker.id} ${planned.cell.day}`} {...planned} />}
                </ShortList>
              </Section>
            )
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lists: { gap: SPACE.lg, borderRadius: RADIUS.card },
  row: { minHeight: 40, paddingVertical: SPACE.sm - 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
