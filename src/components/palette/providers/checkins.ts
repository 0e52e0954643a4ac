import type { PaletteProvider } from '@/components/palette/types';
import { checkinsOf, findCheckin, trackersOf, type CheckinSession } from '@/lib/checkins/checkins';
import { excerptOf, holdsWords, type Found } from '@/lib/text/search';
import { describeWhen } from '@/lib/time/describe';
import { openSession, startCheckin } from '@/operations/open-checkin';

import { matching } from './matching';

const MOST_FOUND = 5;
export const MOST_NOTES = 10;

export const findCheckins: PaletteProvider = ({ query, format: { t, catalog } }) => ({
  title: t('common.pages.checkins'),
  items: (query ? matching(checkinsOf(catalog), query, ({ name }) => name) : [])
    .slice(0, MOST_FOUND)
    .map((checkin) => ({
      id: `checkin-${checkin.id}`,
      icon: checkin.icon,
      title: checkin.name,
      detail: `${t('checkins.start')} · ${t('common.trackers', { count: trackersOf(catalog, checkin).length })}`,
      run: () => startCheckin(checkin.id),
    })),
});

export const findCheckinNotes: PaletteProvider = ({ query, sessions, format, calendar }) => ({
  title: format.t('palette.groups.checkinNotes'),
  items: sessions.flatMap((session: Found<CheckinSession>) => {
    const checkin = findCheckin(format.catalog, session.checkinId);
    const words = [session.note, session.attached].filter(Boolean).join(' · ');
    if (!checkin || !holdsWords(words, query)) return [];
    return {
      id: `session-${session.id}`,
      icon: checkin.icon,
      title: words,
      excerpt: excerptOf(words, query),
      detail: `${checkin.name} · ${describeWhen(format, session, calendar)}`,
      run: () => openSession(session.id),
    };
  }),
});
