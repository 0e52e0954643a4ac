import { lazyBundle } from '@/components/startup/lazy-bundle';

/** The Dashboard is a bundle of its own, so that a start on Trackers doesn't load it. */
export const { load: loadDashboard, part: dashboardPart } = lazyBundle(() => import('./dashboard-parts'));
