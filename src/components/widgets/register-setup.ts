import type { Services } from '@/platform/types';

/** On iOS the system asks what a new widget shows, and the browser has no widgets. */
export const registerWidgetSetup: (services: Services) => void = () => undefined;
