import type { ReactElement } from "react";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { OldKeepsakes } from "../keepsake/OldKeepsakes";
import { AccountSection } from "./AccountSection";
import { EndingsSection } from "./EndingsSection";
import { ProfileSection } from "./ProfileSection";

/** Settings for someone unpaired, who has no tabs. */
export function AccountScreen(): ReactElement {
  return (
    <Screen title="Settings" header={<TopBar exit="back" title="Settings" />}>
      <ProfileSection />
      <OldKeepsakes />
      <AccountSection />
      <EndingsSection />
    </Screen>
  );
}
