import { router, type Href } from 'expo-router';

/** Goes somewhere from the sidebar, a menu or the palette, leaving no screens piled up behind. */
export function goToPlace(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
