import type { ReactNode } from 'react';

import type { ValueParts } from '@/lib/units/format';

import { Text, type TextProps } from './text';

/** A bold value with its unit small beside it. */
export function Figure({ parts, variant = 'strong', ...props }: TextProps & { parts: ValueParts }): ReactNode {
  return (
    <Text variant={variant} numberOfLines={1} {...props}>
      {parts.figure}
      {parts.unit !== '' && (
        <Text
          variant={variant === 'figure' || variant === 'heading' || variant === 'title' ? 'medium' : 'fine'}
          tone="faint"
        >
          {` ${parts.unit}`}
        </Text>
      )}
    </Text>
  );
}
