import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useLayout } from '@/context/layout';
import { notify, useNotice } from '@/context/notices';
import { useSync } from '@/context/sync';
import { useCatalog, useT } from '@/hooks';
import type { MessageKey } from '@/lib/text/problem';

import { headlineOf } from './headline';
import { useReviewNotices } from './review-notices';
import { openMerge, twinsIn } from './twins';

/** Announces twins and conflicts, and sync problems if there is no sidebar. It never replaces a visible notice. */
export function SyncNotices(): null {
  const t = useT();
  const catalog = useCatalog();
  const { wide } = useLayout();
  const inSettings = usePathname() === '/settings/sync';
  const barIsFree = useNotice(({ notice }) => notice === null);
  const trouble = useSync((state) =>
    state.failure || state.newerFiles + state.oldFiles.plain > 0 ? headlineOf(state).title : null,
  );
  useReviewNotices(inSettings);

  const toldTrouble = useRef<MessageKey | null>(null);
  useEffect(() => {
    if (trouble === toldTrouble.current || !barIsFree) return;
    toldTrouble.current = trouble;
    const action = { label: t('sync.details'), run: () => router.navigate('/settings/sync') };
    if (trouble && !wide && !inSettings)
      notify({ text: t('sync.status.label', { status: t(trouble) }), failure: true, action });
  }, [trouble, barIsFree, wide, inSettings, t]);

  const toldTwins = useRef<Set<string>>(null);
  useEffect(() => {
    const all = twinsIn(catalog);
    const told = toldTwins.current;
    if (told && !barIsFree) return;
    toldTwins.current = new Set([...(told ?? []), ...all.map(([, second]) => second.id)]);
    const twins = told && all.find(([, second]) => !told.has(second.id));
    if (!twins || inSettings) return;
    const action = { label: t('sync.twins.merge'), run: () => openMerge(twins) };
    notify({ text: t('sync.twins.arrived', { name: twins[0].name }), action });
  }, [catalog, barIsFree, inSettings, t]);

  return null;
}
