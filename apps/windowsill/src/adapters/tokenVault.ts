import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "../ports/storage";

// The default can't be read while the phone is locked, which is when background work runs.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function vaultAt(key: string): TokenVault {
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (token) => SecureStore.setItemAsync(key, token, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}

export const tokenVault = vaultAt("windowsill.token");
export const revocationVault = vaultAt("windowsill.toRevoke");
