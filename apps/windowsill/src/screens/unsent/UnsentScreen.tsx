import Send from "lucide-react-native/icons/send";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../hooks/useAccount";
import { useUnsent } from "../../hooks/useUnsent";
import { hasContent } from "../../sync/sends";
import { EmptyState } from "../../ui/EmptyState";
import { leaveScreen } from "../../ui/leaveScreen";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { DiscardDialog } from "./DiscardDialog";
import { UnsentCard } from "./UnsentCard";

export function UnsentScreen(): ReactElement {
  const { outbox } = useAccount();
  const entries = useUnsent().filter(hasContent);
  const unreadable = useStore(outbox.store, (state) => state.unreadable);
  const [discarding, setDiscarding] = useState("");
  const keys = [...entries.map(({ key }) => key), ...unreadable];

  return (
    <Screen title="Outbox" header={<TopBar title="Outbox" exit="back" />}>
      {keys.length === 0 && (
        <EmptyState
          icon={Send}
          title="Nothing is waiting"
          message="What you make without a connection waits here, and goes when you’re back."
          action={{ label: "Done", onPress: leaveScreen }}
        />
      )}
      {entries.map((entry) => (
        <UnsentCard key={entry.key} entry={entry} onDiscard={() => setDiscarding(entry.key)} />
      ))}
      {unreadable.map((key) => (
        <Notice
          key={key}
          kind="error"
          message="Something saved here can’t be read by this version of Windowsill. Updating may let it go."
          action={{ label: "Discard", onPress: () => setDiscarding(key) }}
        />
      ))}
      <DiscardDialog
        visible={keys.includes(discarding)}
        onConfirm={() => outbox.discard(discarding)}
        onCancel={() => setDiscarding("")}
      />
    </Screen>
  );
}
