import type { DeviceMeasure } from '@/lib/records/sources';
import type { DailyValues } from '@/lib/sources/daily';
import type { DayRange } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';
import type { Permission } from '@/platform/permissions/types';

/** A calendar, or a list of reminders. */
export interface SourceList {
  id: string;
  title: string;
}

export interface DeviceSource {
  permission: Permission;
  /** The system never says that access was refused: it answers as if there were no data. */
  hidesRefusal?: boolean;
  /** The parts that can be left out. */
  lists?(): Promise<SourceList[]>;
  /**
   * In the first unit of its measure, by the device's own dates. Days beyond `days` are ignored. Null where the system
   * doesn't let the app read that far back.
   */
  read(days: DayRange, clock: Clock, skippedListIds: readonly string[]): Promise<DailyValues | null>;
}

/** The measures that this device has. */
export type DeviceSources = Partial<Record<DeviceMeasure, DeviceSource>>;
