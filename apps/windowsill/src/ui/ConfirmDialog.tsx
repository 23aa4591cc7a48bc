import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  busy,
  disabled,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const choices = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? "destructive" : "primary"}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={choices}>
      <Text tone="softInk">{message}</Text>
      {children}
      {error ? <Notice kind="error" message={error} /> : null}
    </Sheet>
  );
}
