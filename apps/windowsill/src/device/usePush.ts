import { accountApi } from "@windowsill/shared/account";
import { useEffect } from "react";
import type { Client } from "../api/client";
import { useAccount } from "../hooks/useAccount";
import { useServices } from "../hooks/useServices";
import type { PushService } from "../ports/push";
import { catchUp } from "../sync/catchUp";
import { markAnnounced } from "./announce";
import { useChores } from "./useChores";
import { useNotificationPermission } from "./useNotificationPermission";

async function storePushToken(push: PushService, client: Client): Promise<void> {
  await client.call(accountApi.setPushToken, { body: { pushToken: await push.register() } });
}

export function usePush(): void {
  const { push, notifier } = useServices();
  const account = useAccount();
  const quietly = useChores();
  const granted = useNotificationPermission().status === "granted";

  useEffect(() => {
    if (!push || !granted) return;
    const register = (): void => void quietly(storePushToken(push, account.client));
    register();
    // Again on each connection, since the yes may have come while offline.
    return account.socket.subscribe(({ type }) => type === "ready" && register());
  }, [push, granted, account, quietly]);

  useEffect(
    () =>
      push?.onMessage((alert) => {
        if (notifier) void quietly(markAnnounced([alert]));
        void catchUp(account.queries, "refetch");
      }),
    [push, notifier, account, quietly],
  );
}
