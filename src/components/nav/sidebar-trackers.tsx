import type { ReactNode } from 'react';

import { openMenu } from '@/commands/run';
import { ContextMenu } from '@/components/menus/context-menu';
import { STOP } from '@/components/menus/marks';
import { withParts } from '@/components/startup/deferred';
import { prefetchDetail } from '@/components/trackers/prefetch-detail';
import { Divider, Icon, IconTile, Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { Reorderable } from '@/components/ui/reorderable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useCurrentPage } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { setPreference, SHOW_HIDDEN, usePreference, type Preference } from '@/context/preferences';
import { themedStyles, useCalendar, useCatalog, useFormatContext, useOverview, useT, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { listedName } from '@/lib/checkins/pairs';
import { nameKey } from '@/lib/text/names';
import { listSections, onShow, pinnedTrackers } from '@/lib/trackers/groups';
import { describeOverview } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';
import { openTracker } from '@/operations/open-tracker';

import { ROW_ICON, SidebarRow } from './sidebar-row';

const PINNED_OPEN: Preference<boolean> = { name: 'sidebarPinned', initial: true };
const groupOpen = (name: string): Preference<boolean> => ({ name: `sidebarGroup:${nameKey(name)}`, initial: false });

interface TrackerLinkProps {
  tracker: Tracker;
  amongPins: boolean;
  draggable?: boolean;
}

function TrackerLink({ tracker, amongPins, draggable }: TrackerLinkProps): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const format = useFormatContext();
  const calendar = useCalendar();
  const overview = useOverview(tracker);
  const name = listedName(format.catalog, tracker);
  const shown = useCurrentPage(({ id }) => id === tracker.id);
  const value = overview && joinParts(describeOverview(format, tracker, overview, calendar).value);
  return (
    <ContextMenu
      kind="onTracker"
      target={{ trackerId: tracker.id, amongPins }}
      longPress={!draggable}
      style={styles.item}
    >
      <SidebarRow
        role="link"
        title={name}
        label={overview?.latest || overview?.headline ? `${name}: ${value}` : name}
        note={value}
        aria-current={shown}
        onPress={() => openTracker(tracker.id)}
        prefetch={() => prefetchDetail(app, tracker)}
        style={shown && styles.shown}
      >
        <IconTile icon={tracker.icon} color={tracker.color} size={ROW_ICON} />
      </SidebarRow>
    </ContextMenu>
  );
}

interface GroupProps {
  kind: 'pinned' | 'group';
  title: string;
  trackers: Tracker[];
  preference: Preference<boolean>;
}

function Group({ kind, title, trackers, preference }: GroupProps): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const theme = useTheme();
  const { dense } = useLayout();
  const open = usePreference(preference);
  const amongPins = kind === 'pinned';
  const heading = (
    <Touchable
      label={title}
      aria-expanded={open}
      dataSet={amongPins ? STOP : undefined}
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
  );
  return (
    <Box style={open && styles.open}>
      {amongPins ? (
        heading
      ) : (
        <ContextMenu kind="onGroup" target={{ groupName: title }}>
          {heading}
        </ContextMenu>
      )}
      {open && (
        <Reorderable
          items={trackers}
          renderItem={(tracker) => <TrackerLink tracker={tracker} amongPins={amongPins} draggable />}
          onMove={(ids, movedId) =>
            withParts((parts) => parts.perform(app, parts.arrangeTrackersOperation({ kind, ids, movedId })))
          }
          onHold={({ id }) => openMenu('onTracker', { trackerId: id, amongPins })}
        />
      )}
    </Box>
  );
}

/** Pinned trackers, then each group. The rail has room for the pinned ones alone. */
export function SidebarTrackers({ folded }: { folded: boolean }): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const showHidden = usePreference(SHOW_HIDDEN);
  const pinned = onShow(pinnedTrackers(catalog), showHidden);
  const groups = listSections(catalog, { showHidden, pinsFirst: false }).filter(({ kind }) => kind === 'group');

  if (folded) {
    return (
      pinned.length > 0 && (
        <>
          <Divider />
          <Box>
            {pinned.map((tracker) => (
              <TrackerLink key={tracker.id} tracker={tracker} amongPins />
            ))}
          </Box>
        </>
      )
    );
  }
  return (
    <Box>
      {pinned.length > 0 && (
        <Group kind="pinned" title={t('desktop.pinned')} trackers={pinned} preference={PINNED_OPEN} />
      )}
      {groups.map((group) => (
        <Group
          key={group.name}
          kind="group"
          title={group.name}
          trackers={group.trackers}
          preference={groupOpen(group.name)}
        />
      ))}
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  open: { marginBottom: SPACE.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md - 1,
    borderRadius: RADIUS.sm,
  },
  dense: { minHeight: 30 },
  item: { borderRadius: RADIUS.control - 2, backgroundColor: theme.card },
  shown: { backgroundColor: theme.inset },
}));
