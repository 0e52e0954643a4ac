import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles } from '@/hooks';

import { RadioGroup, radioProps, type ChoiceProps } from './radio-group';
import { Text } from './text';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;
/** With the track around it, a thumb's target. */
const SEGMENT_SIDE = TOUCH_TARGET - 2 * TRACK_PADDING;

/** On a narrow phone: the most choices that keep to one row by breaking their labels, and the letters that a row holds. */
const NARROW = { choices: 3, letters: 28 };

/** A few choices side by side. Where they don't fit they wrap, so that none is hidden. */
export function Segmented<Value>({
  label,
  choices,
  value,
  onChange,
  prefetch,
  style,
}: ChoiceProps<Value> & { prefetch?(value: Value): void; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { wide, dense, narrow, cramped } = useLayout();
  const chosen = choices.findIndex((choice) => choice.value === value);
  const isTight = narrow && !cramped && choices.map((choice) => choice.label).join('').length > NARROW.letters;
  const breaksLabels = isTight && choices.length <= NARROW.choices;
  // One choice alone on a second row would look like a button of its own.
  const evenRows = isTight && !breaksLabels && { minWidth: `${100 / (Math.ceil(choices.length / 2) + 1)}%` as const };
  return (
    <RadioGroup label={label} style={[styles.track, breaksLabels && styles.oneRow, style]}>
      {choices.map((choice, index) => (
        <Touchable
          key={choice.label}
          label={choice.label}
          {...radioProps(index, chosen)}
          onPress={() => onChange(choice.value)}
          prefetch={prefetch && (() => prefetch(choice.value))}
          hitSlop={TRACK_PADDING}
          style={[
            styles.segment,
            dense && styles.dense,
            !wide && styles.narrow,
            breaksLabels && choice.label.includes(' ') && styles.shrinks,
            evenRows,
            index === chosen && styles.chosen,
          ]}
        >
          <Text variant="label" tone={index === chosen ? 'tint' : 'supporting'} center>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </RadioGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: 50,
    minHeight: SEGMENT_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm + 1,
    borderRadius: RADIUS.sm,
  },
  oneRow: { flexWrap: 'nowrap' },
  shrinks: { flexShrink: 1 },
  dense: { minHeight: 30 },
  narrow: { minWidth: SEGMENT_SIDE, maxWidth: '100%', paddingHorizontal: SPACE.xs },
  // In the dark a card is dimmer than a hovered segment, which would then look chosen.
  chosen: theme.dark
    ? { backgroundColor: theme.tint.wash, boxShadow: `inset 0 0 0 1px ${theme.tint.graphic}80` }
    : { backgroundColor: theme.card, boxShadow: SHADOW.low },
}));
