import { daySchema } from "@windowsill/shared/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useWorld } from "../../hooks/useWorld";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { BlankPage } from "./BlankPage";
import { spanTitle } from "./periodWords";
import { Timeline } from "./Timeline";
import { useKeepsakeDay } from "./useKeepsakeDay";

const spanSchema = z.object({ from: daySchema, to: daySchema });

/** The memories of one week or month. */
export function MemoriesScreen(): ReactElement {
  const span = spanSchema.safeParse(useLocalSearchParams()).data;
  const world = useWorld();
  const today = useKeepsakeDay();
  const header = <TopBar exit="back" title={span ? spanTitle(span, today) : "Memories"} />;
  const empty = <BlankPage message="Go back to choose other days." />;
  return (
    <Screen title="Memories" header={header} scroll={false} style={styles.body}>
      <Timeline world={world} span={span} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { padding: 0, paddingTop: 0 } });
