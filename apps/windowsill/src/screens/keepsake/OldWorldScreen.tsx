import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useMe } from "../../hooks/useRead";
import { useWorld } from "../../hooks/useWorld";
import { NotFoundScreen } from "../../shell/NotFoundScreen";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { BlankPage } from "./BlankPage";
import { KeepsakeViews } from "./KeepsakeViews";
import { OldWorldContents } from "./OldWorldContents";
import { nameOfWorld } from "./pastWorld";

export function OldWorldScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const world = useWorld(id);
  const past = useMe().pastWorlds.find((closed) => closed.id === id);
  if (!past) return <NotFoundScreen />;

  const header = <TopBar exit="back" title={nameOfWorld(past)} />;
  const empty = (
    <BlankPage message="Anything that you sealed is still under Rituals, Notes or Photos." />
  );
  return (
    <Screen title="Old keepsake" header={header} scroll={false} style={styles.body}>
      <KeepsakeViews
        world={world}
        empty={empty}
        aboveMemories={<OldWorldContents world={past} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { padding: 0, paddingTop: 0 } });
