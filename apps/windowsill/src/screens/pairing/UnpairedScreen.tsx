import { router } from "expo-router";
import BookHeart from "lucide-react-native/icons/book-heart";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMe } from "../../hooks/useRead";
import { formatDay } from "../../lib/when";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { space } from "../../ui/theme";
import { UnsentNotice } from "../unsent/UnsentNotice";

type Props = { title: string; footer: ReactNode; children: ReactNode };

/** Someone unpaired has no tabs, so their account and old keepsakes are reached from here. */
export function UnpairedScreen({ title, footer, children }: Props): ReactElement {
  const { pastWorlds } = useMe();
  const header = (
    <View style={styles.header}>
      <IconButton icon={Settings} label="Settings" onPress={() => router.push("/account")} />
    </View>
  );
  return (
    <Screen title={title} header={header} footer={footer} centred style={styles.body}>
      {children}
      <UnsentNotice />
      {pastWorlds.length > 0 && (
        <Section title="Old keepsakes">
          {pastWorlds.map(({ id, partnerName, pairedOn, endedOn }) => (
            <ListRow
              key={id}
              icon={BookHeart}
              title={partnerName ? `With ${partnerName}` : "An earlier world"}
              detail={`${formatDay(pairedOn, "full")} to ${formatDay(endedOn, "full")}`}
              onPress={() => router.push(`/world/${id}`)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-end", paddingHorizontal: space.sm, paddingTop: space.sm },
  body: { paddingTop: 0 },
});
