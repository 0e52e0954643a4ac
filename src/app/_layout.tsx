export { Shell as default } from '@/components/nav/shell';
export { ScreenFailure as ErrorBoundary } from '@/components/startup/screen-failure';

// A link straight to a dialog or a pushed screen still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
