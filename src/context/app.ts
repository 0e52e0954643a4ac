import { createContext, use } from 'react';

import { Store } from '@/db/store';
import { EMPTY_CATALOG } from '@/lib/catalog';
import type { Calendar } from '@/lib/time/periods';
import type { Services } from '@/platform/types';

/** The running app: what the entry handed in, and the open database. */
export interface App {
  services: Services;
  store: Store;
  /** What `perApp` has made: the sync engine, the query cache and everything else that lives as long as the app. */
  parts: Map<unknown, unknown>;
}

/** Gives a function that makes a part of the app on its first call, and returns the same part after that. */
export function perApp<Part>(make: (app: App) => Part): (app: App) => Part {
  return (app) => {
    if (!app.parts.has(make)) app.parts.set(make, make(app));
    return app.parts.get(make) as Part;
  };
}

export const ServicesContext = createContext<Services | null>(null);
export const AppContext = createContext<App | null>(null);

export const useServices = (): Services => use(ServicesContext)!;
export const useApp = (): App => use(AppContext)!;

export const CalendarContext = createContext<Calendar | null>(null);

export const CatalogContext = createContext(EMPTY_CATALOG);
