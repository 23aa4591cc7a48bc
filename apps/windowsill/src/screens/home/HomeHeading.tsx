import type { Home } from "@windowsill/shared/home";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatDay } from "../../lib/when";
import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { coupleDay } from "./coupleDay";
import { streakWords } from "./homeWords";

const LETTERS_BESIDE_STREAK = 20;

export function HomeHeading({ home, now }: { home: Home; now: Date }): ReactElement {
  const both = `${home.myName} & ${home.partner.name}`;
  const beside = both.length * useWindowDimensions().fontScale <= LETTERS_BESIDE_STREAK;
  const names = (
    <Text variant={beside ? "headline" : "heading"} heading={1}>
      {both}
    </Text>
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="caption" tone="softInk">
            {formatDay(coupleDay(home, now), "heading")}
          </Text>
          {beside && names}
        </View>
        <Chip
          tone="leaf"
          icon={Sun}
          label={streakWords(home.streak.current)}
          style={styles.streak}
        />
      </View>
      {!beside && names}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  words: { flexGrow: 1, flexBasis: 150 },
  streak: { alignSelf: "center" },
});
