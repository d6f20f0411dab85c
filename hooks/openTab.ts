import { router } from "expo-router";

/** Closes the screens above the tabs. `navigate` alone would push a second set of tabs over them. */
export function openTab(pathname: "/" | "/focus"): void {
  if (router.canDismiss()) router.dismissTo(pathname);
  else router.navigate(pathname);
}
