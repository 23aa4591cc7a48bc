import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../hooks/useAccount";
import { useUnsent, useUnsentCount } from "../../hooks/useUnsent";
import { type EntryStatus, hasContent } from "../../sync/sends";
import { Notice } from "../../ui/Notice";

function things(count: number): string {
  return count === 1 ? "One thing" : `${count} things`;
}

export function UnsentNotice(): ReactNode {
  const { outbox, coupleId } = useAccount();
  const cleared = useStore(outbox.store, (state) => state.cleared);
  const entries = useUnsent().filter(hasContent);
  const count = (status: EntryStatus): number =>
    entries.filter((entry) => entry.status === status).length;
  const waiting = count("waiting");
  const stopped = useUnsentCount() - waiting - count("sending");
  const action = { label: "Have a look", onPress: () => router.push("/unsent") };

  if (cleared > 0) {
    const dismiss = { label: "Dismiss", onPress: () => outbox.store.setState({ cleared: 0 }) };
    const message = `${things(cleared)} for a closed world went unsent. Your outbox is clear now.`;
    return <Notice message={message} action={dismiss} />;
  }
  if (stopped > 0) {
    const warning = coupleId ? "" : " Pairing again clears your outbox.";
    const message = `${things(stopped)} couldn’t be sent.${warning}`;
    return <Notice kind="error" message={message} action={action} />;
  }
  if (waiting === 0) return null;
  const message = `${things(waiting)} ${waiting === 1 ? "is" : "are"} in your outbox.`;
  return <Notice icon={Clock} message={message} action={action} />;
}
