import { notesApi } from "@windowsill/shared/notes";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { usePages } from "../../hooks/useRead";
import { useWorld } from "../../hooks/useWorld";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { NoteReader } from "./NoteReader";

export function NoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { coupleId } = useWorld();
  const { data, isFetched } = usePages(notesApi.list, { query: { coupleId } });
  const listed = data?.flatMap((page) => page.notes).find((note) => note.id === id);

  if (data || isFetched) return <NoteReader id={id} listed={listed} />;
  return (
    <Screen title="Note" header={<TopBar title="Note" exit="back" />}>
      <LoadingState />
    </Screen>
  );
}
