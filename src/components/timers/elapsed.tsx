import { useCallback, useSyncExternalStore, type ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui';
import { useServices } from '@/context/app';
import { elapsedOf, type Timer } from '@/lib/timers';
import { formatElapsed, SECOND } from '@/lib/timers/rules';
import { watchTime } from '@/lib/time/watch';

/** The only part of the app that is drawn again each second. */
export function Elapsed({ timer, ...text }: TextProps & { timer: Timer }): ReactNode {
  const services = useServices();
  const { at, pausedAt, pausedFor } = timer;
  const eachSecond = useCallback(
    (tick: () => void) => (pausedAt === null ? watchTime(services, tick, SECOND, at + pausedFor) : () => undefined),
    [services, at, pausedAt, pausedFor],
  );
  const shown = useSyncExternalStore(eachSecond, () => formatElapsed(elapsedOf(timer, services.clock.now())));
  return (
    <Text role="timer" tabular numberOfLines={1} {...text}>
      {shown}
    </Text>
  );
}
