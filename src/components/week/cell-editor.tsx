import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import { keepsFocus } from '@/components/entries/browser-grid';
import { Text } from '@/components/ui';
import { Input } from '@/components/ui/input';
import { Box } from '@/components/ui/primitives';
import { AMOUNT_KEYBOARD } from '@/components/units/amount-field';
import { textSize } from '@/constants/text-size';
import { ON_FILL, RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useQuestions } from '@/context/questions';
import { themedStyles, useCalendar, useFormatContext, useOverview, useTheme } from '@/hooks';
import { useHeldDraft } from '@/hooks/use-leave-guard';
import { takesAmounts } from '@/lib/kinds';
import { cellName } from '@/lib/week/cells';
import { entryCount } from '@/lib/week/rows';
import { describeDraft } from '@/lib/week/typing';

import { openCell } from './cell-actions';
import type { SheetMetrics } from './metrics';
import type { CellDraft, SheetControl } from './sheet-control';

const BUBBLE_WIDTH = 260;
/** A text longer than this gets a field that reaches over the neighbouring cells. */
const FITS_A_CELL = { roomy: 9, tight: 4 };

interface EditorProps {
  control: SheetControl;
  metrics: SheetMetrics;
  isSkipped: boolean;
}

function DraftField({ control, metrics, isSkipped, draft }: EditorProps & { draft: CellDraft }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const format = { ...useFormatContext(), today: useCalendar().today };
  const { row, text, problem } = draft;
  const usual = useOverview(row.tracker)?.latest?.value;
  useHeldDraft(text !== draft.initial);
  const hint = problem ? format.t(problem.key, problem.params) : describeDraft(format, { ...draft, usual, isSkipped });

  // Only a phone's own Return key gets here. It goes on down the day for as long as there are amounts to type.
  const submit = (): void => {
    if (
      control.finishDraft() &&
      control.advance('down', 1) &&
      takesAmounts(control.cursorCell.row.tracker) &&
      entryCount(control.cursorCell.bucket) < 2
    )
      openCell(control);
  };

  return (
    <>
      <View
        style={[
          styles.field,
          text.length > FITS_A_CELL[metrics.roomy ? 'roomy' : 'tight'] && styles.long,
          metrics.compact && styles.atEdge,
          problem && styles.refused,
        ]}
      >
        <Input
          {...(takesAmounts(row.tracker) && AMOUNT_KEYBOARD)}
          {...(metrics.touch && draft.keepsArrows && SELECT_ON_FOCUS)}
          label={cellName(format, draft, format.today)}
          aria-invalid={problem !== undefined}
          autoFocus
          returnKeyType="next"
          value={text}
          onChangeText={(typed) => control.changeDraft({ text: typed })}
          onSubmitEditing={submit}
          onBlur={({ target }) => {
            // A question about the cell before may take the focus in the middle of a number.
            const isInterrupted = keepsFocus(target) || useQuestions.getState().open.length > 0;
            const open = control.state.getState().draft;
            if (!isInterrupted && open?.row === row && open.day === draft.day) control.finishDraft();
          }}
          style={styles.input}
        />
      </View>
      <Box aria-live="polite" style={[styles.below, metrics.compact && styles.belowEdge]}>
        {hint !== undefined && (
          <Text
            variant="fine"
            color={problem ? ON_FILL : theme.card}
            center
            style={[styles.bubble, problem && styles.refusal]}
          >
            {hint}
          </Text>
        )}
      </Box>
    </>
  );
}

/** The field over a cell, with how its text will be read. It is all that a keystroke redraws. */
export function CellEditor(props: EditorProps): ReactNode {
  const draft = useStore(props.control.state, (state) => state.draft);
  return draft && <DraftField {...props} draft={draft} />;
}

const useStyles = themedStyles((theme) => ({
  field: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 2,
    right: 2,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: theme.tint.graphic,
    backgroundColor: theme.card,
    boxShadow: `0 0 0 3px ${theme.tint.wash}`,
  },
  long: { left: -80, right: -80 },
  atEdge: { right: 2 },
  refused: { borderColor: theme.danger.graphic, boxShadow: `0 0 0 3px ${theme.danger.wash}` },
  input: { flex: 1, width: '100%', paddingHorizontal: SPACE.xs, textAlign: 'center', ...textSize(14) },
  below: {
    position: 'absolute',
    top: '100%',
    width: BUBBLE_WIDTH,
    alignItems: 'center',
    paddingTop: 3,
    pointerEvents: 'none',
  },
  belowEdge: { right: 2, alignItems: 'flex-end' },
  bubble: {
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.xs,
    overflow: 'hidden',
    backgroundColor: theme.text,
    boxShadow: SHADOW.middle,
  },
  refusal: { backgroundColor: theme.danger.fill },
}));
