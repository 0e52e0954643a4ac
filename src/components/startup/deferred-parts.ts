// This bundle holds all that the first screen doesn't need. It isn't split further, because Metro moves any code that
// two lazy bundles share into the start-up bundle.

export * from '@/components/automations/deferred';
export * from '@/components/capture/deferred';
export * from '@/components/charts/deferred';
export * from '@/components/checkins/deferred';
export * from '@/components/dashboard/deferred';
export * from '@/components/desktop/deferred';
export * from '@/components/editor/deferred';
export * from '@/components/exporting/deferred';
export * from '@/components/importing/deferred';
export * from '@/components/library/deferred';
export * from '@/components/map/deferred';
export { MenuSheet } from '@/components/nav/menu-sheet';
export * from '@/components/palette/deferred';
export { PurchasesSheet } from '@/components/purchases/purchases-sheet';
export { SettingsScreen } from '@/components/settings/settings-screen';
export * from '@/components/sources/deferred';
export * from '@/components/trackers/deferred';

export { Hosts } from './hosts';
