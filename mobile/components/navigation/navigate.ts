import { router, type Href } from 'expo-router';
import { DESTINATIONS, type DestinationName } from '@/constants/destinations';

/** Back to the screen before, or to `otherwise` where this one was opened by its address. */
export function goBack(otherwise: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

/** To a top-level screen, closing whatever lies over the tabs. */
export function goTo(name: DestinationName, params?: Record<string, string>): void {
  const href = { pathname: DESTINATIONS[name].href, params } as Href;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
