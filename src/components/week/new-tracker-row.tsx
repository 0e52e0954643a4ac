import { useRef, useState, type ReactNode } from 'react';

import { GRID_CELL } from '@/components/entries/browser-grid';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { Input } from '@/components/ui/input';
import { Box } from '@/components/ui/primitives';
import { textSize } from '@/constants/text-size';
import { SPACE } from '@/constants/tokens';
import { useApp, type App } from '@/context/app';
import { themedStyles, useCalendar, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { checkinNameProblem } from '@/lib/checkins/rules';
import { describeSetOffer, setOffersFor } from '@/lib/library/set-offers';
import type { Message } from '@/lib/text/problem';
import { previewOf } from '@/lib/trackers/form/draft';
import { describeOffer, formsFor } from '@/lib/trackers/form/offers';
import type { SheetFormat } from '@/lib/week/typing';
import { createTrackerOperation } from '@/operations/create-tracker';
import { openNewTracker } from '@/operations/navigation';
import { perform, type Operation } from '@/operations/perform';
import { createSetOperation } from '@/operations/sets';

import { columnCount, type SheetMetrics } from './metrics';

interface LineOffer {
  icon: string;
  color: string;
  /** How the line is read. */
  reading: string;
  problem: Message | undefined;
  /** Absent where the line leaves something out, as a choice may its options. */
  operation?: Operation<Tracker>;
}

/** What a line would make: a set where it names one, such as a blood pressure, and otherwise a tracker. */
function offerFor(app: App, format: SheetFormat, line: string): LineOffer {
  const set = setOffersFor(line, format).find(({ leads }) => leads);
  if (set) {
    const { name, rows } = set.plan;
    return {
      icon: set.icon,
      color: rows[0].tracker.color,
      reading: `${name} · ${describeSetOffer(format, set)}`,
      problem: checkinNameProblem(format.catalog, name),
      operation: createSetOperation(app, set),
    };
  }
  const [form] = formsFor(line, format);
  const { icon, color, name } = previewOf(form);
  const { title, detail } = describeOffer(format, form);
  const operation = Object.keys(form.problems).length === 0 ? createTrackerOperation(app, form.draft) : undefined;
  return { icon, color, reading: [name, title, detail].join(' · '), problem: form.problems.name, operation };
}

interface NewTrackerRowProps {
  metrics: SheetMetrics;
  rowIndex: number;
  /** Scrolls the row into view. */
  reveal(): void;
}

/** The sheet's last row, which makes a tracker from one line and says first how it reads that line. */
export function NewTrackerRow({ metrics, rowIndex, reveal }: NewTrackerRowProps): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const format = useFormatContext();
  const [line, setLine] = useState('');
  const [focused, setFocused] = useState(false);
  const saving = useRef(false);
  const { t, catalog } = format;
  const { today } = useCalendar();
  const offer = line.trim() ? offerFor(app, { ...format, today }, line) : undefined;
  const problem = offer?.problem;

  const create = async (): Promise<void> => {
    if (!offer || problem || saving.current) return;
    if (!offer.operation) return openNewTracker(catalog, line);
    saving.current = true;
    const made = await perform(app, offer.operation);
    saving.current = false;
    if (!made) return;
    setLine((typed) => (typed.startsWith(line) ? typed.slice(line.length) : typed));
    reveal();
  };

  return (
    <Box role="row" aria-rowindex={rowIndex} onLayout={() => offer && reveal()}>
      <Row
        role={GRID_CELL}
        aria-colspan={columnCount(metrics)}
        style={[styles.cell, !metrics.roomy && styles.snug, focused && styles.focused]}
      >
        <IconTile icon={offer?.icon ?? 'add'} color={offer?.color} size={metrics.roomy ? 30 : 22} />
        <Column fill style={{ minHeight: metrics.row + SPACE.xs }}>
          <Input
            label={t('week.add.label')}
            placeholder={t(metrics.compact ? 'week.add.label' : 'week.add.example')}
            returnKeyType="done"
            value={line}
            onChangeText={setLine}
            onSubmitEditing={create}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
          {offer && (
            <Text variant="fine" tone={problem ? 'danger' : 'supporting'} aria-live="polite" style={styles.reading}>
              {problem ? t(problem.key, problem.params) : offer.reading}
            </Text>
          )}
        </Column>
        {offer && !problem && <Button size="small" kind="main" label={t('week.add.accept')} onPress={create} />}
      </Row>
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  cell: { gap: SPACE.md - 2, paddingHorizontal: SPACE.lg },
  snug: { gap: SPACE.sm - 2, paddingHorizontal: SPACE.sm + 2 },
  focused: { backgroundColor: `${theme.tint.graphic}12` },
  input: { flexGrow: 1, ...textSize(14), minHeight: 28 },
  reading: { marginTop: -SPACE.xs, marginBottom: SPACE.sm - 2 },
}));
