// This bundle holds all that the first screen doesn't need. It isn't split further, because Metro moves any code that
// two lazy bundles share into the start-up bundle.

export { AutomationsScreen } from '@/components/automations/automations-screen';
export { EditAutomation, NewAutomation } from '@/components/automations/rule-editor';
export { EntryEditor } from '@/components/capture/entry-editor';
export { QuickLog } from '@/components/capture/quick-log';
export { ChartsScreen } from '@/components/charts/charts-screen';
export { PeriodSheet } from '@/components/charts/period-sheet';
export { EditCheckin, NewCheckin } from '@/components/checkins/checkin-editor';
export { CheckinPage, CheckinsTab } from '@/components/checkins/checkins-tab';
export { PastCheckin, RunCheckin } from '@/components/checkins/runner';
export { SharedCheckin } from '@/components/checkins/shared-checkin';
export { AddCardSheet } from '@/components/dashboard/add-card-sheet';
export { CardDatesSheet } from '@/components/dashboard/card-dates-sheet';
export { FirstCard } from '@/components/dashboard/first-card';
export { AboutSheet } from '@/components/desktop/about-sheet';
export { LiveMenus } from '@/components/desktop/live-menus';
export { ShortcutSheet } from '@/components/desktop/shortcut-sheet';
export { EditUnit, NewUnit } from '@/components/units/unit-editor';
export { EditTracker, NewTracker } from '@/components/editor/tracker-editor';
export { ExportSheet } from '@/components/exporting/export-sheet';
export { ImportScreen } from '@/components/importing/import-screen';
export { LibraryScreen } from '@/components/library/library-screen';
export { TemplatePreview } from '@/components/library/template-preview';
export { LockHost } from '@/components/lock/lock-host';
export { LinksScreen } from '@/components/links/links-screen';
export { PlaceMap } from '@/components/map/place-map';
export { MarkerSheet } from '@/components/markers/marker-sheet';
export { MenuSheet } from '@/components/nav/menu-sheet';
export { Palette } from '@/components/palette/palette';
export { PolicySheet } from '@/components/privacy/policy-sheet';
export { PurchasesSheet } from '@/components/purchases/purchases-sheet';
export { RecapScreen } from '@/components/recap/recap-screen';
export { SettingsScreen } from '@/components/settings/settings-screen';
export { EditSource, NewSource } from '@/components/sources/source-routes';
export { SourcesScreen } from '@/components/sources/sources-screen';
export { TimerCards } from '@/components/timers/timer-cards';
export { TimerSheet } from '@/components/timers/timer-sheet';
export { PauseSheet } from '@/components/today/pause-sheet';
export { TodayScreen } from '@/components/today/today-screen';
export { DeletedScreen } from '@/components/trackers/deleted-screen';
export { GroupSheet } from '@/components/trackers/group-sheet';
export { MergeSheet } from '@/components/trackers/merge-sheet';
export { TrackerPage } from '@/components/trackers/tracker-page';
export { TrackersTab } from '@/components/trackers/trackers-tab';
export { WeekScreen } from '@/components/week/week-screen';

export { Hosts } from './hosts';
