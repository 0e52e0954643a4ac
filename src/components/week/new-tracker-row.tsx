import { useRef, useState, type ReactNode } from 'react';

import { GRID_CELL } from '@/components/entries/browser-grid';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { Input } from '@/components/ui/input';
import { Box } from '@/components/ui/primitives';
import { textSize } from '@/constants/text-size';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles, useFormatContext } from '@/hooks';
import { previewOf } from '@/lib/tracker-form/draft';
import { describeOffer, formsFor } from '@/lib/tracker-form/offers';
import { createTrackerOperation } from '@/operations/create-tracker';
import { openNewTracker } from '@/operations/navigation';
import { perform } from '@/operations/perform';

import { columnCount, type SheetMetrics } from './metrics';

/** The sheet's last row, which makes a tracker from one line and says first how it reads that line. */
export function NewTrackerRow({
  metrics,
  rowIndex,
  onMade,
}: {
  metrics: SheetMetrics;
  rowIndex: number;
  onMade(): void;
}): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const format = useFormatContext();
  const [line, setLine] = useState('');
  const [focused, setFocused] = useState(false);
  const saving = useRef(false);
  const { t, catalog } = format;
  const form = line.trim() ? formsFor(line, format)[0] : undefined;
  const [preview, words] = [form && previewOf(form), form && describeOffer(format, form)];
  const problem = form?.problems.name;

  const create = async (): Promise<void> => {
    if (!form || problem || saving.current) return;
    // A choice may still lack its options.
    if (Object.keys(form.problems).length > 0) return openNewTracker(catalog, line);
    saving.current = true;
    const made = await perform(app, createTrackerOperation(app, form.draft));
    saving.current = false;
    if (!made) return;
    setLine((typed) => (typed.startsWith(line) ? typed.slice(line.length) : typed));
    onMade();
  };

  return (
    <Box role="row" aria-rowindex={rowIndex}>
      <Row
        role={GRID_CELL}
        aria-colspan={columnCount(metrics)}
        style={[styles.cell, !metrics.roomy && styles.snug, focused && styles.focused]}
      >
        <IconTile icon={preview?.icon ?? 'add'} color={preview?.color} size={metrics.roomy ? 30 : 22} />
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
          {preview && words && (
            <Text variant="fine" tone={problem ? 'danger' : 'supporting'} aria-live="polite" style={styles.reading}>
              {problem ? t(problem.key, problem.params) : [preview.name, words.title, words.detail].join(' · ')}
            </Text>
          )}
        </Column>
        {form && !problem && <Button size="small" kind="main" label={t('week.add.accept')} onPress={create} />}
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
