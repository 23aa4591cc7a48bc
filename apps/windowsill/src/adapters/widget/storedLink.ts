import Constants from "expo-constants";
import * as SecureStore from "expo-secure-store";
import { z } from "zod";

// targets/widget/WidgetLink.swift reads this item too.
const KEY = "windowsill.widget";
const linkSchema = z.object({ owner: z.string(), token: z.string(), apiUrl: z.string() });
export type StoredLink = z.infer<typeof linkSchema>;

export const appGroup: string = Constants.expoConfig?.extra?.appGroup;

const options = {
  // An app group is a keychain group too. The sign-in's token stays outside it.
  accessGroup: appGroup,
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export async function readLink(): Promise<StoredLink | null> {
  const text = await SecureStore.getItemAsync(KEY, options);
  return text ? linkSchema.parse(JSON.parse(text)) : null;
}

export async function readOwner(): Promise<string | null> {
  return (await readLink())?.owner ?? null;
}

export function writeLink(link: StoredLink): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(link), options);
}

export function deleteLink(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, options);
}
