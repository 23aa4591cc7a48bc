import { accountApi, type Me } from "@windowsill/shared/account";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Client, createClient } from "../api/client";
import { CallFailure, codeOf, messageOf } from "../api/failure";
import { createTurns } from "../lib/inTurn";
import type { TokenVault } from "../ports/storage";
import { type Account, openAccount, type Platform } from "./account";
import { forgetIdentity, recallIdentity, rememberIdentity } from "./identity";
import { ownerKey, ownerOf } from "./owner";
import { createRevocations } from "./revocations";

export type SessionState =
  | { status: "starting" | "signedOut"; account?: undefined }
  /** There may well be a sign-in, but the vault, the storage or a first read has failed. */
  | { status: "stuck"; message: string; account?: undefined }
  | { status: "signedIn"; account: Account };

export interface Session {
  store: StoreApi<SessionState>;
  /** For the calls that take no token. */
  guest: Client;
  /** Opens the stored sign-in, or wakes the account if it is open already. */
  resume(): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Deletes all that the account has on this device, even if a 401 has closed it already. */
  signOut(account: Account): Promise<void>;
}

export function createSession(
  platform: Platform,
  vault: TokenVault,
  revocationVault: TokenVault,
): Session {
  const { apiUrl, transport, storage, report } = platform;
  const store = createStore<SessionState>(() => ({ status: "starting" }));
  const show = (state: SessionState): void => store.setState(state, true);
  const inTurn = createTurns();
  const revocations = createRevocations(platform, revocationVault);

  /** Changes of account never overlap, and one that fails can be taken up again by `resume`. */
  function change(step: () => Promise<void>): Promise<void> {
    return inTurn(() =>
      step().catch((error: unknown) => {
        if (codeOf(error) === "signed_out") return leave();
        if (!(error instanceof CallFailure)) report(error);
        return show({ status: "stuck", message: messageOf(error) });
      }),
    );
  }

  async function leave(): Promise<void> {
    const { account } = store.getState();
    show({ status: "signedOut" });
    await Promise.all([vault.clear(), forgetIdentity(storage), account?.close()]);
  }

  async function enter(token: string, known: Me | null): Promise<void> {
    let latest = known ?? (await createClient({ apiUrl, transport, token }).call(accountApi.me));
    if (!known) await rememberIdentity(storage, token, latest);

    function whileOpen(step: () => Promise<void>): void {
      void change(async () => (store.getState().account === account ? step() : undefined));
    }

    const account = await openAccount(platform, token, latest, {
      onSignedOut: () => whileOpen(leave),
      onMe(me) {
        if (me === latest) return;
        latest = me;
        whileOpen(async () => {
          await rememberIdentity(storage, token, me).catch(report);
          if (ownerKey(ownerOf(me)) === ownerKey(account)) return;
          await account.close();
          await enter(token, me);
        });
      },
    });
    show({ status: "signedIn", account });
    account.wake();
  }

  return {
    store,
    guest: createClient({ apiUrl, transport }),
    resume: () =>
      change(async () => {
        revocations.send().catch(report);
        const { account } = store.getState();
        if (account) return account.wake();
        const token = await vault.read();
        if (!token) return show({ status: "signedOut" });
        return enter(token, await recallIdentity(storage, token));
      }),
    signIn: (token) =>
      change(async () => {
        revocations.send().catch(report);
        await vault.write(token);
        await enter(token, null);
      }),
    signOut: (account) =>
      change(async () => {
        if (store.getState().account === account) {
          const token = await vault.read();
          if (token) await revocations.add(token).catch(report);
          await leave();
          revocations.send().catch(report);
        }
        await Promise.all([account.outbox.erase(), account.drafts.erase()]);
      }),
  };
}
