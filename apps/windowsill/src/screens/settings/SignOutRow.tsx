import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useSignOut } from "../../hooks/useAccount";
import { useUnsentCount } from "../../hooks/useUnsent";
import { counted } from "../../lib/counted";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { ListRow } from "../../ui/ListRow";
import { SheetRow } from "./SheetRow";

const row = { icon: LogOut, title: "Sign out", trailing: false };

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const unsent = useUnsentCount();
  if (unsent === 0) return <ListRow {...row} onPress={signOut} />;
  return (
    <SheetRow
      {...row}
      sheet={(close) => (
        <ConfirmDialog
          visible
          destructive
          title="Not everything has been sent"
          message={`Your outbox still holds ${counted(unsent, "thing")}. Signing out empties it for good.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onCancel={close}
        />
      )}
    />
  );
}
