import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContextMenu } from '@/components/menus/context-menu';
import { STOP } from '@/components/menus/marks';
import { Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, THUMB } from '@/constants/tokens';
import { openTracker } from '@/context/open-tracker';
import { setPreference, SHOW_HIDDEN, usePreference, type Preference } from '@/context/preferences';
import { useCalendar } from '@/hooks/use-calendar';
import { useCatalog } from '@/hooks/use-catalog';
import { useLayout } from '@/hooks/use-layout';
import { useOverview } from '@/hooks/use-overview';
import { useT } from '@/hooks/use-t';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';
import type { Tracker } from '@/lib/catalog';
import { nameKey } from '@/lib/names';
import { describeOverview } from '@/lib/overview';
import { groupsOf, pinnedTrackers } from '@/lib/tracker-groups';
import { trackersOnShow } from '@/lib/dashboard/cards';
import { joinParts } from '@/lib/units/format';

import { usePlace } from './place';
import { ROW_ICON, SidebarRow } from './sidebar-row';

const PINNED_OPEN: Preference<boolean> = { name: 'sidebarPinned', initial: true };
const groupOpen = (name: string): Preference<boolean> => ({ name: `sidebarGroup:${nameKey(name)}`, initial: false });

function TrackerLink({ tracker }: { tracker: Tracker }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const calendar = useCalendar();
  const overview = useOverview(tracker.id);
  const shown = usePlace(({ id }) => id === tracker.id);
  const value = overview && joinParts(describeOverview(wording, tracker, overview, calendar).value);
  return (
    <ContextMenu kind="onTracker" subject={{ trackerId: tracker.id }}>
      <SidebarRow
        role="link"
        title={tracker.name}
        label={overview?.latest || overview?.headline ? `${tracker.name}: ${value}` : tracker.name}
        note={value}
        aria-current={shown}
        onPress={() => openTracker(tracker.id)}
        style={shown && styles.shown}
      >
        <IconTile icon={tracker.icon} color={tracker.color} size={ROW_ICON} />
      </SidebarRow>
    </ContextMenu>
  );
}

const linksTo = (trackers: Tracker[]): ReactNode =>
  trackers.map((tracker) => <TrackerLink key={tracker.id} tracker={tracker} />);

function Group({
  title,
  trackers,
  preference,
}: {
  title: string;
  trackers: Tracker[];
  preference: Preference<boolean>;
}): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { dense } = useLayout();
  const open = usePreference(preference);
  return (
    <View style={open && styles.open}>
      <Touchable
        label={title}
        aria-expanded={open}
        dataSet={STOP}
        haptic="tick"
        pressedScale={0.985}
        onPress={() => setPreference(preference, !open)}
        style={[styles.heading, dense && styles.dense]}
      >
        <Text variant="caps" numberOfLines={1} selectable={false} fill>
          {title}
        </Text>
        {!open && <Text variant="fine">{trackers.length}</Text>}
        <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={13} color={theme.faint} />
      </Touchable>
      {open && linksTo(trackers)}
    </View>
  );
}

/** Pinned trackers, then each group. The rail has room for the pinned ones alone. */
export function SidebarTrackers({ folded }: { folded: boolean }): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const trackers = trackersOnShow(catalog, usePreference(SHOW_HIDDEN));
  const pinned = pinnedTrackers(catalog).filter((tracker) => trackers.includes(tracker));

  if (folded) {
    return (
      pinned.length > 0 && (
        <>
          <Divider />
          <View>{linksTo(pinned)}</View>
        </>
      )
    );
  }
  return (
    <View>
      {pinned.length > 0 && <Group title={t('desktop.pinned')} trackers={pinned} preference={PINNED_OPEN} />}
      {groupsOf(trackers).map((group) => (
        <Group key={group.name} title={group.name} trackers={group.trackers} preference={groupOpen(group.name)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  open: { marginBottom: SPACE.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: THUMB,
    paddingHorizontal: SPACE.md - 1,
    borderRadius: RADIUS.sm,
  },
  dense: { minHeight: 30 },
  shown: { backgroundColor: theme.inset },
}));
