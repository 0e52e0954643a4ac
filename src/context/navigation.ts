import { router, type Href } from 'expo-router';

import type { Catalog } from '@/lib/catalog';
import { freeTrackerSlots } from '@/lib/purchases';

import { openPurchases } from './refusals';

/** The screen that a link started the app on. Null once the tabs have been on show. */
let linkedPath: string | null | undefined;
let shownPath = '';

export function noteShown(path: string, isTab: boolean): void {
  shownPath = path;
  if (isTab || linkedPath === undefined) linkedPath = isTab ? null : path;
}

/** The tabs lie behind such a screen, though the user did not come from them. */
export const showsLinkedScreen = (): boolean => shownPath === linkedPath;

/** Back, or to `otherwise` where the screen was opened by a link. */
export function goBack(otherwise: Href = '/'): void {
  if (showsLinkedScreen()) {
    linkedPath = null;
    router.dismissTo(otherwise);
  } else if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

/** At the free limit this opens Purchases in place of the editor. `line` is typed into the Name field. */
export function openNewTracker(catalog: Catalog, line?: string): void {
  if (freeTrackerSlots(catalog) === 0) openPurchases('unlimited');
  else router.push({ pathname: '/new-tracker', params: line ? { line } : {} });
}

export const openTrackerEditor = ({ id }: { id: string }): void =>
  router.push({ pathname: '/edit-tracker/[id]', params: { id } });
