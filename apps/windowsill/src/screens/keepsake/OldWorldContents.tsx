import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { radius, space } from "../../ui/theme";
import { OldDatesSheet } from "../dates/OldDatesSheet";
import { kindIcons } from "./kindIcons";
import { daysOfWorld, type PastWorld } from "./pastWorld";

/** The ways to all that a closed world holds besides its memories. */
export function OldWorldContents({ world }: { world: PastWorld }): ReactElement {
  const [showsDates, setShowsDates] = useState(false);
  const open = (pathname: string) => (): void =>
    router.push({ pathname, params: { coupleId: world.id } });
  const ways = [
    { label: "Rituals", icon: kindIcons.ritual, onPress: open("/rituals") },
    { label: "Notes", icon: kindIcons.note, onPress: open("/notes") },
    { label: "Photos", icon: kindIcons.photo, onPress: open("/moments") },
    { label: "Doodles", icon: Pencil, onPress: open("/doodles") },
    { label: "Dates", icon: CalendarHeart, onPress: () => setShowsDates(true) },
  ];
  return (
    <View style={styles.contents}>
      <View>
        <Text variant="label">{daysOfWorld(world)}</Text>
        <Text variant="caption" tone="softInk">
          This world has closed. It’s still yours to read.
        </Text>
      </View>
      <View style={styles.ways}>
        {ways.map(({ label, icon, onPress }) => (
          <Card key={label} onPress={onPress} style={styles.way}>
            <Icon icon={icon} />
            <Text variant="small">{label}</Text>
          </Card>
        ))}
      </View>
      {showsDates && <OldDatesSheet coupleId={world.id} onClose={() => setShowsDates(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  contents: { gap: space.md, paddingBottom: space.xs },
  ways: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.xs },
  way: {
    minWidth: "18.4%",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 3,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
});
