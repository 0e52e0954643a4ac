import type { ReactNode } from 'react';

import { openMerge } from '@/components/sync/twins';
import { Banner } from '@/components/ui';
import { useCatalog, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { twinOf } from '@/lib/trackers/merging';

/** Offers Merge where sync has brought a second tracker of this name. */
export function TwinBanner({ tracker }: { tracker: Tracker }): ReactNode {
  const t = useT();
  const twin = twinOf(useCatalog(), tracker);
  if (!twin) return null;
  const [first, later] = tracker.twinOfId === twin.id ? [twin, tracker] : [tracker, twin];
  return (
    <Banner
      tone="warning"
      icon="git-merge"
      text={t('trackers.merge.offer', { name: first.name })}
      action={{
        label: t('trackers.commands.merge'),
        onPress: () => openMerge([first, later]),
      }}
    />
  );
}
