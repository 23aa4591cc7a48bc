import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { useWorld } from "../../hooks/useWorld";
import { formatInstant } from "../../lib/when";
import { Envelope } from "../../ui/drawings/Envelope";
import { useShortScreen } from "../../ui/useShortScreen";
import { SentGift } from "../gifts/SentGift";
import { useSentGift } from "../gifts/useSentGift";
import type { QueuedNote } from "./NoteForm";

type Props = { note: QueuedNote; onWriteAnother: () => void };

export function SentNote({ note, onWriteAnother }: Props): ReactElement {
  const width = useShortScreen() ? 200 : 280;
  const { partnerName } = useWorld();
  const { entry, reply } = useSentGift("note", note.key);
  const now = useNow();
  const message =
    new Date(note.openAt) > now
      ? `They can see that it’s there. It stays sealed until ${formatInstant(note.openAt, now)}.`
      : "Its time has come, so it’s theirs to open.";
  return (
    <SentGift
      pageTitle="New note"
      entry={entry}
      confirmation={reply && { title: `Sealed for ${partnerName}`, message }}
      another={{ label: "Write another", onPress: onWriteAnother }}
    >
      <Envelope width={width} waxed={reply !== undefined} />
    </SentGift>
  );
}
