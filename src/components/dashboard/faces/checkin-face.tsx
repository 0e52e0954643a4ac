import type { ReactNode } from 'react';

import { TrackerTiles } from '@/components/checkins/tracker-tiles';
import { useLastDone } from '@/components/checkins/use-last-done';
import { Button } from '@/components/ui/button';
import { startCheckin } from '@/context/open-checkin';
import { useWording } from '@/hooks/use-wording';
import { trackersOf } from '@/lib/checkins/checkins';

import { FaceColumn, FaceHeader, Passive } from './face-parts';
import type { FaceProps } from './types';

const ROOMY_WIDTH = 200;
const WIDTH_OF_COUNT = 90;
const TILE = { size: 30, pitch: 34, fewest: 3 };

export function CheckinFace({ card, width, height, still }: FaceProps): ReactNode {
  const { t, catalog } = useWording();
  const lastDone = useLastDone();
  const checkin = card.checkin!;
  const most = Math.max(TILE.fewest, Math.floor((width - WIDTH_OF_COUNT) / TILE.pitch));
  return (
    <FaceColumn height={height}>
      <FaceHeader card={card} icon={checkin.icon} detail={lastDone(checkin.id).text} />
      <Passive>
        <TrackerTiles trackers={trackersOf(catalog, checkin)} most={most} size={TILE.size} />
      </Passive>
      {!still && (
        <Button
          size={width < ROOMY_WIDTH ? 'small' : 'medium'}
          label={t(width < ROOMY_WIDTH ? 'checkins.startShort' : 'checkins.start')}
          spokenLabel={t('checkins.startNamed', { name: checkin.name })}
          onPress={() => startCheckin(checkin.id)}
        />
      )}
    </FaceColumn>
  );
}
