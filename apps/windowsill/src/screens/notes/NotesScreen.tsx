import { notesApi } from "@windowsill/shared/notes";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { usePages } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { useWorld } from "../../hooks/useWorld";
import { Envelope } from "../../ui/drawings/Envelope";
import { GiftList } from "../gifts/GiftList";
import { useDismissNotice } from "../gifts/useDismissNotice";
import { NoteCard } from "./NoteCard";

export function NotesScreen(): ReactElement {
  const world = useWorld();
  const now = useNow();
  const list = usePages(notesApi.list, { query: { coupleId: world.coupleId } });
  const notes = list.data?.flatMap((page) => page.notes) ?? [];
  const unsent = useUnsent("note");
  useDismissNotice("note", notes);

  function read(id: string): void {
    router.navigate({ pathname: "/notes/[id]", params: { id, coupleId: world.coupleId } });
  }

  return (
    <GiftList
      title="Notes"
      query={list}
      items={notes}
      renderItem={(note) => <NoteCard {...{ note, world, now }} onPress={() => read(note.id)} />}
      unsent={unsent}
      picture={{ drawing: <Envelope width={200} /> }}
      invitation={`Write ${world.partnerName} a few words, and seal them until tonight, next week or next year.`}
      action={{ label: "Write a note", onPress: () => router.navigate("/notes/new") }}
    />
  );
}
