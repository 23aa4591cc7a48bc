import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Steps } from "../../ui/Steps";
import { layout, space } from "../../ui/theme";

/** Sits under a `TopBar`. */
export function StepsBar(props: ComponentProps<typeof Steps>): ReactElement {
  return (
    <View style={styles.bar}>
      <Steps label="Card" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: layout.gutter, paddingTop: space.xs, paddingBottom: space.md },
});
