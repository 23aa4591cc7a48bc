import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TextField } from "../../ui/TextField";
import { typeScale } from "../../ui/theme";

export function CodeField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField autoCorrect={false} spellCheck={false} style={styles.code} {...props} />;
}

const { fontFamily, fontSize } = typeScale.title;

const styles = StyleSheet.create({
  code: { fontFamily, fontSize, letterSpacing: 8, textAlign: "center" },
});
