import type { ReactNode } from 'react';

import type { Live } from '@/hooks';

import { FailureBanner } from './banner';
import { Skeleton } from './skeleton';

interface LoadedProps<Data> {
  live: Pick<Live<Data>, 'data' | 'error' | 'retry'>;
  loading?: ReactNode;
  children(data: Data): ReactNode;
}

/** A live query's loading and error states, and its content once there is any. */
export function Loaded<Data>({ live, loading, children }: LoadedProps<Data>): ReactNode {
  if (live.error) return <FailureBanner failure={{ key: 'common.loadFailed' }} onRetry={live.retry} />;
  return live.data === undefined ? (loading ?? <Skeleton />) : children(live.data);
}
