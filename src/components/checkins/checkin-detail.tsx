import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openMenu } from '@/commands/run';
import { useCommandTarget } from '@/commands/use-command-target';
import { ContextMenu } from '@/components/menus/context-menu';
import { TrackerRowContent } from '@/components/trackers/row-content';
import { Banner, Button, IconButton, IconTile, ListCard, PAST_ICON, Row, Screen, Touchable } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { isLoggable } from '@/lib/kinds';
import { openCheckinEditor, startCheckin } from '@/operations/open-checkin';
import { openTracker } from '@/operations/open-tracker';

import { History } from './history';
import { useLastDone } from './use-last-done';

const WIDEST = 900;

export function CheckinDetail({ checkin, back }: { checkin: Checkin; back?: Href }): ReactNode {
  const { t, catalog } = useFormatContext();
  const { wide, dense } = useLayout();
  const lastDone = useLastDone();
  const { id, name, icon } = checkin;
  useCommandTarget({ checkinId: id });

  const trackers = trackersOf(catalog, checkin);
  const runs = trackers.some(isLoggable);
  const editing = { label: t('common.edit'), onPress: () => openCheckinEditor(id) };
  const EditButton = dense ? Button : IconButton;
  const edit = <EditButton icon="create-outline" command="checkin.edit" {...editing} />;
  const start = runs ? (
    <Button
      kind="main"
      size="large"
      icon="play"
      label={t(wide && !dense ? 'checkins.startShort' : 'checkins.start')}
      command="checkin.start"
      onPress={() => startCheckin(id)}
    />
  ) : undefined;
  const actions = (
    <Row gap={wide ? 'sm' : undefined}>
      {!wide && edit}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        aria-haspopup="menu"
        onPress={() => openMenu('onCheckin', { checkinId: id })}
      />
      {wide && edit}
      {wide && start}
    </Row>
  );

  return (
    <Screen
      title={name}
      summary={lastDone(id).text}
      back={back}
      leading={wide && <IconTile icon={icon} size={46} />}
      actions={actions}
      footer={wide ? undefined : start}
      maxWidth={wide ? WIDEST : undefined}
    >
      {runs ? (
        <Section title={t('common.pages.trackers')}>
          <ListCard inset={PAST_ICON}>
            {trackers.map((tracker) => (
              <ContextMenu key={tracker.id} kind="onTracker" target={{ trackerId: tracker.id }}>
                <Touchable
                  role="link"
                  label={null}
                  pressedScale={0.985}
                  onPress={() => openTracker(tracker.id)}
                  style={styles.tracker}
                >
                  <TrackerRowContent tracker={tracker} />
                </Touchable>
              </ContextMenu>
            ))}
          </ListCard>
        </Section>
      ) : (
        <Banner tone="warning" text={t('checkins.nothingToLog')} action={editing} />
      )}
      <History checkin={checkin} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tracker: { paddingHorizontal: SPACE.md, marginHorizontal: -SPACE.md, borderRadius: RADIUS.control },
});
