import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { keyLabel, PALETTE_KEY } from '@/commands/key-labels';
import { PaneDivider } from '@/components/desktop/pane-divider';
import { usePaneWidth } from '@/components/desktop/use-pane-width';
import { PANE, STOP } from '@/components/menus/marks';
import { SyncStatusSlot } from '@/components/sync/status-slot';
import { SidebarTimers } from '@/components/timers/timer-dock';
import { Column, IconButton, Row } from '@/components/ui';
import { MENU_DESTINATIONS, SECTIONS, type Destination } from '@/constants/destinations';
import { SIDEBAR_WIDTH, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useCurrentPage } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { setPreference, SHOW_HIDDEN, SIDEBAR_FOLDED, usePreference, type Preference } from '@/context/preferences';
import { themedStyles, useT } from '@/hooks';
import { useTodaysAgenda } from '@/hooks/use-agenda';
import { tallyAgenda } from '@/lib/goals/agenda';
import { clamp } from '@/lib/numbers/clamp';
import { goToPage } from '@/operations/navigation';
import { openDay } from '@/operations/open-day';

import { SidebarRow, useSidebarRowHeight } from './sidebar-row';
import { SidebarTrackers } from './sidebar-trackers';

const WIDTH: Preference<number> = { name: 'sidebarWidth', initial: SIDEBAR_WIDTH };
const [MIN_WIDTH, MAX_WIDTH] = [208, 340];
/** What a list and its detail need beside the sidebar. */
const ROOM_FOR_PANES = 860;
/** These are listed where there is room. The menu button has them all. */
const MAIN_DESTINATIONS = MENU_DESTINATIONS.filter(({ href }) => href === '/library' || href === '/automations');
const EDGE = SPACE.sm + 2;
const SETTINGS = MENU_DESTINATIONS.at(-1)!;

function PageLink({ href, title, icon }: Destination): ReactNode {
  const t = useT();
  const active = useCurrentPage(({ path }) => path.split('/')[1] === href.split('/')[1]);
  return (
    <SidebarRow
      role="link"
      title={t(title)}
      icon={icon}
      command={`go.${href}`}
      active={active}
      aria-current={active && 'page'}
      dataSet={STOP}
      onPress={() => goToPage(href)}
    />
  );
}

function TodayLink(): ReactNode {
  const t = useT();
  const active = useCurrentPage(({ path }) => path === '/today' || path === '/week');
  const { left } = tallyAgenda(useTodaysAgenda() ?? []);
  const note = left > 0 ? t('today.left', { count: left }) : undefined;
  return (
    <SidebarRow
      role="link"
      title={t('common.today')}
      label={[t('common.today'), note].filter(Boolean).join(', ')}
      note={note}
      icon="today"
      command="go./today"
      active={active}
      aria-current={active && 'page'}
      dataSet={STOP}
      onPress={() => openDay()}
    />
  );
}

/** A reminder that hidden trackers are on show, which puts them away again. */
function HiddenShown(): ReactNode {
  const t = useT();
  return (
    <SidebarRow
      role="switch"
      aria-checked
      title={t('common.pages.showHidden')}
      icon="eye"
      note={t('desktop.on')}
      dataSet={STOP}
      onPress={() => setPreference(SHOW_HIDDEN, false)}
    />
  );
}

export function Sidebar(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { dense } = useLayout();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const folded = usePreference(SIDEBAR_FOLDED);
  const showHidden = usePreference(SHOW_HIDDEN);
  const pane = usePaneWidth(WIDTH, MIN_WIDTH, clamp(width - ROOM_FOR_PANES, WIDTH.initial, MAX_WIDTH));
  const rowHeight = useSidebarRowHeight();
  const [room, setRoom] = useState(Infinity);
  const [listHeight, setListHeight] = useState(0);
  const spareRows = (room - listHeight) / rowHeight;
  const main = spareRows >= MAIN_DESTINATIONS.length ? MAIN_DESTINATIONS : [];
  return (
    <View role="navigation" style={[styles.sidebar, folded && styles.rail]}>
      <View
        dataSet={PANE}
        style={{ width: folded ? TOUCH_TARGET + 2 * EDGE : pane.width, paddingBottom: insets.bottom }}
      >
        <Column fill onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.shrinks}>
          <ScrollView
            onContentSizeChange={(_, full) => setListHeight(full)}
            showsVerticalScrollIndicator={!folded}
            contentContainerStyle={styles.scrolled}
          >
            <SidebarRow
              title={t('desktop.findOrLog')}
              icon="search"
              note={dense ? keyLabel(PALETTE_KEY, t) : undefined}
              command={folded ? 'app.palette' : undefined}
              aria-haspopup="dialog"
              dataSet={STOP}
              onPress={() => router.navigate('/search')}
              style={styles.find}
            />
            <Column gap="xs">
              <TodayLink />
              {SECTIONS.map((section) => (
                <PageLink key={section.href} {...section} />
              ))}
            </Column>
            <SidebarTrackers folded={folded} />
          </ScrollView>
          <View style={[styles.foot, spareRows < 0 && styles.overScrolled]}>
            {main.map((page) => (
              <PageLink key={page.href} {...page} />
            ))}
          </View>
        </Column>
        <Column gap="sm" style={styles.foot}>
          {showHidden && <HiddenShown />}
          <Row gap="xs" wrap>
            <Column style={styles.grows}>
              <PageLink {...SETTINGS} />
            </Column>
            <IconButton icon="menu" label={t('common.menu')} dataSet={STOP} onPress={() => router.push('/menu')} />
          </Row>
          <SidebarTimers folded={folded} />
          <View style={styles.status}>
            <SyncStatusSlot folded={folded} />
          </View>
        </Column>
      </View>
      {!folded && <PaneDivider label={t('desktop.sidebarWidth')} pane={pane} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // The divider's grip reaches over the page beside it.
  sidebar: { zIndex: 1, flexDirection: 'row' },
  rail: { borderRightWidth: 1, borderColor: theme.line },
  shrinks: { minHeight: 0 },
  grows: { flex: 1, minWidth: TOUCH_TARGET },
  scrolled: { gap: SPACE.md, paddingTop: SPACE.md + 2, paddingHorizontal: EDGE },
  find: { backgroundColor: theme.inset },
  overScrolled: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: theme.line },
  foot: { paddingHorizontal: EDGE },
  status: { paddingVertical: SPACE.xs, borderTopWidth: 1, borderColor: theme.line },
}));
