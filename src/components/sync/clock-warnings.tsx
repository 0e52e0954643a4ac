import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useServices } from '@/context/app';
import { notify, useNotice } from '@/context/notices';
import { readPreference, setPreference, type Preference } from '@/context/preferences';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';
import type { Translate } from '@/lib/text/problem';
import { DAY, HOUR, MINUTE } from '@/lib/time/days';
import { clockWarnings, type ClockWarning } from '@/sync/devices';
import { hasPassed } from '@/sync/limits';

const SPANS = [
  ['year', 365 * DAY],
  ['month', 30 * DAY],
  ['day', DAY],
  ['hour', HOUR],
] as const;

/** By device id, when the user was last told of its clock. */
const CLOCKS_TOLD: Preference<Partial<Record<string, number>>> = { name: 'clocksTold', initial: {} };
const TELL_AGAIN_AFTER = 7 * DAY;

/** "The clock on Tablet is about 1 year ahead of this device’s." */
function describeWarning(t: Translate, { name, clockOffset, isOurs }: ClockWarning): string {
  const size = Math.abs(clockOffset);
  // A file takes a while to arrive, so a clock that is a day ahead measures a little less.
  const [unit, length] = SPANS.find(([, span]) => size >= span * 0.9) ?? (['minute', MINUTE] as const);
  const span = t(`sync.clock.spans.${unit}`, { count: Math.round(size / length) });
  return t(`sync.clock.${isOurs ? 'ours' : 'theirs'}.${clockOffset > 0 ? 'ahead' : 'behind'}`, { name, span });
}

export function ClockWarnings(): ReactNode {
  const t = useT();
  return clockWarnings(useSync(({ devices }) => devices)).map((warning) => (
    <Banner
      key={warning.id}
      tone="warning"
      icon="time"
      title={describeWarning(t, warning)}
      text={t(`sync.clock.${warning.isOurs ? 'ours' : 'theirs'}.advice`)}
    />
  ));
}

/** Tells the user of a wrong clock. It never replaces a visible notice. */
export function ClockNotice(): null {
  const t = useT();
  const { clock } = useServices();
  const devices = useSync((state) => state.devices);
  const inSettings = usePathname() === '/settings/sync';
  const barIsFree = useNotice(({ notice }) => notice === null);
  useEffect(() => {
    const told = readPreference(CLOCKS_TOLD);
    const warning = clockWarnings(devices).find(({ id }) => hasPassed(TELL_AGAIN_AFTER, told[id] ?? 0, clock.now()));
    if (!warning || !barIsFree) return;
    setPreference(CLOCKS_TOLD, { ...told, [warning.id]: clock.now() });
    const action = { label: t('sync.details'), run: () => router.navigate('/settings/sync') };
    if (!inSettings) notify({ text: describeWarning(t, warning), failure: true, action });
  }, [devices, barIsFree, inSettings, clock, t]);
  return null;
}
