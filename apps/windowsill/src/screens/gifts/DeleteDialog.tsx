import { doodlesApi } from "@windowsill/shared/doodles";
import { momentsApi } from "@windowsill/shared/moments";
import { notesApi } from "@windowsill/shared/notes";
import type { ReactElement, ReactNode } from "react";
import { useCommand } from "../../hooks/useCommand";
import { ConfirmDialog } from "../../ui/ConfirmDialog";

const removals = {
  doodle: doodlesApi.remove,
  note: notesApi.remove,
  photo: momentsApi.removePhoto,
};

type Props = {
  thing: keyof typeof removals;
  id: string;
  message: string;
  onClose: () => void;
  onDeleted?: () => void;
  children?: ReactNode;
};

export function DeleteDialog({
  thing,
  id,
  message,
  onClose,
  onDeleted = onClose,
  children,
}: Props): ReactElement {
  const remove = useCommand(removals[thing]);
  return (
    <ConfirmDialog
      visible
      title={`Delete this ${thing}?`}
      message={message}
      confirmLabel="Delete it"
      cancelLabel="Keep it"
      destructive
      busy={remove.busy}
      error={remove.error}
      onConfirm={async () => (await remove.run({ id })) && onDeleted()}
      onCancel={onClose}
    >
      {children}
    </ConfirmDialog>
  );
}
