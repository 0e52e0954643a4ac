import { translate } from '@/context/language';
import type { DeviceMeasure } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';
import type { MessageKey } from '@/lib/text/problem';
import type { Services } from '@/platform/types';

import { obtainPermission } from './permissions';

/** What this device calls the place that a measure comes from. */
export function originKey({ device }: Services, measure: DeviceMeasure): MessageKey {
  const { source } = SOURCE_MEASURES[measure];
  return `sources.origins.${source === 'health' && device.platform === 'android' ? 'healthConnect' : source}`;
}

/** Says what will be read, then lets the system ask. Answers whether access stands. */
export async function askForAccess(services: Services, measure: DeviceMeasure): Promise<boolean> {
  const source = services.deviceSources[measure];
  if (!source) return false;
  return obtainPermission(source.permission, {
    title: translate('sources.access.title', { origin: translate(originKey(services, measure)) }),
    reason: `${translate(`sources.measures.${measure}.reads`)} ${translate('sources.access.promise')}`,
  });
}
