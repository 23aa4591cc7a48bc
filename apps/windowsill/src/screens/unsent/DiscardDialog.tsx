import type { ReactElement } from "react";
import { ConfirmDialog } from "../../ui/ConfirmDialog";

type Props = { visible: boolean; onConfirm: () => void; onCancel: () => void };

export function DiscardDialog(props: Props): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title="Discard this?"
      message="It will be removed from this device, and Windowsill will stop trying to send it."
      confirmLabel="Discard it"
      cancelLabel="Keep it"
      destructive
    />
  );
}
