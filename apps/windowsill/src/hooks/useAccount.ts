import { createContext, useContext } from "react";
import type { Account } from "../state/account";
import { useSession } from "./useSession";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount is for screens that need a sign-in.");
  return account;
}

/** Clears the outbox too, so ask first if anything is unsent. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const account = useAccount();
  return () => session.signOut(account);
}
