import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { openMenu, runCommand } from '@/commands/run';
import { TabScreen } from '@/components/nav/tab-screen';
import { Button, Card, Column, Fab } from '@/components/ui';
import { Reorderable } from '@/components/ui/reorderable';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useFormatContext, useT } from '@/hooks';
import { checkinsOf } from '@/lib/checkins/checkins';
import { moveCheckinOperation } from '@/operations/checkins';
import { perform } from '@/operations/perform';

import { CheckinRow } from './checkin-row';
import { useLastDone } from './use-last-done';

export function OtherWaysToAdd({ prominent }: { prominent?: boolean }): ReactNode {
  const t = useT();
  const size = prominent ? 'medium' : 'small';
  return (
    <Column gap="xs">
      <Button
        kind={prominent ? 'quiet' : 'plain'}
        size={size}
        icon="library-outline"
        label={t('library.browse')}
        onPress={() => router.push('/library')}
      />
      <Button
        kind="plain"
        size={size}
        icon="folder-open-outline"
        label={t('checkins.file.open')}
        onPress={() => runCommand('checkin.openFile')}
      />
    </Column>
  );
}

export function CheckinList({ selectedId }: { selectedId?: string }): ReactNode {
  const app = useApp();
  const { t, catalog } = useFormatContext();
  const { wide, split } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const lastDone = useLastDone();
  const checkins = checkinsOf(catalog);
  const add = { label: t('checkins.new'), onPress: () => router.push('/new-checkin') };
  const Frame = split ? View : Card;
  return (
    <TabScreen
      embedded={split}
      title={t('common.pages.checkins')}
      summary={t('checkins.count', { count: checkins.length })}
      scrollRef={scrollRef}
      actions={wide && <Button kind="main" icon="add" iconOnly command="checkin.new" {...add} />}
      floating={!wide && <Fab {...add} />}
    >
      <Frame style={split ? styles.bare : styles.card}>
        <Reorderable
          items={checkins}
          renderItem={(checkin, index) => (
            <CheckinRow
              checkin={checkin}
              lastDone={lastDone(checkin.id)}
              selected={checkin.id === selectedId}
              ruled={index > 0 && !split}
            />
          )}
          onMove={(ids, movedId) => void perform(app, moveCheckinOperation(ids, movedId))}
          onHold={({ id }) => openMenu('onCheckin', { checkinId: id })}
          scrollRef={scrollRef}
        />
      </Frame>
      <OtherWaysToAdd />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs, paddingHorizontal: 0 },
  bare: { marginHorizontal: -SPACE.md },
});
