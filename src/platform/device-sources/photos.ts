import {
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';

import { countByDay, stretchOfDays } from '@/lib/sources/daily';
import { expoPermission } from '@/platform/permissions/expo-permission';

import type { DeviceSource } from './types';

const PAGE_SIZE = 2000;

/** Access to a few chosen photos would give wrong counts, and only the system's settings can widen it. */
const wholeLibrary = (answer: PermissionResponse): PermissionResponse =>
  answer.accessPrivileges === 'limited' ? { ...answer, granted: false, canAskAgain: false } : answer;

export const photos: DeviceSource = {
  permission: expoPermission(
    () => getPermissionsAsync(false, ['photo']).then(wholeLibrary),
    () => requestPermissionsAsync(false, ['photo']).then(wholeLibrary),
  ),
  async read(days, clock) {
    const { start, end } = stretchOfDays(days, clock);
    const takenAt: number[] = [];
    for (let offset = 0, more = true; more; offset += PAGE_SIZE) {
      const page = await new Query()
        .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
        .gte(AssetField.CREATION_TIME, start)
        .lt(AssetField.CREATION_TIME, end)
        .orderBy(AssetField.CREATION_TIME)
        .offset(offset)
        .limit(PAGE_SIZE)
        .exeForMetadata();
      takenAt.push(...page.flatMap(({ creationTime }) => creationTime ?? []));
      more = page.length === PAGE_SIZE;
    }
    return countByDay(takenAt, clock);
  },
};
