import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { holdsRightToLeft } from '@/lib/text/direction';
import { graphemesOf } from '@/lib/text/letters';
import { shownName } from '@/lib/text/names';

import { Text, type TextProps } from './text';

const SURE_TO_FIT = 12;
const LETTERS_KEPT = 6;

/** A name on one line. Short of room it loses its middle, because long names tend to differ at the end. */
export function Name({ children, style, ...text }: TextProps & { children: string }): ReactNode {
  const name = shownName(children);
  const letters = graphemesOf(name);
  if (Platform.OS !== 'web' || letters.length <= SURE_TO_FIT || holdsRightToLeft(name)) {
    return (
      <Text {...text} numberOfLines={1} {...(Platform.OS !== 'web' && { ellipsizeMode: 'middle' })} style={style}>
        {name}
      </Text>
    );
  }
  // CSS can only cut the end of a text, so the last letters are a second one that never shrinks.
  return (
    <Text {...text} aria-label={text.level ? name : undefined} style={[style, styles.inTwo]}>
      <span style={{ overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'pre' }}>
        {letters.slice(0, -LETTERS_KEPT).join('')}
      </span>
      <span style={{ whiteSpace: 'pre' }}>{letters.slice(-LETTERS_KEPT).join('')}</span>
    </Text>
  );
}

const styles = StyleSheet.create({ inTwo: { display: 'flex', overflow: 'hidden' } });
