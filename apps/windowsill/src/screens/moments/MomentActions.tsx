import type { Moment } from "@windowsill/shared/moments";
import Clock from "lucide-react-native/icons/clock";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useState } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useTask } from "../../hooks/useTask";
import type { LocalImage } from "../../ports/images";
import type { Entry } from "../../sync/sends";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { DeleteDialog } from "../gifts/DeleteDialog";
import { deletionWarnings } from "./momentView";
import { PhotoButtons } from "./PhotoButtons";

function DeletePhoto({ moment: { id, state } }: { moment: Moment }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon={Trash}
        label="Delete my photo"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteDialog
          thing="photo"
          id={id}
          message={deletionWarnings[state]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function OnItsWay({ entry }: { entry: Entry<"photo"> }): ReactElement {
  const retry = useTask(useAccount().outbox.flush);
  if (entry.status === "sending") return <Notice icon={Clock} message="Sending your photo…" />;
  const action = { label: "Try again", onPress: retry.run, busy: retry.busy };
  return (
    <Notice
      icon={Clock}
      message="Your photo is in your outbox, and will go as soon as there’s a connection."
      action={action}
    />
  );
}

type Props = {
  moment: Moment;
  queued: Entry<"photo"> | undefined;
  readOnly: boolean;
  onPicked: (photo: LocalImage) => void;
};

export function MomentActions({ moment, queued, readOnly, onPicked }: Props): ReactNode {
  if (moment.mine) return <DeletePhoto moment={moment} />;
  if (queued) return <OnItsWay entry={queued} />;
  return moment.state === "open" && !readOnly && <PhotoButtons onPicked={onPicked} />;
}
