import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SplitView } from '@/components/desktop/split-view';
import { NotFound } from '@/components/nav/not-found';
import { Backdrop } from '@/components/theme/backdrop';
import { WIDEST_PAGE } from '@/components/trackers/tracker-detail';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/context/navigation';
import { openCheckin } from '@/context/open-checkin';
import { useCatalog } from '@/hooks/use-catalog';
import { useLayout } from '@/hooks/use-layout';
import { useT } from '@/hooks/use-t';
import { checkinsOf, findCheckin } from '@/lib/checkins/checkins';

import { CheckinDetail } from './checkin-detail';
import { CheckinList, OtherWaysToAdd } from './checkin-list';

function NoCheckins(): ReactNode {
  const t = useT();
  return (
    <Screen isTab title={t('common.pages.checkins')} maxWidth={WIDEST_PAGE}>
      <EmptyState icon="checkbox-outline" title={t('checkins.empty.title')} text={t('checkins.empty.text')}>
        <Button kind="main" icon="add" label={t('checkins.new')} onPress={() => router.push('/new-checkin')} />
        <OtherWaysToAdd prominent />
      </EmptyState>
    </Screen>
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
