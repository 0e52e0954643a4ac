import type { Position } from '@/platform/location/types';
import type { Permission } from '@/platform/permissions/types';

export interface Fence extends Position {
  id: string;
  radiusM: number;
}

/** Which side of a fence the device is on, and where it is. The system repeats these, as at each registration. */
export interface Crossing extends Position {
  fenceId: string;
  isInside: boolean;
}

export interface Geofences {
  /** To use location while the app is closed. */
  permission: Permission;
  /** How many fences the system watches for one app. */
  limit: number;
  /** While the system's Location switch is off, Android accepts fences and watches none. */
  isLocationOn(): Promise<boolean>;
  /** Replaces the fences that are watched. */
  watch(fences: readonly Fence[]): Promise<void>;
  /** Call it once, as the entry file loads. */
  onCrossing(listener: (crossing: Crossing) => Promise<void>): void;
}
