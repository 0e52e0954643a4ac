import { range } from 'd3-array';
import type { ReactNode } from 'react';

import { Elapsed } from '@/components/timers/elapsed';
import { Icon, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { textSize } from '@/constants/text-size';
import { ON_FILL, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/hooks';
import { useRunningTimers } from '@/hooks/use-timers';
import type { CellLook } from '@/lib/week/cells';

import { TICK_AREA } from './sheet-pointer';

const MARK = 26;
const LONGEST_LARGE_TEXT = 10;
const LONGEST_PADDED_TEXT = 8;
const MOST_PIPS = 4;

interface FaceProps {
  look: CellLook;
  color: string;
  roomy: boolean;
}

function Mark({ look: { mark, tone }, color }: Omit<FaceProps, 'roomy'>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const accent = theme.accent(color);
  return (
    <Box
      dataSet={TICK_AREA}
      style={[styles.mark, mark === 'open' && styles.open, mark === 'tick' && { backgroundColor: accent.fill }]}
    >
      {(mark === 'tick' || mark === 'free') && (
        <Icon name="checkmark" size={17} color={mark === 'tick' ? ON_FILL : accent.graphic} />
      )}
      {mark === 'cross' && <Icon name="close" size={17} color={tone === 'over' ? theme.danger.text : theme.faint} />}
      {mark === 'dot' && <Box style={styles.pip} />}
    </Box>
  );
}

/** A cell's mark or value. A goal that was met has the tracker's colour behind it. */
export function CellFace({ look, color, roomy }: FaceProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { mark, tone } = look;
  const short = roomy ? undefined : look.short;
  const text = short ?? look.text;
  if (mark) return <Mark look={look} color={color} />;
  if (text === undefined) return null;
  const accent = tone === 'met' ? theme.accent(color) : tone === 'over' ? theme.danger : undefined;
  const isLarge = roomy && text.length <= LONGEST_LARGE_TEXT;
  return (
    <Text
      variant={accent ? 'label' : 'small'}
      tone={tone === 'faint' ? 'supporting' : tone === 'over' ? 'danger' : 'text'}
      numberOfLines={!short && /\s/.test(text) ? 2 : 1}
      center
      style={[
        styles.value,
        isLarge ? styles.large : styles.small,
        accent && { backgroundColor: accent.wash },
        accent && isLarge && (text.length <= LONGEST_PADDED_TEXT ? styles.padded : styles.snug),
      ]}
    >
      {text}
    </Text>
  );
}

/** A dot for each of a cell's entries, under its total. */
export function Pips({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.pips}>
      {range(Math.min(count, MOST_PIPS)).map((index) => (
        <Box key={index} style={styles.pip} />
      ))}
    </Box>
  );
}

export function TimerFace({ trackerId, roomy }: { trackerId: string; roomy: boolean }): ReactNode {
  const theme = useTheme();
  const running = useRunningTimers().find(({ tracker }) => tracker.id === trackerId);
  if (!running) return null;
  const color = theme.accent(running.tracker.color).text;
  return (
    <Row gap="xs">
      {roomy && <Icon name="stopwatch" size={13} color={color} />}
      <Elapsed timer={running.timer} variant={roomy ? 'label' : 'fine'} color={color} />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  mark: { width: MARK, height: MARK, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
  open: { borderWidth: 1.5, borderColor: theme.fieldLine },
  value: { maxWidth: '96%', minWidth: 30, paddingVertical: SPACE.xs, borderRadius: RADIUS.sm, overflow: 'hidden' },
  large: textSize(14, 17),
  small: textSize(12, 14),
  padded: { paddingHorizontal: SPACE.sm - 1 },
  snug: { paddingHorizontal: 3 },
  pips: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  pip: { width: 3, height: 3, borderRadius: RADIUS.round, backgroundColor: theme.fieldLine },
}));
