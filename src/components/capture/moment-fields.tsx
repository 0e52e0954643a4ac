import type { ReactNode } from 'react';

import { Column, Text } from '@/components/ui';
import { FieldPair } from '@/components/ui/field-pair';
import { WallTimeField } from '@/components/ui/wall-time-field';
import { useServices } from '@/context/app';
import { useT } from '@/hooks';
import { describeZone, isFromAnotherZone, withWallTime } from '@/lib/capture/moments';
import { wallTime, type Moment } from '@/lib/time/days';
import { isFuture } from '@/lib/time/future';

interface MomentFieldsProps {
  moment: Moment;
  /** The moment before any edit, which decides the time zone. */
  original: Moment;
  /** For an entry whose value is its time. */
  dateOnly?: boolean;
  onChange(moment: Moment): void;
}

export function MomentFields({ moment, original, dateOnly, onChange }: MomentFieldsProps): ReactNode {
  const t = useT();
  const { clock } = useServices();
  const shared = { value: wallTime(moment), onChange: (wall: number) => onChange(withWallTime(original, wall, clock)) };
  return (
    <Column gap="xs">
      <FieldPair>
        <WallTimeField {...shared} fill part="date" label={t('capture.date')} />
        {!dateOnly && <WallTimeField {...shared} fill part="time" label={t('capture.time')} />}
      </FieldPair>
      {isFromAnotherZone(original, clock) && (
        <Text variant="fine">{t('capture.otherZone', { zone: describeZone(moment) })}</Text>
      )}
      {isFuture(moment.at, clock) && (
        <Text variant="label" tone="warning" role="status">
          {t('common.future.warning')}
        </Text>
      )}
    </Column>
  );
}
