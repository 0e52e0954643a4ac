import type { ReactNode } from 'react';

import { KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import type { ControlProps } from '@/components/kinds/types';
import { Button, Chip } from '@/components/ui';
import { useServices } from '@/context/app';
import { momentNow } from '@/lib/time/days';
import { isoTimeOfDay, timeOfDay } from '@/lib/time/time-of-day';

export function NowButton({ onInput, context, asChip }: ControlProps & { asChip?: boolean }): ReactNode {
  const { clock } = useServices();
  const now = (): string => isoTimeOfDay(timeOfDay(momentNow(clock)));
  const press = { ...KEEP_FIELD_FOCUS, label: context.t('capture.now'), onPress: () => onInput(now()) };
  return asChip ? <Chip {...press} text={press.label} /> : <Button {...press} />;
}
