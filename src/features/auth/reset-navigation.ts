import { router, type Href } from 'expo-router';

/** A mail link opens on top of the screens that were showing, and those belong to the account's previous state. */
export function resetNavigation(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.dismissTo(href, { withAnchor: true });
}
