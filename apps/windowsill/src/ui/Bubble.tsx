import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { radius, space, type Tone, useTheme } from "./theme";

type Props = {
  tone: Tone;
  name: string;
  text: string;
  numberOfLines?: number;
  children?: ReactNode;
};

export function Bubble({ tone, name, text, numberOfLines, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="eyebrow" tone={tone}>
        {name}
      </Text>
      <Text userText numberOfLines={numberOfLines}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 2, paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radius.md },
});
