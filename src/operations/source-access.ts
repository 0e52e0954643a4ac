import { translate } from '@/context/language';
import type { DeviceMeasure } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';
import type { MessageKey } from '@/lib/text/problem';
import type { Services } from '@/platform/types';

import { obtainPermission } from './permissions';

/** The message key for this platform's name for a measure's source, such as Health Connect. */
export function originKey({ device }: Services, measure: DeviceMeasure): MessageKey {
  const { source } = SOURCE_MEASURES[measure];
  return `sources.origins.${source === 'health' && device.platform === 'android' ? 'healthConnect' : source}`;
}

/** Explains what will be read, then shows the system prompt. Returns whether access is granted. */
export async function askForAccess(services: Services, measure: DeviceMeasure): Promise<boolean> {
  const source = services.deviceSources[measure];
  if (!source) return false;
  return obtainPermission(source.permission, {
    title: translate('sources.access.title', { origin: translate(originKey(services, measure)) }),
    reason: `${translate(`sources.measures.${measure}.reads`)} ${translate('sources.access.promise')}`,
  });
}
