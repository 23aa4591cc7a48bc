import { momentsApi } from "@windowsill/shared/moments";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import { type ReactElement, useState } from "react";
import { useNow } from "../../hooks/useNow";
import { usePages } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { useWorld } from "../../hooks/useWorld";
import type { Action } from "../../ui/Button";
import { GiftList } from "../gifts/GiftList";
import { useDismissNotice } from "../gifts/useDismissNotice";
import { MomentCard } from "./MomentCard";
import { momentAt } from "./momentView";
import { StartMoment } from "./StartMoment";

export function MomentsScreen(): ReactElement {
  const { coupleId, partnerName } = useWorld();
  const now = useNow();
  const list = usePages(momentsApi.list, { query: { coupleId } });
  const moments = (list.data ?? [])
    .flatMap((page) => page.moments.map((moment) => momentAt(moment, now)))
    .filter(({ state, mine }) => state !== "expired" || mine);
  const unsent = useUnsent().filter(({ kind }) => kind === "moment" || kind === "photo");
  const [starting, setStarting] = useState(false);
  useDismissNotice("moment", moments);

  function show(id: string): void {
    router.navigate({ pathname: "/moments/[id]", params: { id, coupleId } });
  }

  function nextStep(): Action | undefined {
    const open = moments.find(({ state }) => state === "open");
    if (open?.mine || unsent.some(({ refusal }) => !refusal)) return undefined;
    if (open) return { label: "Add your photo", onPress: () => show(open.id) };
    return { label: "Start a moment", onPress: () => setStarting(true) };
  }

  return (
    <GiftList
      title="Photo moments"
      query={list}
      items={moments}
      renderItem={(moment) => (
        <MomentCard {...{ moment, partnerName, now }} onPress={() => show(moment.id)} />
      )}
      unsent={unsent}
      picture={{ icon: Camera }}
      invitation={`You and ${partnerName} each take a photo of the same thing, then see them side by side.`}
      action={nextStep()}
    >
      {starting && <StartMoment onStarted={show} onClose={() => setStarting(false)} />}
    </GiftList>
  );
}
