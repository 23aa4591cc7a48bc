import { ritualsApi } from "@windowsill/shared/rituals";
import { type ReactElement, useState } from "react";
import { useCommand } from "../../hooks/useCommand";
import { Bubble } from "../../ui/Bubble";
import { Button } from "../../ui/Button";
import { RemoveLineDialog } from "./RemoveLineDialog";

/** Your line in a closed world, where it can no longer be edited but can still be taken back. */
export function KeptLine({ ritualId, text }: { ritualId: string; text: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  const remove = useCommand(ritualsApi.setLine);
  return (
    <>
      <Bubble tone="wax" name="You" text={text} />
      <Button variant="quiet" label="Remove your line" onPress={() => setAsking(true)} />
      <RemoveLineDialog
        visible={asking}
        busy={remove.busy}
        error={remove.error}
        onConfirm={() => remove.run({ id: ritualId, body: { text: null } })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
