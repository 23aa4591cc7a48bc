import { type Prompt, wordsFor } from "@windowsill/shared/rituals";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { FocusPoint } from "../../ui/FocusPoint";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { layout, radius, space, useTheme } from "../../ui/theme";

type Props = {
  prompts: Prompt[];
  values: string[];
  current: boolean;
  onRevisit: (place: number) => void;
};

export function LastLook({ prompts, values, current, onRevisit }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <FocusPoint active={current} style={styles.heading}>
        <Text variant="title" heading={2} centred>
          A last look
        </Text>
        <Text variant="caption" tone="softInk" centred>
          Once sealed, your picks can’t be changed.
        </Text>
      </FocusPoint>
      <View>
        {prompts.map((prompt, place) => {
          const value = values[place];
          return (
            <Touchable
              key={prompt.id}
              accessibilityHint="Goes back to this card"
              onPress={() => onRevisit(place)}
              style={[styles.row, { borderColor: colors.line }]}
            >
              <View style={styles.words}>
                <Text variant="caption" tone="softInk">
                  {prompt.text}
                </Text>
                <Text variant="heading" tone={value ? "wax" : "softInk"}>
                  {value ? wordsFor(prompt, value) : "Still to pick"}
                </Text>
              </View>
              <Icon icon={Pencil} size={18} tone="softInk" />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    marginHorizontal: layout.gutter,
    paddingHorizontal: layout.gutter,
    paddingBottom: space.sm,
    borderRadius: radius.xl,
  },
  heading: { flexGrow: 1, justifyContent: "center", gap: space.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.lg,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
