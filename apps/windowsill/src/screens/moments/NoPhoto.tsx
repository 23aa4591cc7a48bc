import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/Text";
import { radius, space, useTheme } from "../../ui/theme";

type Props = { message: string; children?: ReactNode };

/** Fills a frame whose photo is sealed, still to come or gone. */
export function NoPhoto({ message, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.blank, { backgroundColor: colors.paper }]}>
      {children}
      <Text variant="caption" tone="softInk" centred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
  },
});
