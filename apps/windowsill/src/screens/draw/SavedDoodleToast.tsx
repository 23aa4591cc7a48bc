import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useDelivery } from "../../hooks/useDelivery";
import { useHome } from "../../hooks/useRead";
import { Toast } from "../../ui/Toast";

/** Confirms a doodle that left the outbox after its author had moved on. */
export function SavedDoodleToast(): ReactNode {
  const [delivery, markTold] = useDelivery("doodle");
  const partner = useHome().data?.partner;
  if (!delivery || !partner) return null;
  return (
    <Toast
      key={delivery.key}
      tone="leaf"
      icon={Check}
      message={`Saved for ${partner.name}`}
      onGone={markTold}
    />
  );
}
