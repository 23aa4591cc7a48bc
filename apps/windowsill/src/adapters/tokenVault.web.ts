import type { TokenVault } from "../ports/storage";

function vaultAt(key: string): TokenVault {
  return {
    read: async () => localStorage.getItem(key),
    write: async (token) => localStorage.setItem(key, token),
    clear: async () => localStorage.removeItem(key),
  };
}

export const tokenVault = vaultAt("windowsill.token");
export const revocationVault = vaultAt("windowsill.toRevoke");
