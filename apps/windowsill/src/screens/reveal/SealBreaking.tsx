import { type ReactElement, useEffect } from "react";
import { haptics } from "../../ui/haptics";
import { useReducedMotion } from "../../ui/useReducedMotion";
import { EnvelopeNote } from "../ritual/EnvelopeNote";
import { useTimeline } from "./useTimeline";

type Props = { breaking: boolean; onOpen: () => void };

export function SealBreaking({ breaking, onOpen }: Props): ReactElement {
  const duration = useReducedMotion() ? 400 : 1400;
  const opening = useTimeline({ playing: breaking, delay: 200, duration, onEnd: onOpen });

  useEffect(() => {
    if (breaking) haptics.seal();
  }, [breaking]);

  return <EnvelopeNote title="Ready to open" lines={["You have both played."]} opening={opening} />;
}
