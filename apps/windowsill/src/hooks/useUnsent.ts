import { useMemo } from "react";
import { useStore } from "zustand";
import type { OutboxState } from "../sync/outboxStore";
import {
  type Entry,
  type EntryStatus,
  hasContent,
  type SendKind,
  type StoredEntry,
} from "../sync/sends";
import { useAccount } from "./useAccount";

function statusOf({ kind, refusal }: StoredEntry, failures: OutboxState["failures"]): EntryStatus {
  if (refusal) return "refused";
  return failures[kind] ? "waiting" : "sending";
}

/** What is in the outbox, oldest first: of one kind, or of all. */
export function useUnsent<K extends SendKind = SendKind>(kind?: K): Entry<K>[] {
  const { entries, failures } = useStore(useAccount().outbox.store);
  return useMemo(
    () =>
      entries
        .filter((entry) => !kind || entry.kind === kind)
        .map((entry) => ({ ...entry, status: statusOf(entry, failures) }) as Entry<K>),
    [entries, failures, kind],
  );
}

/** How many things the person would lose by signing out. */
export function useUnsentCount(): number {
  return useStore(
    useAccount().outbox.store,
    ({ entries, unreadable }) => entries.filter(hasContent).length + unreadable.length,
  );
}
