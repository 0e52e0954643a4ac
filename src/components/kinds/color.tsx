import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Column, Row, type Choice } from '@/components/ui';
import { Swatches } from '@/components/ui/swatches';
import { TextField } from '@/components/ui/text-field';
import { NAMED_COLORS, type ColorName } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks';
import { readColor } from '@/lib/capture/colors';
import { colorName } from '@/lib/kinds/color';
import type { Translate } from '@/lib/text/problem';
import { BLACK, mix, WHITE } from '@/lib/theme/contrast';

import { PickedCell } from './cells';
import type { ControlProps, KindView } from './types';

const ROWS: ColorName[][] = [
  ['red', 'orange', 'yellow', 'green', 'teal', 'sky'],
  ['blue', 'indigo', 'violet', 'pink', 'brown', 'gray'],
];
/** Toward white, or below zero toward black. */
const SHADES = [0.7, 0.4, 0, -0.4];
const COLUMNS = ROWS[0].length;
const WIDEST_SWATCH = 52;

function swatchesIn(shades: number[], t: Translate): Choice<string>[] {
  return ROWS.flatMap((row) =>
    shades.flatMap((shade, index) =>
      row.map((name) => {
        const color = t(`common.colors.${name}`);
        return {
          value: mix(NAMED_COLORS[name], shade > 0 ? WHITE : BLACK, Math.abs(shade)),
          label: shade === 0 ? color : t('capture.shade', { color, shade: index + 1 }),
        };
      }),
    ),
  );
}

export function ColorControl({ input, onInput, context, label, error, compact, onSubmit }: ControlProps): ReactNode {
  const { t } = context;
  const styles = useStyles();
  const [shaded, setShaded] = useState(false);
  const [room, setRoom] = useState(Infinity);
  const color = readColor(input, t);
  // Shades of one colour stay in one column on any screen.
  const size = Math.min(compact ? TOUCH_TARGET : WIDEST_SWATCH, Math.floor((room + SPACE.sm) / COLUMNS) - SPACE.sm);
  return (
    <Column gap="lg" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View style={[!compact && styles.centred, { maxWidth: COLUMNS * (size + SPACE.sm) - SPACE.sm }]}>
        <Swatches
          label={label}
          choices={swatchesIn(shaded ? SHADES : [0], t)}
          value={color}
          onChange={(chosen) => onInput(colorName(t, chosen))}
          size={size}
        />
      </View>
      <Row gap="sm" top>
        <TextField
          fill
          hideLabel
          label={t('capture.otherColor')}
          placeholder={t('capture.colorExample')}
          value={input}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={onInput}
          onSubmitEditing={onSubmit}
          leading={<View style={[styles.sample, color !== null && { backgroundColor: color }]} />}
        />
        <Button
          iconOnly
          icon={shaded ? 'color-palette' : 'color-palette-outline'}
          label={t('capture.moreColors')}
          aria-expanded={shaded}
          onPress={() => setShaded(!shaded)}
          style={styles.more}
        />
      </Row>
    </Column>
  );
}

const SWATCHES = Object.values(NAMED_COLORS).map((hex) => ({ color: hex }));

export const color: KindView = {
  tile: { icon: 'color-palette-outline', example: 'editor.nameExamples.color' },
  Cell: (cell) => <PickedCell {...cell} values={SWATCHES} />,
};

const useStyles = themedStyles((theme) => ({
  centred: { alignSelf: 'center', width: '100%' },
  sample: { width: 24, height: 24, borderRadius: RADIUS.round, borderWidth: 1, borderColor: theme.strongLine },
  more: { marginTop: 1 },
}));
