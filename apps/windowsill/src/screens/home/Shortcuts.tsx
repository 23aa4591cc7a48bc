import type { Home, NoticeKind } from "@windowsill/shared/home";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Heart from "lucide-react-native/icons/heart";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { useLargeText } from "../../ui/largeText";
import { Text } from "../../ui/Text";
import { radius, space } from "../../ui/theme";
import { useNotice } from "./useNotice";

const shortcuts: { label: string; icon: LucideIcon; route: string; news: NoticeKind[] }[] = [
  { label: "Draw", icon: Pencil, route: "/draw", news: [] },
  { label: "Nudge", icon: Heart, route: "/nudge", news: ["nudge"] },
  { label: "Note", icon: Mail, route: "/notes", news: ["note", "note_due"] },
  { label: "Photo", icon: Camera, route: "/moments", news: ["moment"] },
];

export function Shortcuts({ home }: { home: Home }): ReactElement {
  const twoByTwo = useLargeText();
  const nudge = useNotice(home, "nudge");

  // A nudge has no list in which to be seen, so following its dot is what clears it.
  function open(route: string, news: NoticeKind[]): void {
    if (news.includes("nudge")) nudge?.dismiss();
    router.navigate(route);
  }

  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, route, news }) => (
        <Card
          key={label}
          onPress={() => open(route, news)}
          style={[styles.shortcut, twoByTwo && styles.half]}
        >
          <Icon icon={icon} />
          <Text variant="label">{label}</Text>
          {home.notices.some(({ kind }) => news.includes(kind)) && <Badge style={styles.badge} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: "20%",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  half: { flexBasis: "40%" },
  badge: { position: "absolute", top: 6, right: space.sm },
});
