import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { holdsRightToLeft } from '@/lib/text/direction';
import { shownName } from '@/lib/text/names';

import { Text, type TextProps } from './text';

/** A long name's start, and a last word that is short enough to keep whole. */
const START_AND_END = /^(.{8,})( \S{1,9})$/u;
const LEAST_START = '2.5em';
const CUT = { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'pre' } as const;

/** A name on one line. Short of room it loses its middle, because long names tend to differ at the end. */
export function Name({ children, style, ...text }: TextProps & { children: string }): ReactNode {
  const name = shownName(children);
  const [, start, end] = START_AND_END.exec(name) ?? [];
  if (Platform.OS !== 'web' || !end || holdsRightToLeft(name)) {
    return (
      <Text {...text} numberOfLines={1} {...(Platform.OS !== 'web' && { ellipsizeMode: 'middle' })} style={style}>
        {name}
      </Text>
    );
  }
  // CSS can only cut the end of a text, so the last word is a second one that gives way last.
  return (
    <Text {...text} aria-label={text.level ? name : undefined} style={[style, styles.inTwo]}>
      <span style={CUT}>{start}</span>
      <span style={{ ...CUT, flexShrink: 0, maxWidth: `calc(100% - ${LEAST_START})` }}>{end}</span>
    </Text>
  );
}

const styles = StyleSheet.create({ inTwo: { display: 'flex', overflow: 'hidden' } });
