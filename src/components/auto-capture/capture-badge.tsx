import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Column, Icon } from '@/components/ui';
import { useApp } from '@/context/app';
import { useAutoCapture } from '@/context/auto-capture';
import { notifyFailure } from '@/context/notices';
import { useCatalog, useT, useTheme } from '@/hooks';
import { obstaclesOf } from '@/lib/auto-capture/obstacles';
import type { CaptureSettings } from '@/lib/auto-capture/rules';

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
  const readiness = useAutoCapture((state) => state.readiness);
  const obstacles = readiness ? obstaclesOf(tracker, catalog, readiness) : [];
  if (obstacles.length === 0) return null;

  if (compact) {
    return (
      <View role="img" aria-label={t(`autoCapture.obstacles.${obstacles[0]}.title`)} dataSet={{ tooltip: '' }}>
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
          title={t(`autoCapture.obstacles.${obstacle}.title`)}
          text={t(`autoCapture.obstacles.${obstacle}.text`)}
          action={{
            label: t(`autoCapture.obstacles.${obstacle}.fix`),
            onPress: () => void clearObstacle(app, obstacle).catch(notifyFailure),
          }}
        />
      ))}
    </Column>
  );
}
