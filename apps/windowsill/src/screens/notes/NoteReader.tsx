import type { Note } from "@windowsill/shared/notes";
import MailX from "lucide-react-native/icons/mail-x";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useWorldEvents } from "../../hooks/useConnection";
import { useWorld } from "../../hooks/useWorld";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { leaveScreen } from "../../ui/leaveScreen";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { DeleteDialog } from "../gifts/DeleteDialog";
import { Letter } from "./Letter";
import { Unsealing } from "./Unsealing";

/** Without `listed`, as after a link to an old note, the server is asked for it. */
type Props = { id: string; listed: Note | undefined };

export function NoteReader({ id, listed }: Props): ReactElement {
  const { partnerName } = useWorld();
  // The list has the words before the envelope has finished opening, so it isn't followed.
  const [note, setNote] = useState(listed);
  const [deleting, setDeleting] = useState(false);
  const [gone, setGone] = useState(false);
  useWorldEvents((event) => event.type === "note_deleted" && event.noteId === id && setGone(true));

  if (gone && !deleting) {
    return (
      <Screen title="Note" header={<TopBar title="Note" exit="back" />}>
        <EmptyState icon={MailX} title="This note isn’t here any more" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Note"
      header={<TopBar title={note?.fromMe ? "Your note" : `From ${partnerName}`} exit="back" />}
      footer={
        note?.fromMe && (
          <Button
            variant="quiet"
            icon={Trash}
            label="Delete this note"
            onPress={() => setDeleting(true)}
          />
        )
      }
      centred
    >
      {note?.body ? <Letter note={note} /> : <Unsealing id={id} onOpened={setNote} />}
      {deleting && (
        <DeleteDialog
          thing="note"
          id={id}
          message="It will be removed for both of you, and from your keepsake."
          onClose={() => setDeleting(false)}
          onDeleted={leaveScreen}
        />
      )}
    </Screen>
  );
}
