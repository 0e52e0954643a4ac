// Going to a page leaves no screens piled up behind it, so the router doesn't know which page came before.

import type { Href } from 'expo-router';

import { perApp, type App } from '@/context/app';
import type { Page } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { readPreference, SHOW_HIDDEN } from '@/context/preferences';

import { goToPage } from './navigation';

const PAGES_KEPT = 50;

interface Visit extends Page {
  params: Record<string, unknown>;
}

const visitsOf = perApp((): Visit[] => []);

function isSameScreen(last: Page, next: Page): boolean {
  // A list with nothing chosen shows some record anyway, and a record's own page gives way to its list where both fit.
  if (last.path === next.path) return last.id === undefined || last.id === next.id;
  return useLayout.getState().split && last.path === `${next.path}/${next.id}`;
}

export function noteVisit(app: App, visit: Visit): void {
  const visits = visitsOf(app);
  while (visits.length > 0 && isSameScreen(visits[visits.length - 1], visit)) visits.pop();
  if (visits.push(visit) > PAGES_KEPT) visits.shift();
}

/** The pages before this one, without those of trackers that have been deleted or hidden since. */
function earlierVisits(app: App): Visit[] {
  const isStillThere = ({ id = '' }: Visit): boolean => {
    const tracker = app.store.catalog.trackerById.get(id);
    return !tracker || (tracker.deletedAt === null && (!tracker.hidden || readPreference(SHOW_HIDDEN)));
  };
  return visitsOf(app).slice(0, -1).filter(isStillThere);
}

export const hasEarlierPage = (app: App): boolean => earlierVisits(app).length > 0;

/** Shows the page before this one, as it was left. */
export function goToEarlierPage(app: App): void {
  const visits = earlierVisits(app);
  visitsOf(app).splice(0, Infinity, ...visits);
  const { path, params } = visits[visits.length - 1];
  const query = Object.entries(params).filter(([, value]) => typeof value === 'string' && !path.endsWith(`/${value}`));
  goToPage({ pathname: path, params: Object.fromEntries(query) } as Href);
}
