import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useAccount, useSignOut } from "../../hooks/useAccount";
import { useUnsentCount } from "../../hooks/useUnsent";
import { counted } from "../../lib/counted";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { ListRow } from "../../ui/ListRow";
import { SheetRow } from "./SheetRow";

const row = { icon: LogOut, title: "Sign out", trailing: false };
/** Kept as drafts, though nobody would miss them. */
const TRIFLES = ["plant.tappedOn", "pairing.name"];

function holdsWork(drafts: Record<string, unknown>): boolean {
  return Object.entries(drafts).some(([name, draft]) => draft && !TRIFLES.includes(name));
}

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const unsent = useUnsentCount();
  const unfinished = useStore(useAccount().drafts.store, holdsWork);
  if (unsent === 0 && !unfinished) return <ListRow {...row} onPress={signOut} />;

  const message =
    unsent > 0
      ? `Your outbox still holds ${counted(unsent, "thing")}. Signing out empties it for good.`
      : "Something that you began is saved only on this device. Signing out deletes it for good.";
  return (
    <SheetRow
      {...row}
      sheet={(close) => (
        <ConfirmDialog
          visible
          destructive
          title="Not everything has been sent"
          message={message}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onCancel={close}
        />
      )}
    />
  );
}
