import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { useApp } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { useSurroundings } from '@/context/surroundings';
import { useCatalog } from '@/hooks/use-catalog';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { obstaclesOf } from '@/lib/surroundings/obstacles';
import type { CaptureSettings } from '@/lib/surroundings/rules';

import { clearObstacle } from './clear-obstacle';

interface CaptureBadgeProps {
  tracker: CaptureSettings;
  /** An icon alone, for a row that leads to the tracker. */
  compact?: boolean;
}

/** Warns that a tracker's entries are saved without something it asks for, and offers the fix. */
export function CaptureBadge({ tracker, compact }: CaptureBadgeProps): ReactNode {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const catalog = useCatalog();
  const readiness = useSurroundings((state) => state.readiness);
  const obstacles = readiness ? obstaclesOf(tracker, catalog, readiness) : [];
  if (obstacles.length === 0) return null;

  if (compact) {
    return (
      <View role="img" aria-label={t(`surroundings.obstacles.${obstacles[0]}.title`)} dataSet={{ tooltip: '' }}>
        <Icon name="warning" size={14} color={theme.warning.graphic} />
      </View>
    );
  }
  return (
    <Column gap="sm">
      {obstacles.map((obstacle) => (
        <Banner
          key={obstacle}
          tone="warning"
          title={t(`surroundings.obstacles.${obstacle}.title`)}
          text={t(`surroundings.obstacles.${obstacle}.text`)}
          action={{
            label: t(`surroundings.obstacles.${obstacle}.fix`),
            onPress: () => void clearObstacle(app, obstacle).catch(notifyFailure),
          }}
        />
      ))}
    </Column>
  );
}
