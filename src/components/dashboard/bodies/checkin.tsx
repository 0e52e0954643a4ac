import type { ReactNode } from 'react';

import { TrackerTiles } from '@/components/checkins/tracker-tiles';
import { useLastDone } from '@/components/checkins/use-last-done';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import { trackersOf } from '@/lib/checkins/checkins';
import { startCheckin } from '@/operations/open-checkin';

import { CardColumn, CardHeader, UnderHeader } from './parts';
import type { CardBodyProps } from './types';

const ROOMY_WIDTH = 200;
const WIDTH_OF_COUNT = 90;
const HEIGHT_AROUND_LIST = { still: 46, withButton: 130 };
const TILE = { size: 30, pitch: 34, fewest: 3 };

export function CheckinCardBody({ card, width, height, still }: CardBodyProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const lastDone = useLastDone();
  const { textScale } = useLayout();
  const checkin = card.checkin!;
  const trackers = trackersOf(catalog, checkin);
  const narrow = width < ROOMY_WIDTH * textScale;
  const namesAll =
    (HEIGHT_AROUND_LIST[still ? 'still' : 'withButton'] + trackers.length * TILE.pitch) * textScale <= height &&
    !trackers.some(({ hidden }) => hidden);
  const most = Math.max(TILE.fewest, Math.floor((width - WIDTH_OF_COUNT) / TILE.pitch));
  return (
    <CardColumn height={height}>
      <CardHeader card={card} width={width} icon={checkin.icon} detail={lastDone(checkin.id).text} />
      <UnderHeader>
        {namesAll ? (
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
