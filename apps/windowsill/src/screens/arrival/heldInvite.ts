import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { useEffect, useState } from "react";

// Stored, since the system may close the app while its owner fetches a code from their mail.
const KEY = "windowsill.invite";

export function holdInvite(code: string): Promise<void> {
  return AsyncStorage.setItem(KEY, code);
}

export function useHasHeldInvite(): boolean {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    void AsyncStorage.getItem(KEY).then((code) => setHeld(code !== null));
  }, []);
  return held;
}

async function followHeldInvite(): Promise<void> {
  const code = await AsyncStorage.getItem(KEY);
  if (code === null) return;
  await AsyncStorage.removeItem(KEY);
  router.push({ pathname: "/join/[code]", params: { code } });
}

/** Opens the invite link again once its reader has signed in. */
export function useHeldInvite(signedIn: boolean): void {
  useEffect(() => {
    if (signedIn) void followHeldInvite();
  }, [signedIn]);
}
