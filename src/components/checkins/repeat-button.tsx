import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui';
import { useApp } from '@/context/app';
import { useCatalog, useFormatContext, useLiveQuery } from '@/hooks';
import type { Checkin } from '@/lib/checkins/checkins';
import { describeSet, repeatOf } from '@/lib/checkins/logged';
import { pairIn } from '@/lib/checkins/pairs';
import { logSetNow } from '@/operations/sets';
import { lastCheckinQuery } from '@/queries/checkins';

interface RepeatButtonProps extends Pick<ButtonProps, 'size'> {
  checkin: Checkin;
  onLogged?(): void;
}

function LastSet({ checkin, size, onLogged }: RepeatButtonProps): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const pastCheckin = useLiveQuery(lastCheckinQuery(checkin.id)).data;
  const set = pastCheckin && repeatOf(format, checkin, pastCheckin);
  if (!set) return null;
  return (
    <Button
      size={size}
      icon="repeat"
      label={format.t('sets.log.repeat', { value: describeSet(format, set) })}
      onPress={() => void logSetNow(app, set).then((logged) => logged && onLogged?.())}
    />
  );
}

/** Logs a workout's last set again. Other check-ins get no button. */
export function RepeatButton(props: RepeatButtonProps): ReactNode {
  return pairIn(useCatalog(), props.checkin.id)?.notation === 'times' && <LastSet {...props} />;
}
