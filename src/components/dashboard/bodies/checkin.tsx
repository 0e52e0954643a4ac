import type { ReactNode } from 'react';

import { TrackerTiles } from '@/components/checkins/tracker-tiles';
import { useLastDone } from '@/components/checkins/use-last-done';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useOverview } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import { trackersOf } from '@/lib/checkins/checkins';
import { pairLedBy } from '@/lib/checkins/pairs';
import { describeOverview } from '@/lib/trackers/overview';
import { startCheckin } from '@/operations/open-checkin';

import { Headline } from './headline';
import { CardColumn, CardHeader, UnderHeader } from './parts';
import type { CardBodyProps } from './types';

const ROOMY_WIDTH = 200;
const WIDTH_OF_COUNT = 90;
const HEIGHT_AROUND_LIST = { still: 46, withButton: 130 };
const TILE = { size: 30, pitch: 34, fewest: 3 };

function LatestPair({ tracker, width }: { tracker: Tracker; width: number }): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const overview = useOverview(tracker);
  return overview && <Headline parts={describeOverview(format, tracker, overview, calendar).value} width={width} />;
}

export function CheckinCardBody({ card, width, height, still }: CardBodyProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const lastDone = useLastDone();
  const { textScale } = useLayout();
  const checkin = card.checkin!;
  const trackers = trackersOf(catalog, checkin);
  const paired = trackers.find((tracker) => !tracker.hidden && pairLedBy(catalog, tracker));
  const narrow = width < ROOMY_WIDTH * textScale;
  const namesAll =
    (HEIGHT_AROUND_LIST[still ? 'still' : 'withButton'] + trackers.length * TILE.pitch) * textScale <= height &&
    !trackers.some(({ hidden }) => hidden);
  const most = Math.max(TILE.fewest, Math.floor((width - WIDTH_OF_COUNT) / TILE.pitch));
  return (
    <CardColumn height={height}>
      <CardHeader card={card} width={width} icon={checkin.icon} detail={lastDone(checkin.id).text} />
      <UnderHeader>
        {paired ? (
          <LatestPair tracker={paired} width={width} />
        ) : namesAll ? (
          <Column gap="xs">
            {trackers.map(({ id, name, icon, color }) => (
              <Row key={id} gap="sm">
                <IconTile icon={icon} color={color} size={TILE.size} />
                <Text variant="label" tone="supporting" fill numberOfLines={1}>
                  {name}
                </Text>
              </Row>
            ))}
          </Column>
        ) : (
          <TrackerTiles trackers={trackers} most={most} size={TILE.size} brief={narrow} />
        )}
      </UnderHeader>
      {!still && (
        <Button
          size={narrow ? 'small' : 'medium'}
          label={t(narrow ? 'checkins.startShort' : 'checkins.start')}
          spokenLabel={t('checkins.startNamed', { name: checkin.name })}
          onPress={() => startCheckin(checkin.id)}
          style={{ marginTop: SPACE.xs }}
        />
      )}
    </CardColumn>
  );
}
