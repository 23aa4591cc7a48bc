import { type RitualSummary, ritualsApi } from "@windowsill/shared/rituals";
import Feather from "lucide-react-native/icons/feather";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { usePages } from "../../hooks/useRead";
import { useWorld } from "../../hooks/useWorld";
import { PagedList } from "../../shell/PagedList";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TopBar } from "../../ui/TopBar";
import { space } from "../../ui/theme";
import { RitualRow } from "./RitualRow";
import { underMonths } from "./underMonths";

export function RitualsScreen(): ReactElement {
  const world = useWorld();
  const query = usePages(ritualsApi.list, { query: { coupleId: world.coupleId } });

  function renderItem(item: string | RitualSummary): ReactElement {
    if (typeof item !== "string") return <RitualRow ritual={item} world={world} />;
    return (
      <Text variant="eyebrow" tone="softInk" heading={2} style={styles.month}>
        {item}
      </Text>
    );
  }

  return (
    <Screen
      title="All days"
      header={<TopBar title="All days" exit="back" />}
      scroll={false}
      style={styles.body}
    >
      <PagedList
        query={query}
        itemsOf={(pages) => underMonths(pages.flatMap(({ rituals }) => rituals))}
        keyOf={(item) => (typeof item === "string" ? item : item.id)}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={Feather}
            title="No days yet"
            message="Each day together brings one small ritual."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { padding: 0, paddingTop: 0 },
  month: { marginTop: space.sm },
});
