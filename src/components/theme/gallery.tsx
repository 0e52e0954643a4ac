import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioGroup, radioProps, Text, Touchable, type Choice, type ChoiceProps } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles } from '@/hooks';

interface GalleryProps<Value> extends Omit<ChoiceProps<Value, Choice<Value> & { picture: ReactNode }>, 'value'> {
  value: Value | undefined;
  columns: number;
  height: number;
  /** By default a picture is as wide as its column. */
  width?: number;
}

/** Choices in a grid, each a picture over its name. */
export function Gallery<Value>({
  label,
  choices,
  value,
  onChange,
  columns,
  height,
  width,
}: GalleryProps<Value>): ReactNode {
  const styles = useStyles();
  const { narrow, cramped } = useLayout();
  const fitting = cramped ? 2 : narrow ? 3 : columns;
  const chosen = choices.findIndex((choice) => choice.value === value);
  return (
    <RadioGroup label={label} style={styles.grid}>
      {choices.map((choice, index) => (
        <Touchable
          key={choice.label}
          label={choice.label}
          {...radioProps(index, chosen)}
          onPress={() => onChange(choice.value)}
          style={[styles.choice, { width: `${Math.floor(1000 / fitting) / 10}%` }]}
        >
          <View style={[styles.ring, index === chosen && styles.chosen, width !== undefined && styles.centred]}>
            <View style={[styles.picture, { width, height }]}>{choice.picture}</View>
          </View>
          <Text variant="fine" tone={index === chosen ? 'tint' : 'supporting'} center>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </RadioGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs, margin: -SPACE.xs - 2 },
  choice: { gap: 2, padding: 2, paddingBottom: SPACE.xs, borderRadius: RADIUS.card },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.card },
  centred: { alignSelf: 'center' },
  chosen: { borderColor: theme.tint.graphic },
  picture: {
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    boxShadow: `0 0 0 1px ${theme.line}`,
    backgroundColor: theme.page,
  },
}));
