import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { World } from "../../hooks/useWorld";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { layout, space } from "../../ui/theme";
import { Timeline } from "./Timeline";
import { Weeks } from "./Weeks";
import { Year } from "./Year";

const views = [
  { value: "memories", label: "Memories" },
  { value: "weeks", label: "Weeks" },
  { value: "year", label: "Year" },
] as const;

type Props = { world: World; empty: ReactElement; aboveMemories?: ReactElement };

export function KeepsakeViews({ world, empty, aboveMemories }: Props): ReactElement {
  const [view, setView] = useState<(typeof views)[number]["value"]>("memories");
  return (
    <View style={styles.fill}>
      <View style={styles.views}>
        <SegmentedControl label="Keepsake views" options={views} value={view} onChange={setView} />
      </View>
      {view === "memories" && <Timeline world={world} header={aboveMemories} empty={empty} />}
      {view === "weeks" && <Weeks coupleId={world.coupleId} empty={empty} />}
      {view === "year" && <Year coupleId={world.coupleId} empty={empty} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  views: { paddingHorizontal: layout.gutter, paddingBottom: space.sm },
});
