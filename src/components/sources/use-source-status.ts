import { useAgo } from '@/components/sync/use-ago';
import { useServices } from '@/context/app';
import { useSources } from '@/context/sources';
import { useFormatContext } from '@/hooks';
import type { SourceConfig } from '@/lib/records/sources';
import { hostOf } from '@/lib/sources/address';
import { configOf } from '@/lib/sources/connected';
import type { Message } from '@/lib/text/problem';
import { originKey } from '@/operations/source-access';

interface SourceStatus {
  config: SourceConfig;
  /** "Health" or "example.com". */
  origin: string;
  /** "Last read: 2 min ago · every hour". */
  freshness: string;
  reading: { share?: number } | undefined;
  failure: Message | undefined;
}

export function useSourceStatus(trackerId: string): SourceStatus | undefined {
  const services = useServices();
  const { t, catalog } = useFormatContext();
  const ago = useAgo();
  const state = useSources(({ states }) => states[trackerId]);
  const reading = useSources((sources) => sources.reading[trackerId]);
  const config = configOf(catalog, trackerId);
  if (!config) return undefined;

  const isWeb = config.measure === 'web';
  const lastRead = state?.read ? t('sources.status.read', { when: ago(state.read.at) }) : t('sources.status.never');
  const atRest = isWeb ? `${lastRead} · ${t(`sources.every.${config.every}`)}` : lastRead;
  return {
    config,
    origin: isWeb ? hostOf(config.address) : t(originKey(services, config.measure)),
    freshness: reading
      ? `${t(reading.share === undefined ? 'sources.status.reading' : 'sources.status.history')}…`
      : atRest,
    reading,
    failure: state?.failure,
  };
}
