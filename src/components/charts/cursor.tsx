import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { themedStyles } from '@/hooks';
import type { ChartModel, Drawing, Position, Reading, Spot } from '@/lib/charts/model';
import { readingAfterKey, readingAt } from '@/lib/charts/seek';
import { readingText } from '@/lib/charts/words';
import { clamp } from '@/lib/numbers/clamp';
import type { DayRange } from '@/lib/time/days';

import { Readout } from './readout';
import { ScrubArea } from './scrub-area';

interface CursorProps {
  model: ChartModel;
  drawing: Drawing;
  summary: string;
  width: number;
  /** How much larger the plot is than its drawing. */
  growth: number;
  /** On a card a tap opens the tracker. Elsewhere it places the cursor. */
  opensOnTap: boolean;
  onOpen(reading?: Reading): void;
  /** For a chart that a drag can zoom. */
  zoom?: { nameOf(days: DayRange): string; onZoom(days: DayRange): void };
}

const DOT = 13;
const RING_GAP = 2.5;

function Highlight({ spot, rule, growth }: { spot: Spot; rule: Drawing['rule']; growth: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.highlight, { transform: [{ scale: growth }] }]}>
      {rule && <View style={[styles.rule, { left: spot.x - 0.5, top: rule.top, height: rule.bottom - rule.top }]} />}
      {spot.boxes?.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          style={[
            styles.ring,
            {
              left: x,
              top: y,
              width: width + 2 * RING_GAP,
              height: height + 2 * RING_GAP,
              borderRadius: Math.min(height / 4, RADIUS.sm) + RING_GAP,
            },
          ]}
        />
      ))}
      {spot.dots?.map(({ x, y, color }, index) => (
        <View key={index} style={[styles.dot, { left: x, top: y, backgroundColor: color }]} />
      ))}
    </View>
  );
}

/** Lies over a plot and holds the only state that scrubbing changes, so the plot is never drawn again for it. */
export function Cursor({ model, drawing, summary, width, growth, opensOnTap, onOpen, zoom }: CursorProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const [place, setPlace] = useState<number | null>(null);
  const [swept, setSwept] = useState<{ days: DayRange; left: number; width: number }>();
  const index = place !== null && place < drawing.spots.length ? place : null;
  const spot = index === null ? undefined : drawing.spots[index];
  const reading = index === null ? undefined : model.reading(index);
  const text = reading ? readingText(reading) : '';

  const under = ({ x, y }: Position): number | null => readingAt(drawing, { x: x / growth, y: y / growth });

  const scrub = (at: Position): void => {
    const next = under(at);
    if (next !== index) haptics('tick');
    setPlace(next);
  };

  const tap = (at: Position): void => {
    if (opensOnTap) onOpen();
    else if (under(at) === index) setPlace(null);
    else scrub(at);
  };

  // A click can come before the cursor has been drawn under it.
  const open = (at?: Position): void => {
    const chosen = at ? under(at) : index;
    onOpen(opensOnTap || chosen === null ? undefined : model.reading(chosen));
  };

  const { slots } = model;
  const { timeAxis } = drawing;
  const sweep = (from: Position, to: Position, isDone: boolean): void => {
    if (!zoom || !slots || !timeAxis) return;
    const pitch = timeAxis.width / slots.length;
    const ends = [from, to].map(({ x }) => clamp(Math.floor((x / growth - timeAxis.x) / pitch), 0, slots.length - 1));
    const [first, last] = [Math.min(...ends), Math.max(...ends)];
    const days = { from: slots[first].from, to: slots[last].to };
    setSwept(
      isDone
        ? undefined
        : { days, left: (timeAxis.x + first * pitch) * growth, width: (last - first + 1) * pitch * growth },
    );
    // A hand that slips during a click stays within one day.
    if (isDone) return days.from < days.to ? zoom.onZoom(days) : open(to);
  };

  const leave = (): void => {
    setPlace(null);
    setSwept(undefined);
  };

  const takeKey = (key: string): boolean => {
    const next = readingAfterKey(drawing, index, key);
    const dismisses = key === 'Escape' && index !== null;
    if (dismisses) leave();
    else if (next !== null) setPlace(next);
    if (key === 'Enter') onOpen(reading);
    return next !== null || dismisses || key === 'Enter';
  };

  return (
    <>
      <ScrubArea
        summary={summary}
        readingCount={drawing.spots.length}
        current={index === null ? null : { index, text }}
        onScrub={scrub}
        onTap={tap}
        onKey={takeKey}
        onOpen={open}
        onLeave={leave}
        onSweep={zoom && slots && sweep}
      />
      {swept && zoom && (
        <>
          <View
            style={[styles.swept, { left: swept.left, width: swept.width, height: (timeAxis?.height ?? 0) * growth }]}
          />
          <Readout
            text={zoom.nameOf(swept.days)}
            above={{ x: swept.left + swept.width / 2, y: SPACE.lg }}
            plotWidth={width}
          />
        </>
      )}
      {spot && !swept && (
        <>
          <Highlight spot={spot} rule={drawing.rule} growth={growth} />
          <Readout
            text={text}
            above={{ x: spot.x * growth, y: (drawing.rule ? drawing.rule.top + SPACE.sm : spot.y) * growth }}
            plotWidth={width}
            onOpen={reading?.range && (() => onOpen(reading))}
          />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  // This view has no size, so it scales from the plot's top left corner.
  highlight: { position: 'absolute', left: 0, top: 0 },
  rule: { position: 'absolute', pointerEvents: 'none', width: 1, backgroundColor: theme.fieldLine },
  swept: {
    position: 'absolute',
    top: 0,
    pointerEvents: 'none',
    borderRadius: RADIUS.xs,
    opacity: 0.18,
    backgroundColor: theme.tint.graphic,
  },
  ring: { position: 'absolute', pointerEvents: 'none', margin: -RING_GAP, borderWidth: 1.5, borderColor: theme.text },
  dot: {
    position: 'absolute',
    pointerEvents: 'none',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.card,
  },
}));
