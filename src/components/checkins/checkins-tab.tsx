import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SplitView } from '@/components/desktop/split-view';
import { NotFound } from '@/components/nav/not-found';
import { TabScreen } from '@/components/nav/tab-screen';
import { WIDEST_PAGE } from '@/components/trackers/tracker-detail';
import { Backdrop, Button, EmptyState } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import { checkinsOf, findCheckin } from '@/lib/checkins/checkins';
import { goBack } from '@/operations/navigation';
import { openCheckin } from '@/operations/open-checkin';

import { CheckinDetail } from './checkin-detail';
import { CheckinList, OtherWaysToAdd } from './checkin-list';

function NoCheckins(): ReactNode {
  const t = useT();
  return (
    <TabScreen title={t('common.pages.checkins')} maxWidth={WIDEST_PAGE}>
      <EmptyState icon="checkbox-outline" title={t('checkins.empty.title')} text={t('checkins.empty.text')}>
        <Button kind="main" icon="add" label={t('checkins.new')} onPress={() => router.push('/new-checkin')} />
        <OtherWaysToAdd prominent />
      </EmptyState>
    </TabScreen>
  );
}

export function CheckinsTab(): ReactNode {
  const catalog = useCatalog();
  const { split } = useLayout();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const selected = findCheckin(catalog, id) ?? checkinsOf(catalog).at(0);
  if (!selected) return <NoCheckins />;
  if (!split) return <CheckinList />;
  return (
    <SplitView
      list={<CheckinList selectedId={selected.id} />}
      detail={<CheckinDetail key={selected.id} checkin={selected} />}
    />
  );
}

/** The detail as a pushed page. It moves beside the list where there is room, and closes once it is deleted. */
export function CheckinPage(): ReactNode {
  const { split } = useLayout();
  const { id } = useLocalSearchParams<{ id: string }>();
  const checkin = useCatalog().records.checkin.get(id);
  const deleted = checkin !== undefined && checkin.deletedAt !== null;
  useFocusEffect(() => {
    if (deleted) goBack('/checkins');
    else if (split && checkin) openCheckin(id);
  });
  if (!checkin) return <NotFound />;
  return split ? <Backdrop /> : <CheckinDetail checkin={checkin} back="/checkins" />;
}
