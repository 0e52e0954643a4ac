import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContextMenu } from '@/components/menus/context-menu';
import { TrackerRowContent } from '@/components/trackers/row-content';
import { ListCard, PAST_ICON, Touchable } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { RADIUS, SPACE } from '@/constants/tokens';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { pairOf } from '@/lib/checkins/pairs';
import { openTracker, openTrackerAlone } from '@/operations/open-tracker';

function Member({ tracker }: { tracker: Tracker }): ReactNode {
  const { t, catalog } = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { id, icon, color, name } = tracker;
  if (tracker.hidden && !showHidden)
    return <ListRow icon={icon} color={color} title={name} detail={t('trackers.hidden')} />;
  return (
    <ContextMenu kind="onTracker" target={{ trackerId: id }}>
      {pairOf(catalog, tracker) ? (
        <ListRow
          role="link"
          icon={icon}
          color={color}
          title={name}
          detail={t('sets.pair.own')}
          onPress={() => openTrackerAlone(id)}
        />
      ) : (
        <Touchable role="link" label={null} pressedScale={0.985} onPress={() => openTracker(id)} style={styles.tracker}>
          <TrackerRowContent tracker={tracker} />
        </Touchable>
      )}
    </ContextMenu>
  );
}

/** A check-in's trackers, each leading to its own page. */
export function MemberList({ trackers }: { trackers: readonly Tracker[] }): ReactNode {
  const t = useT();
  return (
    <Section title={t('common.pages.trackers')}>
      <ListCard inset={PAST_ICON}>
        {trackers.map((tracker) => (
          <Member key={tracker.id} tracker={tracker} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  tracker: { paddingHorizontal: SPACE.md, marginHorizontal: -SPACE.md, borderRadius: RADIUS.control },
});
