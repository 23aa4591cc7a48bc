import type { ComponentProps, ReactElement } from "react";
import { ConfirmDialog } from "../../ui/ConfirmDialog";

type Props = Pick<
  ComponentProps<typeof ConfirmDialog>,
  "visible" | "busy" | "error" | "onConfirm" | "onCancel"
>;

export function RemoveLineDialog(props: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Remove your line?"
      message="It goes from this memory for both of you."
      confirmLabel="Remove"
      destructive
      {...props}
    />
  );
}
