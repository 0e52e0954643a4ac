import type { ReactNode } from 'react';

import { Chip, Row } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { knownIcon } from '@/constants/icons';
import type { LogItem } from '@/db/repos/day-log';
import { useCalendar, useFormatContext, useTheme } from '@/hooks';
import { pairIn } from '@/lib/checkins/pairs';
import type { Day } from '@/lib/time/days';
import { startCheckin } from '@/operations/open-checkin';

/** The check-ins that a day hasn't had yet, each a button that starts it for that day. */
export function DayCheckins({ day, log }: { day: Day; log: readonly LogItem[] }): ReactNode {
  const theme = useTheme();
  const { t, catalog } = useFormatContext();
  const { today } = useCalendar();
  const doneIds = log.flatMap(({ owner }) => ('checkinId' in owner ? owner.checkinId : []));
  // A pair has its own row above.
  const waiting = catalog.checkins.filter(({ id }) => !doneIds.includes(id) && !pairIn(catalog, id));
  if (waiting.length === 0) return null;
  return (
    <Section title={t('common.pages.checkins')}>
      <Row gap="sm" wrap>
        {waiting.map(({ id, name, icon }) => (
          <Chip
            key={id}
            text={name}
            label={t('checkins.startNamed', { name })}
            icon={knownIcon(icon)}
            accent={theme.tint}
            onPress={() => startCheckin(id, day === today ? undefined : day)}
          />
        ))}
      </Row>
    </Section>
  );
}
