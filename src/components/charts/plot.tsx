import type { ReactNode } from 'react';
import Svg, { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILY } from '@/components/ui/font';
import { useTheme } from '@/hooks/use-theme';
import { LABEL_SIZE } from '@/lib/charts/labels';
import type { Drawing } from '@/lib/charts/model';

import { Marks } from './marks';

/** From the middle of a line of text to its baseline, as a share of its size. */
const BASELINE = 0.35;

export function Plot({ drawing, width }: { drawing: Drawing; width: number }): ReactNode {
  const theme = useTheme();
  return (
    <Svg width={width} height={drawing.height} aria-hidden>
      <Marks marks={drawing.marks} />
      {drawing.labels.map(({ text, x, y, anchor, color, strong }, index) => {
        const size = strong ? LABEL_SIZE.strong : LABEL_SIZE.axis;
        return (
          <SvgText
            key={index}
            x={x}
            y={y + size * BASELINE}
            textAnchor={anchor}
            fill={color ?? (strong ? theme.text : theme.faint)}
            fontFamily={FONT_FAMILY}
            fontSize={size}
            fontWeight="500"
          >
            {text}
          </SvgText>
        );
      })}
    </Svg>
  );
}
