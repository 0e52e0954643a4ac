import { router, type Href } from 'expo-router';

import { showsLinkedScreen, useShownRoute } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import type { Catalog } from '@/lib/catalog';
import { freeTrackerSlots } from '@/lib/purchases';

import { openPurchases } from './refusals';

/** Back, or to `otherwise` where the screen was opened by a link. */
export function goBack(otherwise: Href = '/'): void {
  if (showsLinkedScreen()) {
    useShownRoute.setState({ linkedPath: null });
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

export const openDefaultValue = ({ id }: { id: string }): void =>
  router.push({ pathname: '/edit-tracker/[id]', params: { id, field: 'defaultValue' } });

/** Goes somewhere from the sidebar, a menu or the palette, leaving no screens piled up behind. */
export function goToPage(href: Href): void {
  // After a start from a link, the router doesn't see its stack until the first navigation.
  if (router.canDismiss() || showsLinkedScreen()) router.dismissTo(href);
  else router.navigate(href);
}

/** In a wide window it takes the present page's place. In a narrow one it opens on top, so that Back returns. */
export const openPage = (href: Href): void => (useLayout.getState().wide ? goToPage(href) : router.navigate(href));

export const openGroupEditor = (name: string): void => router.push({ pathname: '/group', params: { name } });
