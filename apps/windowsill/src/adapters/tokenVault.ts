import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "../ports/storage";

const KEY = "windowsill.token";
// The default can't be read while the phone is locked, which is when background work runs.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token) => SecureStore.setItemAsync(KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
