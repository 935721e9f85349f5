import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback } from "react";

/** A screen that a link or a notification opened has nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Returns to `href`. The router's Redirect would stack a second copy of that screen on the first. */
export function RedirectBack({ href }: { href: Extract<Href, string> }): null {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
