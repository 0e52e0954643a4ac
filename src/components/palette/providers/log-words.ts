import type { PaletteItem, Search } from '@/components/palette/types';
import type { Moment } from '@/lib/time/days';
import { isFuture } from '@/lib/time/future';

interface Log {
  name: string;
  value: string;
  when: string;
  note?: string | null;
  moment?: Moment;
}

/** What a row says of something that Enter would log, to a tracker or to a check-in. */
export function describeLog(
  { app, format: { t } }: Search,
  { name, value, when, note, moment }: Log,
): Pick<PaletteItem, 'title' | 'detail' | 'warning'> {
  return {
    title: t('palette.log', { value, tracker: name }),
    detail: note ? `${when} · ${t('palette.withNote', { note })}` : when,
    warning: moment && isFuture(moment.at, app.store.clock) ? t('common.future.warning') : undefined,
  };
}
