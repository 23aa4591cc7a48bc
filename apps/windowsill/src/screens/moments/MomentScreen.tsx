import { momentsApi } from "@windowsill/shared/moments";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useNow } from "../../hooks/useNow";
import { usePages, useRead } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { useWorld } from "../../hooks/useWorld";
import type { LocalImage } from "../../ports/images";
import { Loaded } from "../../shell/Loaded";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { useDismissNotice } from "../gifts/useDismissNotice";
import { UnsentCards } from "../unsent/UnsentCards";
import { MomentActions } from "./MomentActions";
import { MomentDetail } from "./MomentDetail";
import { momentAt } from "./momentView";
import { PhotoReview } from "./PhotoReview";

export function MomentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { coupleId, readOnly, partnerName } = useWorld();
  const now = useNow();
  const read = useRead(momentsApi.read, { id });
  // The list's copy lets someone with no connection add a photo to a moment they haven't opened.
  const pages = usePages(momentsApi.list, { query: { coupleId } }).data;
  const known =
    read.data ?? pages?.flatMap((page) => page.moments).find((listed) => listed.id === id);
  const moment = known && momentAt(known, now);
  const unsent = useUnsent("photo").filter((entry) => entry.id === id);
  const queued = unsent.find(({ refusal }) => !refusal);
  const refused = unsent.filter(({ refusal }) => refusal);
  const [picked, setPicked] = useState<LocalImage>();
  useDismissNotice("moment", moment ? [moment] : []);

  if (picked)
    return <PhotoReview momentId={id} photo={picked} onDone={() => setPicked(undefined)} />;
  return (
    <Screen
      title="Photo moment"
      header={<TopBar title="Photo moment" exit="back" />}
      footer={moment && <MomentActions {...{ moment, queued, readOnly }} onPicked={setPicked} />}
      centred
    >
      <Loaded query={{ ...read, data: moment }}>
        {(loaded) => <MomentDetail moment={loaded} {...{ partnerName, now, queued }} />}
      </Loaded>
      {refused.length > 0 && <UnsentCards entries={refused} />}
    </Screen>
  );
}
