import type { Reveal } from "@windowsill/shared/rituals";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWorld } from "../../hooks/useWorld";
import { formatDay } from "../../lib/when";
import { Appear } from "../../ui/Appear";
import { Button } from "../../ui/Button";
import { FocusPoint } from "../../ui/FocusPoint";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TopBar } from "../../ui/TopBar";
import { space } from "../../ui/theme";
import { AnswersTogether } from "./AnswersTogether";
import { Lines } from "./Lines";
import { PicksTogether } from "./PicksTogether";
import { headlineOf } from "./story";

type Props = { reveal: Reveal; onReplay: () => void };

export function Summary({ reveal, onReplay }: Props): ReactElement {
  const readOnly = useWorld().readOnly || reveal.readOnly;
  const replay = reveal.theirs && <Button variant="quiet" label="Replay" onPress={onReplay} />;
  const Together = reveal.type === "picks" ? PicksTogether : AnswersTogether;
  return (
    <Screen title="Reveal" header={<TopBar title={reveal.title} trailing={replay} />}>
      <Appear>
        <FocusPoint>
          <Text variant="caption" tone="softInk" centred>
            {formatDay(reveal.day)}
          </Text>
          <Text variant="title" heading={2} centred>
            {headlineOf(reveal)}
          </Text>
          {!reveal.theirs && (
            <Text variant="caption" tone="softInk" centred>
              The other half went with a deleted account.
            </Text>
          )}
        </FocusPoint>
      </Appear>
      <Appear delay={80}>
        <Together reveal={reveal} />
      </Appear>
      <Appear delay={160} style={styles.afterwards}>
        <View style={styles.talk}>
          <Text variant="eyebrow" tone="softInk" heading={2}>
            Talk about it
          </Text>
          <Text variant="heading">{reveal.talk}</Text>
        </View>
        <Lines reveal={reveal} readOnly={readOnly} />
      </Appear>
    </Screen>
  );
}

const styles = StyleSheet.create({
  afterwards: { flexGrow: 1, gap: space.sm },
  talk: { gap: space.xs, paddingVertical: space.xs },
});
