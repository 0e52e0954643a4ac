import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import type { ControlProps } from '@/components/kinds/types';
import { Text } from '@/components/ui';
import { FieldError, useFieldBox } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { AMOUNT_KEYBOARD } from '@/components/units/amount-field';
import { textSize } from '@/constants/text-size';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles } from '@/hooks';
import { amountContextOf } from '@/lib/capture/draft';
import { clamp } from '@/lib/numbers/clamp';
import { describeReading, readAmount } from '@/lib/units/read-amount';

import { STEP_KEYS, useSteps } from './use-steps';

const FONT_SIZES = { full: 48, compact: 22, least: 15 };
/** A bold tabular digit's width, as a share of the font size. */
const DIGIT_WIDTH = 0.64;
const COMPACT_GROWTH = 1.5;
const USUAL_WIDTH = 150;

function unitCaption({ tracker, input, context }: ControlProps): string | undefined {
  const unit = context.units.get(tracker.unitId);
  const names = unit?.names[context.locale.language];
  return unit?.symbol ?? (input.trim() === '1' ? names?.singular : names?.plural);
}

interface ValueProps {
  control: ControlProps;
  /** Ties the field to its `ValueReading`. */
  noteId: string;
}

interface ValueInputProps extends ValueProps {
  /** Takes over the arrow keys. */
  onSteps?(steps: number): void;
  style?: StyleProp<ViewStyle>;
}

/** The big number of a stepper, tally pad or dial, which is also a text field. */
export function ValueInput({ control, noteId, onSteps, style }: ValueInputProps): ReactNode {
  const { input, label, error, compact } = control;
  const styles = useStyles();
  const step = useSteps(control);
  const [focused, setFocused] = useState(false);
  const [width, setWidth] = useState(USUAL_WIDTH);
  const box = useFieldBox({ focused, invalid: error !== undefined });
  const caption = unitCaption(control);
  // If the input has its own unit, such as "160 lb", a "kg" caption would contradict it.
  const namesItsUnit = /\p{L}|['"]/u.test(input);
  const growth = useLayout(({ textScale }) => (compact ? Math.min(textScale, COMPACT_GROWTH) : 1));
  const fitting = Math.floor(width / (growth * DIGIT_WIDTH * Math.max(1, input.length)));
  const fontSize = clamp(fitting, FONT_SIZES.least, FONT_SIZES[compact ? 'compact' : 'full']);

  return (
    <View style={[box, !compact && styles.full, !compact && !focused && !error && styles.resting, style]}>
      <Input
        {...AMOUNT_KEYBOARD}
        {...SELECT_ON_FOCUS}
        label={label}
        value={input}
        placeholder="—"
        autoFocus={control.autoFocus}
        enterKeyHint="done"
        maxFontSizeMultiplier={growth}
        aria-invalid={error !== undefined}
        aria-describedby={noteId}
        dataSet={{ autofocus: control.focusFirst || undefined }}
        onChangeText={control.onInput}
        onSubmitEditing={control.onSubmit}
        onKeyPress={(event) => {
          const steps = STEP_KEYS[event.nativeEvent.key];
          if (!steps) return;
          event.preventDefault();
          (onSteps ?? step)(steps);
        }}
        onFocus={(event) => {
          setFocused(true);
          SELECT_ON_FOCUS.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.input, compact ? styles.compactInput : styles.fullInput, textSize(fontSize, undefined, growth)]}
      />
      {caption !== undefined && (
        <Text
          variant="medium"
          tone="faint"
          numberOfLines={1}
          aria-hidden={namesItsUnit}
          style={[compact ? styles.compactUnit : styles.fullUnit, namesItsUnit && styles.unseen]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Shows how the input was parsed, or its error. Unless compact, it reserves a line to avoid a layout shift. */
export function ValueReading({ control, noteId }: ValueProps): ReactNode {
  const { tracker, input, context, error, compact } = control;
  const styles = useStyles();
  const amounts = amountContextOf(tracker, context);
  const reading = describeReading(readAmount(input, amounts), amounts, context.t);
  return (
    <View id={noteId} aria-live="polite" style={!compact && styles.reading}>
      <FieldError error={error} />
      {!error && reading !== undefined && (
        <Text variant="label" tone="supporting">
          {reading}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  full: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    minHeight: 104,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.inset,
  },
  resting: { borderColor: theme.inset },
  input: { fontWeight: '700', fontVariant: ['tabular-nums'], alignSelf: 'stretch' },
  fullInput: { height: 58, width: '100%', textAlign: 'center', letterSpacing: -0.7 },
  compactInput: { flex: 1 },
  fullUnit: { marginTop: -SPACE.xs, maxWidth: '80%' },
  compactUnit: { maxWidth: '55%' },
  unseen: { opacity: 0 },
  reading: { minHeight: 18, alignItems: 'center' },
}));
