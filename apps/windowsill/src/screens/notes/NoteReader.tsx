import type { Note } from "@windowsill/shared/notes";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { Button } from "../../ui/Button";
import { Overlay } from "../../ui/Overlay";
import { DeleteDialog } from "../gifts/DeleteDialog";
import { addressOf } from "./addressOf";
import { Letter } from "./Letter";
import { Unsealing } from "./Unsealing";

type Props = { note: Note; partnerName: string; onClose: () => void };

export function NoteReader({ note: tapped, partnerName, onClose }: Props): ReactElement {
  const [note, setNote] = useState(tapped);
  const [deleting, setDeleting] = useState(false);
  return (
    <Overlay
      title="Notes"
      heading={addressOf(note, partnerName).line}
      onClose={onClose}
      footer={
        note.fromMe && (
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
      {note.body === null ? <Unsealing id={note.id} onOpened={setNote} /> : <Letter note={note} />}
      {deleting && (
        <DeleteDialog
          thing="note"
          id={note.id}
          message="It will be removed for both of you, and from your keepsake."
          onClose={() => setDeleting(false)}
          onDeleted={onClose}
        />
      )}
    </Overlay>
  );
}
