import type { Ritual } from "@windowsill/shared/rituals";
import { useEffect, useRef } from "react";
import { haptics } from "../../ui/haptics";

/** When the server takes the answer, the seal is felt. */
export function useSealingMoment(ritual: Ritual | undefined): void {
  const sealed = ritual && ritual.mine !== null;
  const wasSealed = useRef(sealed);

  useEffect(() => {
    if (sealed && wasSealed.current === false) haptics.seal();
    wasSealed.current = sealed;
  }, [sealed]);
}
