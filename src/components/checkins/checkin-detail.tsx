import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { openMenu } from '@/commands/run';
import { useCommandTarget } from '@/commands/use-command-target';
import { DaysChip } from '@/components/trackers/days-chip';
import { useDetailPeriod } from '@/components/trackers/use-detail-period';
import { Banner, Button, IconButton, IconTile, Row, Screen } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext } from '@/hooks';
import { trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { pairIn, pairLedBy } from '@/lib/checkins/pairs';
import { splitsAmong, type Split } from '@/lib/checkins/splits';
import { isLoggable } from '@/lib/kinds';
import type { DayRange } from '@/lib/time/days';
import { onShow } from '@/lib/trackers/groups';
import { openCheckinEditor, startCheckin } from '@/operations/open-checkin';

import { CheckinChart } from './checkin-chart';
import { History } from './history';
import { MemberList } from './member-list';
import { RepeatButton } from './repeat-button';
import { useLastDone } from './use-last-done';

const WIDEST = 900;

interface CheckinDetailProps {
  checkin: Checkin;
  /** Narrows the past check-ins to these days, as when a chart's bar is opened. */
  days?: DayRange;
  back?: Href;
}

export function CheckinDetail({ checkin, days, back }: CheckinDetailProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { showAllDays, ...shown } = useDetailPeriod(days);
  const { wide, dense } = useLayout();
  const lastDone = useLastDone();
  const { id, name, icon } = checkin;
  useCommandTarget({ checkinId: id });

  const trackers = trackersOf(catalog, checkin);
  const visible = onShow(trackers, showHidden);
  const pair = pairIn(catalog, id);
  const hasChart =
    splitsAmong(visible).length > 0 || (pair !== undefined && visible.some((one) => pairLedBy(catalog, one)));
  const runs = trackers.some(isLoggable);
  const editing = { label: t('common.edit'), onPress: () => openCheckinEditor(id) };
  const EditButton = dense ? Button : IconButton;
  const edit = <EditButton icon="create-outline" command="checkin.edit" {...editing} />;
  const start = runs ? (
    <Button
      kind="main"
      size="large"
      icon={pair ? 'add' : 'play'}
      label={t(pair ? 'common.log' : wide && !dense ? 'checkins.startShort' : 'checkins.start')}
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

  const members = runs ? (
    <MemberList trackers={trackers} />
  ) : (
    <Banner tone="warning" text={t('checkins.nothingToLog')} action={editing} />
  );
  const history = (split?: Split): ReactNode => (
    <>
      {days && <DaysChip days={days} onClear={showAllDays} />}
      <History checkin={checkin} filter={{ days, split }} />
    </>
  );

  return (
    <Screen
      title={name}
      summary={lastDone(id).text}
      back={back}
      leading={(wide || pair) && <IconTile icon={icon} color={pair?.first.color} size={wide ? 46 : 40} />}
      actions={actions}
      footer={wide ? undefined : start}
      maxWidth={wide ? WIDEST : undefined}
    >
      <RepeatButton checkin={checkin} />
      {hasChart && (
        <CheckinChart checkin={checkin} trackers={visible} shown={shown}>
          {history}
        </CheckinChart>
      )}
      {members}
      {!hasChart && history()}
    </Screen>
  );
}
