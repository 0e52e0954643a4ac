import { Fragment, type ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui';
import { themedStyles } from '@/hooks';

import type { HighlightedFieldProps } from './types';

type HighlightedTextProps = Pick<HighlightedFieldProps, 'value' | 'highlights'> &
  Pick<TextProps, 'style'> & {
    emphasis: TextProps['style'];
  };

export function HighlightedText({ value, highlights, style, emphasis }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text style={style}>
      {highlights.map(({ start, end, faulty }, index) => (
        <Fragment key={index}>
          {value.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text tone={faulty ? 'danger' : 'tint'} style={[emphasis, faulty ? styles.faulty : styles.understood]}>
            {/* A bare string could gain direction marks, and on a phone this is the input's own value. */}
            <>{value.slice(start, end)}</>
          </Text>
        </Fragment>
      ))}
      {value.slice(highlights.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  understood: { backgroundColor: theme.tint.wash },
  faulty: { backgroundColor: theme.danger.wash, textDecorationLine: 'underline' },
}));
