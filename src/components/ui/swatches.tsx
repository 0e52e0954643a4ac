import { colord } from 'colord';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR_NAMES, NAMED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT, useTheme } from '@/hooks';
import { inBatches } from '@/lib/collections';
import { mix } from '@/lib/theme/contrast';

import { Icon } from './icon';
import { RadioGroup, radioProps, type Choice } from './radio-group';
import { Row } from './stack';
import { Touchable } from './touchable';

interface SwatchesProps {
  label: string;
  /** By default the app's named colours. */
  choices?: readonly Choice<string>[];
  value: string | null;
  onChange(color: string): void;
  size?: number;
}

export function Swatches({ label, choices, value, onChange, size }: SwatchesProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { dense } = useLayout();
  const colors =
    choices ?? COLOR_NAMES.map((name) => ({ value: NAMED_COLORS[name], label: t(`common.colors.${name}`) }));
  const chosen = colors.findIndex((color) => color.value === value);
  const side = size ?? (dense ? 38 : TOUCH_TARGET);
  const swatches = colors.map(({ value: color, label: name }, index) => (
    <Touchable
      key={color}
      label={name}
      {...radioProps(index, chosen)}
      onPress={() => onChange(color)}
      pressedScale={0.9}
      style={[
        styles.ring,
        { width: side, height: side },
        index === chosen && { borderColor: theme.accent(color).graphic },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: color, borderColor: mix(color, theme.text, 0.16) }]}>
        {index === chosen && (
          <Icon name="checkmark" size={18} color={colord(color).brightness() > 0.6 ? 'black' : 'white'} />
        )}
      </View>
    </Touchable>
  ));
  // They wrap in pairs, so that the last is never alone on its line.
  return (
    <RadioGroup label={label} style={styles.group}>
      {Array.from(inBatches(swatches, 2), (pair, index) => (
        <Row key={index} gap="sm">
          {pair}
        </Row>
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginRight: -SPACE.md },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.round },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.round },
});
