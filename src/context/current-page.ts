import { createContext } from 'react';
import { create } from 'zustand';

import { createEmitter } from '@/lib/async/emitter';

import { perApp } from './app';

/** The page on show, behind any dialog, and the record that it shows. */
export interface Page {
  path: string;
  id?: string;
  /** It lies over the tabs. */
  coversTabs?: boolean;
}

export const useCurrentPage = create<Page>(() => ({ path: '' }));

interface ShownRoute {
  path: string;
  /** The screen that a link started the app on. It is null once the tabs have been on show. */
  linkedPath?: string | null;
}

export const useShownRoute = create<ShownRoute>(() => ({ path: '' }));

export function noteShown(path: string, isTab: boolean): void {
  useShownRoute.setState(({ linkedPath = path }) => ({ path, linkedPath: isTab ? null : linkedPath }));
}

/** Whether the current screen was opened by a link at startup. The tabs are still behind it in the stack. */
export function showsLinkedScreen(): boolean {
  const { path, linkedPath } = useShownRoute.getState();
  return path === linkedPath;
}

/** Tells whether the tab around a query is the one on show. */
export const TabShownContext = createContext<() => boolean>(() => true);

/** True inside a screen that is drawn out of sight, ahead of its opening. */
export const PreloadedContext = createContext(false);

/** Emits when a card is added on this device. A card that arrives by sync must not scroll the page. */
export const addedCards = perApp(() => createEmitter<void>());
