import { accountApi } from "@windowsill/shared/account";
import { createClient } from "../api/client";
import { codeOf } from "../api/failure";
import { createTurns } from "../lib/inTurn";
import type { TokenVault } from "../ports/storage";
import type { Platform } from "./account";

/** Tokens that were signed out here. Each is kept only to be revoked, and until it has been. */
interface Revocations {
  add(token: string): Promise<void>;
  send(): Promise<void>;
}

export function createRevocations({ apiUrl, transport }: Platform, vault: TokenVault): Revocations {
  const inTurn = createTurns();
  const waiting = async (): Promise<string[]> => (await vault.read())?.split(" ") ?? [];

  function update(change: (tokens: string[]) => string[]): Promise<void> {
    return inTurn(async () => {
      const tokens = change(await waiting());
      await (tokens.length > 0 ? vault.write(tokens.join(" ")) : vault.clear());
    });
  }

  async function revoke(token: string): Promise<void> {
    try {
      await createClient({ apiUrl, transport, token }).call(accountApi.signOut);
    } catch (error) {
      if (codeOf(error) !== "signed_out") return;
    }
    await update((tokens) => tokens.filter((other) => other !== token));
  }

  return {
    add: (token) => update((tokens) => [...tokens, token]),
    async send() {
      await Promise.all((await inTurn(waiting)).map(revoke));
    },
  };
}
