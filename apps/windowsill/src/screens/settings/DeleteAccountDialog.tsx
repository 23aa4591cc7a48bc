import { accountApi } from "@windowsill/shared/account";
import BookHeart from "lucide-react-native/icons/book-heart";
import DoorClosed from "lucide-react-native/icons/door-closed";
import Eraser from "lucide-react-native/icons/eraser";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useSignOut } from "../../hooks/useAccount";
import { useCommand } from "../../hooks/useCommand";
import { useHome } from "../../hooks/useRead";
import { type Consequence, EndingDialog } from "./EndingDialog";

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const partner = useHome().data?.partner.name;
  const erase = useCommand(accountApi.erase);
  const signOut = useSignOut();
  const consequences: Consequence[] = [
    [UserRoundX, "Your name and sign-in are erased, and you lose every keepsake."],
    [
      Eraser,
      "Your answers, lines, notes, doodles, photos and photo prompts are erased from every world, as are your matches.",
    ],
    [BookHeart, `${partner ?? "A former partner"} keeps their own half, the blooms and the dates.`],
  ];
  if (partner) consequences.unshift([DoorClosed, `Your world with ${partner} closes.`]);
  return (
    <EndingDialog
      title="Delete your account?"
      message="This happens at once and can’t be undone."
      consequences={consequences}
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      busy={erase.busy}
      error={erase.error}
      onConfirm={async () => (await erase.run()) && signOut()}
      onCancel={onClose}
    />
  );
}
