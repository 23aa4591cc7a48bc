import { type ReactElement, type Ref, useId, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { Field, type FieldProps } from "./Field";
import { space, typeScale, useTheme } from "./theme";

// No maxLength: it would silently cut pasted text, and it counts an emoji as several characters.
type Props = FieldProps &
  Omit<TextInputProps, "maxLength"> & {
    ref?: Ref<TextInput>;
    /** Starts as one line and wraps as it fills. Return submits it. */
    grows?: boolean;
  };

// react-native-web knows only blurOnSubmit, which React Native has replaced.
const growing: TextInputProps = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
  blurOnSubmit: true,
};

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  counter,
  trailing,
  grows,
  style,
  ...input
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const [active, setActive] = useState(false);
  const messageId = useId();
  return (
    <Field {...{ label, hint, error, hideLabel, counter, trailing, active, messageId }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        accessibilityHint={error || hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.softInk}
        cursorColor={colors.wax}
        {...(grows && growing)}
        {...input}
        onFocus={(event) => {
          setActive(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setActive(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          grows && styles.grows,
          { color: colors.ink },
          style,
        ]}
      />
    </Field>
  );
}

const { fontFamily, fontSize, lineHeight } = typeScale.body;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily,
    fontSize,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  grows: {
    alignSelf: "center",
    maxHeight: 170,
    lineHeight,
    ...Platform.select<object>({ web: { fieldSizing: "content" } }),
  },
  multiline: { minHeight: 148, maxHeight: 260, lineHeight, textAlignVertical: "top" },
});
