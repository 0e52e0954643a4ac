import type { ReactNode } from 'react';

import { IconTile, Row, Text } from '@/components/ui';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';

interface TrackerTilesProps {
  trackers: readonly Pick<Tracker, 'icon' | 'color'>[];
  most: number;
  size: number;
  /** Shows only the number of trackers without a tile, such as "+2". */
  brief?: boolean;
}

/** The first few trackers' icons, and how many there are in all. */
export function TrackerTiles({ trackers, most, size, brief }: TrackerTilesProps): ReactNode {
  const t = useT();
  return (
    <Row gap="sm" wrap>
      {trackers.length > 0 && (
        <Row gap="xs">
          {trackers.slice(0, most).map(({ icon, color }, index) => (
            <IconTile key={index} icon={icon} color={color} size={size} />
          ))}
        </Row>
      )}
      <Text variant="fine">
        {brief
          ? trackers.length > most && `+${trackers.length - most}`
          : t('common.trackers', { count: trackers.length })}
      </Text>
    </Row>
  );
}
