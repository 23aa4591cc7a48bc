import type { Home } from "@windowsill/shared/home";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../lib/when";
import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { coupleDay } from "./coupleDay";
import { streakWords } from "./homeWords";

const LONG_NAMES = 24;

export function HomeHeading({ home, now }: { home: Home; now: Date }): ReactElement {
  const names = `${home.myName} & ${home.partner.name}`;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" tone="softInk">
          {formatDay(coupleDay(home, now), "heading")}
        </Text>
        <Text variant={names.length > LONG_NAMES ? "heading" : "headline"} heading={1}>
          {names}
        </Text>
      </View>
      <Chip tone="leaf" icon={Sun} label={streakWords(home.streak.current)} style={styles.streak} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  words: { flexGrow: 1, flexBasis: 150 },
  streak: { marginTop: 10 },
});
