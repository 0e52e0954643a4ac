import type { Permission } from '@/platform/permissions/types';

export interface DeviceCalendar {
  /** Null where the device has no calendar that an app can read. */
  permission: Permission | null;
  /** The titles of the events under way at an instant, all-day ones last. */
  titlesAt(at: number): Promise<string[]>;
}
