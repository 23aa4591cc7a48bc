import type { NoticeKind } from "@windowsill/shared/home";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useHome } from "../../hooks/useRead";

/** Takes Home's badge away once the thing that it is about is among those shown. */
export function useDismissNotice(kind: NoticeKind, shown: { id: string }[]): void {
  const { outbox } = useAccount();
  const notice = useHome().data?.notices.find((unseen) => unseen.kind === kind);
  const id = shown.find((thing) => thing.id === notice?.id)?.id;
  const dismissed = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      if (!id || dismissed.current === id) return;
      dismissed.current = id;
      void outbox.send("dismiss", { body: { kind, id } });
    }, [outbox, kind, id]),
  );
}
