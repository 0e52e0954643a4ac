import type { ReactNode } from 'react';

import { KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import type { ControlProps } from '@/components/kinds/types';
import { Button } from '@/components/ui';
import { useServices } from '@/context/app';
import { momentNow } from '@/lib/time/days';
import { isoTimeOfDay, timeOfDay } from '@/lib/time/time-of-day';

export function NowButton({ onInput, context }: ControlProps): ReactNode {
  const { clock } = useServices();
  const now = (): string => isoTimeOfDay(timeOfDay(momentNow(clock)));
  return <Button {...KEEP_FIELD_FOCUS} label={context.t('capture.now')} onPress={() => onInput(now())} />;
}
