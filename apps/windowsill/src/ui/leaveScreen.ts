import { router } from "expo-router";

/** A screen opened from a link or a notification has nothing behind it, so it leads home. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
