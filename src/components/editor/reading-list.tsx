import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { stepWithArrows } from '@/components/ui/arrow-keys';
import { announce, KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import { Column, Icon, IconTile, RadioGroup, radioProps, Text, Touchable } from '@/components/ui';
import { NAMED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';
import { mix } from '@/lib/theme/contrast';
import type { ReadingWords } from '@/lib/trackers/form/offers';

export interface ReadingListProps {
  readings: readonly ReadingWords[];
  chosen: number;
  onChoose(index: number): void;
}

/** Lets the arrow keys in a name's field choose among its readings. */
export const chooseFromField =
  ({ readings, chosen, onChoose }: ReadingListProps): TextInputProps['onKeyPress'] =>
  (event) => {
    if (readings.length < 2) return;
    stepWithArrows(event, chosen, readings.length, (next) => {
      onChoose(next);
      announce(`${readings[next].title}, ${readings[next].detail}`);
    });
  };

/** The ways to take a name, a card each. */
export function ReadingList({ readings, chosen, onChoose }: ReadingListProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const { dense, cramped } = useLayout();
  return (
    <RadioGroup label={t('editor.readings.label')} style={[styles.list, dense && styles.denseList]}>
      {readings.map(({ icon, title, detail }, index) => (
        <Touchable
          {...radioProps(index, chosen)}
          {...KEEP_FIELD_FOCUS}
          key={index}
          label={`${title}, ${detail}`}
          pressedScale={0.985}
          onPress={() => onChoose(index)}
          style={[styles.card, dense && styles.denseCard, index === chosen && styles.chosen]}
        >
          {!cramped && (
            <IconTile icon={icon} size={dense ? 32 : 38} color={index === chosen ? undefined : NAMED_COLORS.gray} />
          )}
          <Column fill>
            <Text variant="strong">{title}</Text>
            <Text variant="fine" tone="supporting">
              {detail}
            </Text>
          </Column>
          {index === chosen && <Icon name="checkmark-circle" size={22} color={theme.tint.text} />}
        </Touchable>
      ))}
    </RadioGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { gap: SPACE.sm },
  denseList: { gap: 6 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 60,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  denseCard: { minHeight: 48, paddingVertical: SPACE.xs, paddingLeft: SPACE.sm, borderRadius: RADIUS.control },
  chosen: {
    borderColor: theme.tint.graphic,
    // Paler than its icon's tile, which would otherwise vanish.
    backgroundColor: mix(theme.card, theme.tint.wash, 0.4),
    boxShadow: `inset 0 0 0 1px ${theme.tint.graphic}`,
  },
}));
