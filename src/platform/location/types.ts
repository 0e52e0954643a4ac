import type { Permission } from '@/platform/permissions/types';

export interface Position {
  lat: number;
  lon: number;
}

/** How long a fix is waited for, and how old one may be, in milliseconds. */
export const FIX_TIMEOUT = 20_000;
export const FIX_MAX_AGE = 15_000;

export interface Location {
  permission: Permission;
  /** Where the device is now, or null where it cannot tell in time. */
  current(): Promise<Position | null>;
}
