import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useUnsent, useUnsentCount } from "../../hooks/useUnsent";
import { type EntryStatus, hasContent } from "../../sync/sends";
import { Notice } from "../../ui/Notice";

function things(count: number): string {
  return count === 1 ? "One thing" : `${count} things`;
}

export function UnsentNotice(): ReactNode {
  const entries = useUnsent().filter(hasContent);
  const count = (status: EntryStatus) => entries.filter((entry) => entry.status === status).length;
  const waiting = count("waiting");
  const stopped = useUnsentCount() - waiting - count("sending");
  const action = { label: "Have a look", onPress: () => router.push("/unsent") };

  if (stopped > 0) {
    return <Notice kind="error" message={`${things(stopped)} couldn’t be sent.`} action={action} />;
  }
  if (waiting === 0) return null;
  const message = `${things(waiting)} ${waiting === 1 ? "is" : "are"} in your outbox.`;
  return <Notice icon={Clock} message={message} action={action} />;
}
