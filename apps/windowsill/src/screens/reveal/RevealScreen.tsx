import { type Reveal, ritualsApi } from "@windowsill/shared/rituals";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useRead } from "../../hooks/useRead";
import { useSend } from "../../hooks/useSend";
import { useUnsent } from "../../hooks/useUnsent";
import { standingOf } from "../rituals/standing";
import { Summary } from "./Summary";
import { Unavailable } from "./Unavailable";
import { Unveiling } from "./Unveiling";

/** `breaking` is for someone who has already pressed "Break the seal" or "Replay". */
type Scene = "sealed" | "breaking" | "summary";

function Revealed({ reveal, opensOn }: { reveal: Reveal; opensOn: Scene }): ReactElement {
  const unseen = standingOf(reveal, useUnsent()) === "ready";
  const [scene, setScene] = useState(unseen ? opensOn : "summary");
  const { send } = useSend("seen");
  // A saved copy can be out of date about whether it has been opened.
  const openedElsewhere = scene === "sealed" && !unseen;
  const finished = scene === "summary" || openedElsewhere || !reveal.theirs;

  // A reveal that is left half-way stays ready, so that it can be had in full later.
  const markSeen = useEffectEvent(() => unseen && send({ id: reveal.id }));
  useEffect(() => {
    if (finished) void markSeen();
  }, [finished]);

  if (finished) return <Summary reveal={reveal} onReplay={() => setScene("breaking")} />;
  return (
    <Unveiling reveal={reveal} atOnce={scene === "breaking"} onEnd={() => setScene("summary")} />
  );
}

export function RevealScreen(): ReactElement {
  const { id, seal } = useLocalSearchParams<{ id: string; seal?: "break" }>();
  const query = useRead(ritualsApi.reveal, { id });
  if (!query.data) return <Unavailable id={id} query={query} />;
  return <Revealed key={id} reveal={query.data} opensOn={seal ? "breaking" : "sealed"} />;
}
