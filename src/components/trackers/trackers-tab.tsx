import type { ReactNode } from 'react';

import { SplitView } from '@/components/desktop/split-view';
import { TabScreen } from '@/components/nav/tab-screen';
import { Backdrop, EmptyState } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';

import { NewTrackerButton } from './new-tracker-button';
import { Onboarding } from './onboarding';
import { TrackerDetail, WIDEST_PAGE } from './tracker-detail';
import { TrackerList } from './tracker-list';
import { useDetailParams } from './use-detail-params';
import { useSelection } from './use-selection';

function SelectedTracker(): ReactNode {
  const t = useT();
  const asked = useDetailParams();
  const id = useSelection(asked.id);
  if (!id)
    return (
      <Backdrop>
        <EmptyState icon="list-outline" title={t('trackers.detail.none')} />
      </Backdrop>
    );
  return <TrackerDetail id={id} days={asked.days} />;
}

export function TrackersTab(): ReactNode {
  const t = useT();
  const { trackers } = useCatalog();
  const { wide, split } = useLayout();
  if (trackers.length > 0)
    return split ? <SplitView list={<TrackerList />} detail={<SelectedTracker />} /> : <TrackerList />;
  return (
    <TabScreen
      title={t('common.pages.trackers')}
      maxWidth={wide ? WIDEST_PAGE : undefined}
      actions={wide && <NewTrackerButton />}
      floating={!wide && <NewTrackerButton />}
    >
      <Onboarding />
    </TabScreen>
  );
}
