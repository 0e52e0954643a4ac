import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import type { Size } from '@/lib/charts/model';
import { sparklineMarks } from '@/lib/charts/sparkline';
import type { Bucket } from '@/lib/stats/totals';

import { Marks } from './marks';

interface SparklineProps extends Size {
  tracker: Tracker;
  buckets: readonly Bucket[];
}

/** Stands beside a value that says the same in words, so screen readers skip it. */
export function Sparkline({ tracker, buckets, width, height }: SparklineProps): ReactNode {
  const theme = useTheme();
  return (
    <Svg width={width} height={height} aria-hidden>
      {width > 0 && <Marks marks={sparklineMarks(theme, tracker, buckets, { width, height })} />}
    </Svg>
  );
}
