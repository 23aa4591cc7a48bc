import { accountApi, type Me } from "@windowsill/shared/account";
import { z } from "zod";
import { parseJson } from "../lib/parseJson";
import type { TextStorage } from "../ports/storage";

const KEY = "windowsill.identity";
const storedIdentity = z.object({ tokenEnd: z.string(), me: accountApi.me.response });

/** Enough of a token to tell it from another, and far too little to use. */
function endOf(token: string): string {
  return token.slice(-8);
}

/** Who this token was last known to belong to, so that a launch needs no connection. */
export async function recallIdentity(storage: TextStorage, token: string): Promise<Me | null> {
  const identity = parseJson(storedIdentity, await storage.getItem(KEY));
  return identity?.tokenEnd === endOf(token) ? identity.me : null;
}

export function rememberIdentity(storage: TextStorage, token: string, me: Me): Promise<void> {
  return storage.setItem(KEY, JSON.stringify({ tokenEnd: endOf(token), me }));
}

export function forgetIdentity(storage: TextStorage): Promise<void> {
  return storage.removeItem(KEY);
}
