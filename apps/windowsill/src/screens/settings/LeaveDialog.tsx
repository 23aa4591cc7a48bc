import { pairingApi } from "@windowsill/shared/pairing";
import BookHeart from "lucide-react-native/icons/book-heart";
import Eraser from "lucide-react-native/icons/eraser";
import Lock from "lucide-react-native/icons/lock";
import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import { useCommand } from "../../hooks/useCommand";
import { useHome } from "../../hooks/useRead";
import { type Consequence, EndingDialog } from "./EndingDialog";

export function LeaveDialog({ onClose }: { onClose: () => void }): ReactElement {
  const partner = useHome().data?.partner.name ?? "your partner";
  const leave = useCommand(pairingApi.leave);
  const consequences: Consequence[] = [
    [BookHeart, "You both keep the keepsake, read-only. Anything unsent won’t arrive."],
    [Lock, "What’s still sealed stays with its author for good. Notes already due can be opened."],
    [Eraser, "You can each still delete your own doodles, notes and photos."],
    [
      Sprout,
      `You can pair again. A new partner sees none of this, and ${partner} sees nothing new.`,
    ],
  ];
  return (
    <EndingDialog
      title="Leave the couple?"
      message={`This closes your world for you and for ${partner}. It can’t be reopened.`}
      consequences={consequences}
      confirmLabel="Leave and close our world"
      cancelLabel="Stay"
      busy={leave.busy}
      error={leave.error}
      onConfirm={() => leave.run()}
      onCancel={onClose}
    />
  );
}
