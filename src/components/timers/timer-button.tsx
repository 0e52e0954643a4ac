import type { ReactNode } from 'react';

import { runCommand } from '@/commands/run';
import { Button, type ButtonProps } from '@/components/ui';
import { useT } from '@/hooks';
import { useIsTiming } from '@/hooks/use-timers';
import type { Tracker } from '@/lib/catalog/types';

/** Starts the tracker's timer, or stops it if it is running. */
export function TimerButton({ tracker, ...button }: Partial<ButtonProps> & { tracker: Tracker }): ReactNode {
  const t = useT();
  const running = useIsTiming(tracker.id);
  return (
    <Button
      kind="outlined"
      icon={running ? 'stop' : 'play'}
      label={t(running ? 'timers.stopTimer' : 'timers.startTimer')}
      command="timer.toggle"
      onPress={() => runCommand('timer.toggle', { trackerId: tracker.id })}
      {...button}
    />
  );
}
