import type { ExpoConfig } from 'expo/config';

/** What one feature adds to the phone builds. */
export interface FeatureConfig {
  plugins?: ExpoConfig['plugins'];
  /** The text of each iOS permission prompt, by its key. Apple also wants one for what a library could ask for. */
  usage?: Record<string, { en: string; es: string }>;
  infoPlist?: Record<string, unknown>;
  entitlements?: Record<string, unknown>;
  permissions?: string[];
  /** Android permissions that a library's manifest adds and the app never uses. */
  blockedPermissions?: string[];
  intentFilters?: NonNullable<ExpoConfig['android']>['intentFilters'];
}
