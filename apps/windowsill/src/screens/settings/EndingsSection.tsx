import DoorOpen from "lucide-react-native/icons/door-open";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useAccount } from "../../hooks/useAccount";
import { Section } from "../../ui/Section";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { LeaveDialog } from "./LeaveDialog";
import { SheetRow } from "./SheetRow";

export function EndingsSection(): ReactElement {
  const paired = useAccount().coupleId !== null;
  return (
    <Section>
      {paired && (
        <SheetRow
          destructive
          icon={DoorOpen}
          title="Leave the couple"
          sheet={(close) => <LeaveDialog onClose={close} />}
        />
      )}
      <SheetRow
        destructive
        icon={UserRoundX}
        title="Delete account"
        sheet={(close) => <DeleteAccountDialog onClose={close} />}
      />
    </Section>
  );
}
