import type { Ritual } from "@windowsill/shared/rituals";
import { useEffect, useEffectEvent, useRef } from "react";
import { useNotificationPermission } from "../../device/useNotificationPermission";
import { haptics } from "../../ui/haptics";

/** When the server takes the answer, the seal is felt, and notifications have a reason to ask. */
export function useSealingMoment(ritual: Ritual | undefined): void {
  const { ask } = useNotificationPermission();
  const sealed = ritual && ritual.mine !== null;
  const wasSealed = useRef(sealed);
  const onSealed = useEffectEvent(() => {
    haptics.seal();
    void ask();
  });

  useEffect(() => {
    if (sealed && wasSealed.current === false) onSealed();
    wasSealed.current = sealed;
  }, [sealed]);
}
