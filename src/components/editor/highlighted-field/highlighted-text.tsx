import { Fragment, type ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/text';

import type { HighlightedFieldProps } from './types';

type HighlightedTextProps = Pick<HighlightedFieldProps, 'value' | 'highlights'> &
  Pick<TextProps, 'style'> & {
    emphasis: TextProps['style'];
  };

export function HighlightedText({ value, highlights, style, emphasis }: HighlightedTextProps): ReactNode {
  return (
    <Text style={style}>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={index}>
          {value.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text tone="tint" style={emphasis}>
            {value.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {value.slice(highlights.at(-1)?.end ?? 0)}
    </Text>
  );
}
