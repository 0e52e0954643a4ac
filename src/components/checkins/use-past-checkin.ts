import { useApp } from '@/context/app';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import { describeMoment } from '@/lib/capture/moments';
import { entryFor, trackersOfPastCheckin, type Checkin } from '@/lib/checkins/checkins';
import { loggedIn, type Logged } from '@/lib/checkins/logged';
import { onShow } from '@/lib/trackers/groups';
import { joinParts } from '@/lib/units/format';
import { deleteSessionOperation } from '@/operations/checkins';
import { openSession } from '@/operations/open-checkin';
import { perform } from '@/operations/perform';

import type { ListedPastCheckin } from './session-pages';

interface ShownPastCheckin {
  when: string;
  logged: Logged[];
  /** All of it, for a screen reader. */
  label: string;
  handlers: Record<'session.open' | 'session.delete', () => void>;
}

/** A past check-in as its row shows it, without the values of hidden trackers. */
export function usePastCheckin(
  checkin: Checkin,
  { session, entries, attachments }: ListedPastCheckin,
): ShownPastCheckin {
  const app = useApp();
  const format = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const when = describeMoment(format, session, useCalendar());
  const trackers = onShow(trackersOfPastCheckin(format.catalog, checkin, entries), showHidden);
  const logged = loggedIn(format, checkin, trackers, (tracker) => entryFor(entries, tracker));
  const attached = attachments > 0 && format.t('checkins.past.attachments', { count: attachments });
  const facts = [when, ...logged.map(({ name, parts }) => `${name}: ${joinParts(parts)}`), attached, session.note];
  return {
    when,
    logged,
    label: facts.filter(Boolean).join(', '),
    handlers: {
      'session.open': () => openSession(session.id),
      'session.delete': () => void perform(app, deleteSessionOperation(session.id)),
    },
  };
}
