import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { space } from "../../ui/theme";
import { OldKeepsakes } from "../keepsake/OldKeepsakes";
import { UnsentNotice } from "../unsent/UnsentNotice";

type Props = { title: string; footer: ReactNode; children: ReactNode };

/** Someone unpaired has no tabs, so their account and old keepsakes are reached from here. */
export function UnpairedScreen({ title, footer, children }: Props): ReactElement {
  const header = (
    <View style={styles.header}>
      <IconButton icon={Settings} label="Settings" onPress={() => router.push("/account")} />
    </View>
  );
  return (
    <Screen title={title} header={header} footer={footer} centred style={styles.body}>
      {children}
      <UnsentNotice />
      <OldKeepsakes />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-end", paddingHorizontal: space.sm, paddingTop: space.sm },
  body: { paddingTop: 0 },
});
