import AtSign from "lucide-react-native/icons/at-sign";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useMe } from "../../hooks/useRead";
import { ListRow } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { NameSheet } from "./NameSheet";
import { PasswordRow } from "./PasswordRow";
import { SheetRow } from "./SheetRow";

export function ProfileSection(): ReactElement {
  const { displayName, email } = useMe();
  return (
    <Section title="You">
      <SheetRow
        icon={UserRound}
        title="Display name"
        detail={displayName ?? "Not chosen yet"}
        sheet={(close) => <NameSheet onClose={close} />}
      />
      <ListRow icon={AtSign} title="Signed in with" detail={email ?? "Apple"} />
      {email !== null && <PasswordRow />}
    </Section>
  );
}
