import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { ValueParts } from '@/lib/units/format';

import { PassThrough } from './parts';

const LETTER_WIDTHS = [
  { variant: 'figure', width: 20 },
  { variant: 'heading', width: 15.5 },
  { variant: 'title', width: 12.5 },
  { variant: 'subheading', width: 9.5 },
] as const;
const SIZES_BESIDE_UNIT = 3;
const UNIT_LETTER_WIDTH = 7.4;

/** A card's big number. It steps down in size, and then its unit wraps, so that no digit is ever cut off. */
export function Headline({ parts: { figure, unit }, width }: { parts: ValueParts; width: number }): ReactNode {
  const { textScale } = useLayout();
  const largestWithin = (room: number, sizes?: number): (typeof LETTER_WIDTHS)[number] | undefined =>
    LETTER_WIDTHS.slice(0, sizes).find((letter) => figure.length * letter.width * textScale <= room);
  const fitting =
    largestWithin(width - (unit.length + 1) * UNIT_LETTER_WIDTH * textScale, SIZES_BESIDE_UNIT) ?? largestWithin(width);
  return (
    <PassThrough accessible style={styles.line}>
      <Text variant={fitting?.variant ?? 'label'}>{figure}</Text>
      {unit !== '' && (
        <Text variant="medium" tone="faint" numberOfLines={1}>
          {unit}
        </Text>
      )}
    </PassThrough>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs + 2 },
});
