import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Names the browser's tab. Screens stay mounted under others, so it follows focus. */
export function PageTitle({ title }: { title: string }): null {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Windowsill`;
    }, [title]),
  );
  return null;
}
