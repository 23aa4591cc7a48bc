import { type ReactElement, type ReactNode, useState } from "react";
import { type Action, Button } from "./Button";
import { FocusPoint } from "./FocusPoint";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Question = { title: string; message: string; confirm: Action; error?: string };

type Props = {
  title: string;
  save: Action;
  error?: string;
  /** Whether closing would lose something, and so has to ask first. */
  edited: boolean;
  removal?: Question & { label: string };
  onClose: () => void;
  children: ReactNode;
};

/** A question takes the form's place in the same sheet, so two modals never close at once. */
export function FormSheet({
  title,
  save,
  error,
  edited,
  removal,
  onClose,
  children,
}: Props): ReactElement {
  const [asking, setAsking] = useState<"discard" | "removal">();
  const discard: Question = {
    title: "Discard your changes?",
    message: "What you entered hasn’t been saved.",
    confirm: { label: "Discard", onPress: onClose },
  };
  const question = asking && { discard, removal }[asking];
  const resume = (): void => setAsking(undefined);

  if (question) {
    const answers = (
      <>
        <Button variant="destructive" {...question.confirm} />
        <Button variant="secondary" label="Keep editing" onPress={resume} />
      </>
    );
    return (
      <Sheet visible title={question.title} onClose={resume} footer={answers}>
        <FocusPoint>
          <Text tone="softInk">{question.message}</Text>
        </FocusPoint>
        {question.error ? <Notice kind="error" message={question.error} /> : null}
      </Sheet>
    );
  }

  const actions = (
    <>
      {error ? <Notice kind="error" message={error} /> : null}
      <Button {...save} />
      {removal && (
        <Button variant="quiet" label={removal.label} onPress={() => setAsking("removal")} />
      )}
    </>
  );
  const close = edited ? () => setAsking("discard") : onClose;
  return (
    <Sheet visible title={title} onClose={close} footer={actions}>
      {children}
    </Sheet>
  );
}
