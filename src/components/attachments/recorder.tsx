import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import { MAX_VOICE_MINUTES, playTime } from '@/lib/attachments/content';
import { clamp } from '@/lib/numbers/clamp';
import type { Recording } from '@/platform/voice/types';

const LONGEST = MAX_VOICE_MINUTES * 60;
const TICK = 100;
const SILENCE = -60;
const BARS = 40;
const BAR = { width: 3, tallest: 26 };

interface RecorderProps {
  recording: Recording;
  onKeep(): void;
  onDiscard(): void;
}

/** A recording under way, with its time and loudness. At the limit it stops and is kept. */
export function Recorder({ recording, onKeep, onDiscard }: RecorderProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [{ seconds, levels }, setHeard] = useState({ seconds: 0, levels: Array<number>(BARS).fill(0) });

  useEffect(() => {
    const timer = setInterval(() => {
      const now = recording.progress();
      const level = clamp(1 - now.decibels / SILENCE, 0, 1);
      if (now.seconds >= LONGEST) onKeep();
      else setHeard((heard) => ({ seconds: now.seconds, levels: [...heard.levels.slice(1), level] }));
    }, TICK);
    return () => clearInterval(timer);
  }, [recording, onKeep]);

  return (
    <Row gap="sm" role="group" aria-label={t('attachments.recording')} style={styles.recorder}>
      <IconButton kind="danger" icon="trash-outline" label={t('attachments.discardRecording')} onPress={onDiscard} />
      <Row fill style={styles.wave}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: Math.max(BAR.width, level * BAR.tallest) }]} />
        ))}
      </Row>
      <Text variant="label" role="timer" tabular>
        {`${playTime(Math.floor(seconds))} / ${playTime(LONGEST)}`}
      </Text>
      <Button kind="destructive" size="small" icon="stop" label={t('attachments.stop')} onPress={onKeep} />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  recorder: { padding: SPACE.xs, borderRadius: RADIUS.card, backgroundColor: theme.danger.wash },
  wave: { justifyContent: 'flex-end', gap: 2, overflow: 'hidden' },
  bar: { width: BAR.width, borderRadius: RADIUS.round, backgroundColor: theme.danger.graphic },
}));
