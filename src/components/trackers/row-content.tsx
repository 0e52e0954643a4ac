import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import { Sparkline } from '@/components/charts/sparkline';
import { onceLoaded } from '@/components/startup/deferred';
import { Column, Figure, IconTile, Row, Text } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { textSize } from '@/constants/text-size';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useCatalog } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { listedName } from '@/lib/checkins/pairs';
import { hasSetting, holdsText } from '@/lib/kinds';
import { capturesAnything } from '@/lib/trackers/overview';

import { useGlance, type Glance } from './use-glance';

const CaptureBadge = onceLoaded('CaptureBadge');

export const ROW_HEIGHT = 62;
const SPARKLINE = { width: 56, height: 24 };
const LETTER_WIDTH = 9.3;
const DIGIT_WIDTH = 8.75;
const LEAST_VALUE_WIDTH = 74;
/** The width that a row's name and value share. */
const ROOM = { usual: 192, narrow: 152 };

const countIn = (word: string, letters: RegExp): number => word.match(letters)?.length ?? 0;

/** The longest word's length in letters, weighted for wide and narrow ones. */
const longestWord = (text: string): number =>
  Math.max(
    ...text.split(' ').map((word) => word.length + countIn(word, /[mw]/gi) * 0.6 - countIn(word, /[ilt]/g) * 0.35),
  );

/** Enough width for the longest word or half of the name, so that it wraps between words onto two lines. */
const roomForName = (name: string): number => Math.max(name.length / 2, longestWord(name), 8) * LETTER_WIDTH;

function RowBody({ tracker, name, glance }: { tracker: Tracker; name: string; glance: Glance | undefined }): ReactNode {
  const styles = useStyles();
  const { narrow, cramped, textScale } = useLayout();
  const color = !glance?.isBlank && glance?.latest?.color;
  const isWords = holdsText(tracker) || hasSetting(tracker, 'options');
  const nameWidth = roomForName(name);
  const numberWidth = isWords ? 0 : longestWord(glance?.value.figure ?? '') * DIGIT_WIDTH;
  const stacked = cramped || nameWidth + Math.max(numberWidth, LEAST_VALUE_WIDTH) > (narrow ? ROOM.narrow : ROOM.usual);
  const beside =
    numberWidth > LEAST_VALUE_WIDTH
      ? { width: numberWidth * textScale }
      : [
          styles.usualValue,
          textScale > 1 && (narrow ? styles.largeValue : { minWidth: LEAST_VALUE_WIDTH * textScale }),
        ];
  const value = glance?.hasValue && (
    <Column style={!stacked && [styles.value, beside]}>
      <Row gap="xs" style={styles.figure}>
        {color ? <Box style={[styles.swatch, { backgroundColor: color }]} /> : null}
        <Figure
          parts={glance.value}
          variant={holdsText(tracker) ? 'small' : glance.isBlank ? 'medium' : 'strong'}
          tone={glance.isBlank ? 'faint' : undefined}
          numberOfLines={2}
          style={[styles.shrinks, !stacked && !isWords && styles.toEnd]}
        />
      </Row>
    </Column>
  );
  return (
    <Row gap="sm" style={styles.content}>
      <IconTile icon={tracker.icon} color={tracker.color} />
      <Column fill style={styles.words}>
        <Row gap="sm">
          <Text variant="strong" fill style={[styles.name, !stacked && { minWidth: nameWidth * textScale }]}>
            {name}
          </Text>
          {!stacked && glance?.buckets.some(({ value }) => value !== null) && (
            <Box style={styles.sparklineSlot}>
              <Box style={styles.firstLine} />
              <Box style={styles.latestDays}>
                <Sparkline tracker={tracker} buckets={glance.buckets} {...SPARKLINE} />
              </Box>
            </Box>
          )}
          {!stacked && value}
        </Row>
        {stacked && value}
        <Row wrap style={styles.facts}>
          {capturesAnything(tracker) && <CaptureBadge tracker={tracker} compact />}
          {glance?.badge !== undefined && (
            <Text variant="fine" style={[styles.badge, glance.warns && styles.warning]}>
              {glance.badge}
            </Text>
          )}
          {glance?.standing && (
            <Text
              variant="fine"
              tone={glance.standing.tone === 'faint' ? 'supporting' : glance.standing.tone}
              style={styles.fact}
            >
              {`${glance.standing.text} ·`}
            </Text>
          )}
          <Text variant="fine" numberOfLines={2} style={styles.fact}>
            {glance?.when ?? ' '}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

/** Props are compared deeply, because every catalog change reaches all rows but affects few of them. */
const MemoizedContent = memo(RowBody, dequal);

export function TrackerRowContent({ tracker }: { tracker: Tracker }): ReactNode {
  return <MemoizedContent tracker={tracker} name={listedName(useCatalog(), tracker)} glance={useGlance(tracker)} />;
}

const useStyles = themedStyles((theme) => ({
  content: { minHeight: ROW_HEIGHT, paddingVertical: SPACE.sm },
  words: { marginLeft: SPACE.xs, gap: 2 },
  name: textSize(15, 19),
  facts: { columnGap: SPACE.xs },
  fact: { flexShrink: 1 },
  badge: {
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.xs,
    color: theme.supporting,
    backgroundColor: theme.inset,
    overflow: 'hidden',
  },
  warning: { color: theme.warning.text, backgroundColor: theme.warning.wash },
  // When space is tight, the sparkline clips its oldest days and then disappears. It absorbs all the shrinking, so that
  // the value doesn't wrap or get cut off.
  sparklineSlot: { ...SPARKLINE, flexShrink: 100_000, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  firstLine: { height: SPARKLINE.height },
  latestDays: { flexGrow: 1, width: SPARKLINE.width / 3, alignItems: 'flex-end', overflow: 'hidden' },
  value: { alignItems: 'flex-end' },
  usualValue: { flexShrink: 1, minWidth: LEAST_VALUE_WIDTH, maxWidth: '50%' },
  largeValue: { maxWidth: '60%' },
  figure: { maxWidth: '100%' },
  shrinks: { flexShrink: 1, lineHeight: textSize(15, 19).lineHeight },
  toEnd: { textAlign: 'right' },
  swatch: { width: 14, height: 14, borderRadius: RADIUS.round, borderWidth: 1, borderColor: theme.strongLine },
}));
