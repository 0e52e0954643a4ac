// The hooks that nearly every screen uses. The others are imported by file, which keeps them out of start-up.

export { useCalendar } from './use-calendar';
export { useCatalog, useLastFired } from './use-catalog';
export { useFormatContext } from './use-format-context';
export { useLiveQuery, type Live } from './use-live-query';
export { useOverview, useOverviews, useOverviewsLoaded } from './use-overview';
export { useT } from './use-t';
export { themedStyles, useTheme } from './use-theme';
