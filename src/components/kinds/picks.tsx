import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column, RadioGroup, radioProps, Touchable, type Choice } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks';
import { typeAhead } from '@/lib/capture/type-ahead';

import type { ControlProps } from './types';

interface PicksProps {
  control: ControlProps;
  choices: Choice<string>[];
  /** Leaves out the tile behind each choice. */
  bare?: boolean;
  pickStyle: StyleProp<ViewStyle>;
  children(choice: Choice<string>, chosen: boolean): ReactNode;
}

/** One choice out of a few. Arrow keys move through them, and typing goes to the next that starts that way. */
export function Picks({ control, choices, bare, pickStyle, children }: PicksProps): ReactNode {
  const { input, touched, onInput, accent, compact, focusFirst } = control;
  const styles = useStyles();
  const typed = useRef('');
  const chosen = choices.findIndex(({ value }) => value === input);

  const chooseByTyping = (event: KeyboardEvent<HTMLElement>): void => {
    if (event.key.length !== 1 || event.ctrlKey || event.metaKey) return;
    const found = typeAhead(
      choices.map(({ label }) => label),
      { typed: typed.current, index: chosen },
      event.key,
    );
    if (!found) return;
    typed.current = found.typed;
    onInput(choices[found.index].value);
    event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]')[found.index].focus();
  };

  return (
    <Column gap="sm" onKeyDown={chooseByTyping}>
      <RadioGroup label={control.label} style={[styles.group, bare ? !compact && styles.centred : styles.tiles]}>
        {choices.map((choice, index) => (
          <Touchable
            key={choice.value}
            label={choice.label}
            {...radioProps(index, chosen)}
            dataSet={{ autofocus: (focusFirst && index === Math.max(chosen, 0)) || undefined }}
            pressedScale={bare ? 0.85 : 0.96}
            // In a form an answer can be left out, so a second press takes it back.
            onPress={() => onInput(compact && touched && index === chosen ? '' : choice.value)}
            style={[
              styles.pick,
              !bare && styles.tile,
              !bare && index === chosen && { borderColor: accent.graphic, backgroundColor: accent.wash },
              pickStyle,
            ]}
          >
            {children(choice, index === chosen)}
          </Touchable>
        ))}
      </RadioGroup>
      <FieldError error={control.error} />
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
  tiles: { gap: SPACE.sm },
  pick: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  tile: {
    flexDirection: 'row',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: theme.inset,
    backgroundColor: theme.inset,
  },
}));
