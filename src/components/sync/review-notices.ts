import { router } from 'expo-router';
import { useEffect } from 'react';

import { useApp, type App } from '@/context/app';
import { translate } from '@/context/language';
import { asProblem, notify, useNotice, type Notice } from '@/context/notices';
import { readPreference, setPreference, SHOW_HIDDEN, usePreference, type Preference } from '@/context/preferences';
import { useSync } from '@/context/sync';
import { loadReview } from '@/db/repos/review';
import { useFormatContext } from '@/hooks';
import { reviewItems, type AlertItem, type ReviewItem } from '@/lib/review/items';
import { openTracker } from '@/operations/open-tracker';
import { perform } from '@/operations/perform';
import { restoreAlertedOperation } from '@/operations/review';

/** The keys of the items that have had their notice. */
const ANNOUNCED: Preference<string[]> = { name: 'announcedReview', initial: [] };

export function alertAction(app: App, item: AlertItem): { label: string; spokenLabel: string; run(): void } {
  const { name } = item.subject;
  const { id, deletedAt } = item.alert.record;
  if (deletedAt === null)
    return {
      label: translate('conflicts.open'),
      spokenLabel: translate('conflicts.openNamed', { name }),
      run: () => openTracker(id),
    };
  return {
    label: translate('trackers.deleted.restore'),
    spokenLabel: translate('trackers.deleted.restoreNamed', { name }),
    run: () => void perform(app, restoreAlertedOperation(item)),
  };
}

function noticeOf(app: App, [first, ...others]: readonly ReviewItem[]): Notice {
  if ('alert' in first) return { text: first.title, action: alertAction(app, first) };
  const action = { label: translate('conflicts.review'), run: () => router.navigate('/settings/sync') };
  return { text: translate('conflicts.arrived', { count: 1 + others.length }), action };
}

function announce(app: App, items: readonly ReviewItem[], isListShown: boolean): void {
  if (items.length !== useSync.getState().toReview) useSync.setState({ toReview: items.length });
  const unannounced = items.filter(({ key }) => !readPreference(ANNOUNCED).includes(key));
  if (unannounced.length === 0 || (!isListShown && useNotice.getState().notice)) return;
  setPreference(
    ANNOUNCED,
    items.map(({ key }) => key),
  );
  if (!isListShown) notify(noticeOf(app, unannounced));
}

/** Tells once of each thing to review. It looks after a round of sync, since a live query would add to every save. */
export function useReviewNotices(isListShown: boolean): void {
  const app = useApp();
  const { t, locale } = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const checkedAt = useSync((state) => state.checkedAt);
  const barIsFree = useNotice(({ notice }) => notice === null);
  useEffect(() => {
    if (checkedAt === null) return;
    app.store
      .read(async (reader) => reviewItems({ t, locale, catalog: reader.catalog }, await loadReview(reader), showHidden))
      .then((items) => announce(app, items, isListShown), asProblem);
  }, [app, t, locale, showHidden, checkedAt, barIsFree, isListShown]);
}
