import { router, type Href } from 'expo-router';

import type { Catalog } from '@/lib/catalog';
import { freeTrackerSlots } from '@/lib/purchases';

import { openPurchases } from './refusals';

/** Back, or to `otherwise` where the screen was opened by a link. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

/** At the free limit this opens Purchases in place of the editor. `line` is typed into the Name field. */
export function openNewTracker(catalog: Catalog, line?: string): void {
  if (freeTrackerSlots(catalog) === 0) openPurchases('unlimited');
  else router.push({ pathname: '/new-tracker', params: line ? { line } : {} });
}
