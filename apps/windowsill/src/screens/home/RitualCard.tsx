import type { Home } from "@windowsill/shared/home";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useUnsent } from "../../hooks/useUnsent";
import { formatDay } from "../../lib/when";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Pictured } from "../../ui/Pictured";
import { Text } from "../../ui/Text";
import { RitualMark } from "../rituals/RitualMark";
import { routeTo, standingOf, typeNames } from "../rituals/standing";
import { coupleDay } from "./coupleDay";
import { cardWords } from "./homeWords";
import { useKeptAtHand } from "./useKeptAtHand";

export function RitualCard({ home, now }: { home: Home; now: Date }): ReactElement {
  const { ritual } = home;
  useKeptAtHand(ritual);
  const standing = standingOf(ritual, useUnsent());
  const { title, detail, action, inviting } = cardWords(standing, home, now);
  const day = ritual.day === coupleDay(home, now) ? "Today" : formatDay(ritual.day, "short");
  const route = standing === "ready" ? `${routeTo(ritual)}?seal=break` : routeTo(ritual);
  return (
    <Card>
      <Pictured picture={<RitualMark standing={standing} size={52} />}>
        <View aria-live="polite" collapsable={false}>
          <Text variant="eyebrow" tone="softInk">
            {`${day} · ${typeNames[ritual.type]}`}
          </Text>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          <Text variant="caption" tone="softInk">
            {detail}
          </Text>
        </View>
      </Pictured>
      <Button
        variant={inviting ? "primary" : "secondary"}
        label={action}
        onPress={() => router.navigate(route)}
      />
    </Card>
  );
}
