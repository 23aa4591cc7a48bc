import { type Doodle, doodlesApi } from "@windowsill/shared/doodles";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useNow } from "../../hooks/useNow";
import { usePages } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { useWorld } from "../../hooks/useWorld";
import { DeleteDialog } from "../gifts/DeleteDialog";
import { GiftList } from "../gifts/GiftList";
import { useDismissNotice } from "../gifts/useDismissNotice";
import { DoodleCard } from "./DoodleCard";
import { DoodleTile } from "./DoodleTile";

export function DoodlesScreen(): ReactElement {
  const { coupleId, partnerName } = useWorld();
  const now = useNow();
  const list = usePages(doodlesApi.list, { query: { coupleId } });
  const doodles = list.data?.flatMap((page) => page.doodles) ?? [];
  const unsent = useUnsent("doodle");
  const [deleting, setDeleting] = useState<Doodle>();
  useDismissNotice("doodle", doodles);

  return (
    <GiftList
      title="Doodles"
      query={list}
      items={doodles}
      columns={2}
      renderItem={(doodle) => (
        <DoodleCard {...{ doodle, partnerName, now }} onDelete={() => setDeleting(doodle)} />
      )}
      unsent={unsent}
      picture={{ icon: Pencil }}
      invitation={`A heart, a cup of tea, a wobbly cat. Whatever you draw goes to ${partnerName}’s widget.`}
      action={{ label: "Draw something", onPress: () => router.dismissTo("/draw") }}
    >
      {deleting && (
        <DeleteDialog
          thing="doodle"
          id={deleting.id}
          message="It will be removed for both of you."
          onClose={() => setDeleting(undefined)}
        >
          <DoodleTile source={deleting.imageUrl} label="Your doodle" size={120} />
        </DeleteDialog>
      )}
    </GiftList>
  );
}
