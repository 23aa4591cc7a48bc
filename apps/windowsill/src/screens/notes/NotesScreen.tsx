import { type Note, notesApi } from "@windowsill/shared/notes";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useNow } from "../../hooks/useNow";
import { usePages } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { useWorld } from "../../hooks/useWorld";
import { Envelope } from "../../ui/drawings/Envelope";
import { GiftList } from "../gifts/GiftList";
import { useDismissNotice } from "../gifts/useDismissNotice";
import { NoteCard } from "./NoteCard";
import { NoteReader } from "./NoteReader";

export function NotesScreen(): ReactElement {
  const world = useWorld();
  const now = useNow();
  const list = usePages(notesApi.list, { query: { coupleId: world.coupleId } });
  const notes = list.data?.flatMap((page) => page.notes) ?? [];
  const unsent = useUnsent("note");
  const [reading, setReading] = useState<Note>();
  useDismissNotice("note", notes);

  return (
    <GiftList
      title="Notes"
      query={list}
      items={notes}
      renderItem={(note) => <NoteCard {...{ note, world, now }} onPress={() => setReading(note)} />}
      unsent={unsent}
      picture={{ drawing: <Envelope width={200} /> }}
      invitation={`Write ${world.partnerName} a few words, and seal them until tonight, next week or next year.`}
      action={{ label: "Write a note", onPress: () => router.push("/notes/new") }}
    >
      {reading && (
        <NoteReader
          note={reading}
          partnerName={world.partnerName}
          onClose={() => setReading(undefined)}
        />
      )}
    </GiftList>
  );
}
