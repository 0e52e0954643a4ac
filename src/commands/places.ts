import { router, type Href } from 'expo-router';

import { showsLinkedScreen } from '@/context/navigation';

/** Goes somewhere from the sidebar, a menu or the palette, leaving no screens piled up behind. */
export function goToPage(href: Href): void {
  // The router doesn't see its stack until the first move.
  if (router.canDismiss() || showsLinkedScreen()) router.dismissTo(href);
  else router.navigate(href);
}
