import type { ReactNode } from 'react';

import {
  Icon,
  RadioGroup,
  radioProps,
  Text,
  Touchable,
  type Choice,
  type ChoiceProps,
  type IconName,
} from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

type TilesProps<Value> = ChoiceProps<Value, Choice<Value> & { icon: IconName }> & {
  tight?: boolean;
  /** Its dialog opens with the focus here. */
  focusFirst?: boolean;
};

const SHORT_NAME = 9;

/** Choices side by side, each an icon with its name. */
export function Tiles<Value>({ label, choices, value, onChange, tight, focusFirst }: TilesProps<Value>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { wide, narrow, cramped } = useLayout();
  const chosen = choices.findIndex((choice) => choice.value === value);
  const hasLongName = !wide && choices.length === 4 && choices.some((choice) => choice.label.length > SHORT_NAME);
  // On a narrow phone, four long names would leave the last alone on its row.
  const inPairs = hasLongName && narrow && !cramped;
  return (
    <RadioGroup label={label} style={[styles.group, tight && styles.tight]}>
      {choices.map((choice, index) => {
        const color = index === chosen ? theme.tint.text : theme.supporting;
        return (
          <Touchable
            {...radioProps(index, chosen)}
            key={choice.icon}
            label={choice.label}
            dataSet={{ autofocus: (focusFirst && index === chosen) || undefined }}
            style={[
              styles.tile,
              (narrow || hasLongName) && styles.snug,
              (tight || cramped) && styles.fitted,
              inPairs && styles.half,
              index === chosen && styles.chosen,
            ]}
            onPress={() => onChange(choice.value)}
          >
            <Icon name={choice.icon} size={tight ? 16 : undefined} color={color} />
            <Text variant={tight ? 'fine' : 'label'} color={color} center>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tight: { gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexBasis: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  snug: { flexBasis: 'auto', paddingHorizontal: SPACE.xs },
  // Seven don't fit across a phone, so they make two low rows.
  fitted: {
    flexBasis: 'auto',
    minWidth: '22%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  half: { flexBasis: '40%' },
  chosen: { borderColor: theme.tint.graphic, backgroundColor: theme.tint.wash },
}));
