import type { ReactElement } from "react";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { OldKeepsakes } from "../keepsake/OldKeepsakes";
import { AccountSection } from "./AccountSection";
import { EndingsSection } from "./EndingsSection";
import { NotificationSections } from "./NotificationSections";
import { ProfileSection } from "./ProfileSection";
import { WorldSection } from "./WorldSection";

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Text variant="title" heading={1}>
        Settings
      </Text>
      <ProfileSection />
      <WorldSection />
      <NotificationSections />
      <OldKeepsakes footnote="They are no part of the world you share now." />
      <AccountSection />
      <EndingsSection />
    </Screen>
  );
}
