import type { ReactNode } from 'react';
import Svg, { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILY } from '@/components/ui/font';
import { TextBox } from '@/components/ui/primitives';
import { useTheme } from '@/hooks';
import { LABEL_ROW, LABEL_SIZE } from '@/lib/charts/labels';
import type { Drawing, Label } from '@/lib/charts/model';

import { Marks } from './marks';

/** From the middle of a line of text to its baseline, as a share of its size. */
const BASELINE = 0.35;
const BEYOND_SIMPLE_ALPHABETS = /[^ -\u058f\u2000-\u22ff]/;

/** Phones draw SVG text letter by letter, which breaks Arabic and emoji. Centred labels never hold user text. */
const needsShaping = ({ text, anchor }: Label): boolean => anchor !== 'middle' && BEYOND_SIMPLE_ALPHABETS.test(text);

const sizeOf = ({ strong }: Label): number => (strong ? LABEL_SIZE.strong : LABEL_SIZE.axis);

/** `width` is on screen, where the drawing is magnified by `growth`. */
export function Plot({ drawing, width, growth }: { drawing: Drawing; width: number; growth: number }): ReactNode {
  const theme = useTheme();
  const { height, marks, labels } = drawing;
  const colorOf = ({ color, strong }: Label): string => color ?? (strong ? theme.text : theme.faint);
  return (
    <>
      <Svg width={width} height={height * growth} viewBox={`0 0 ${width / growth} ${height}`} aria-hidden>
        <Marks marks={marks} />
        {labels.map(
          (label, index) =>
            !needsShaping(label) && (
              <SvgText
                key={index}
                x={label.x}
                y={label.y + sizeOf(label) * BASELINE}
                textAnchor={label.anchor}
                fill={colorOf(label)}
                fontFamily={FONT_FAMILY}
                fontSize={sizeOf(label)}
                fontWeight="500"
              >
                {label.text}
              </SvgText>
            ),
        )}
      </Svg>
      {labels.filter(needsShaping).map((label, index) => (
        <TextBox
          key={index}
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            position: 'absolute',
            top: (label.y - LABEL_ROW / 2) * growth,
            ...(label.anchor === 'start' ? { left: label.x * growth } : { right: width - label.x * growth }),
            color: colorOf(label),
            fontFamily: FONT_FAMILY,
            fontSize: sizeOf(label) * growth,
            fontWeight: '500',
            lineHeight: LABEL_ROW * growth,
          }}
        >
          {label.text}
        </TextBox>
      ))}
    </>
  );
}
