import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { isRightToLeft } from "./textDirection";
import { type Color, typeScale, useTheme } from "./theme";

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: Color;
  heading?: 1 | 2 | 3;
  centred?: boolean;
  /** Takes the rest of a row, and wraps within it. */
  fill?: boolean;
  /** Written by a person, so it runs in its own direction rather than the app's. */
  userText?: boolean;
};

/** Headings grow less than body text, as a phone’s own do, so that words stay whole. */
const LARGEST = 40;

export function Text({
  variant = "body",
  tone = "ink",
  heading,
  centred,
  fill,
  userText,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const rightToLeft =
    userText && typeof props.children === "string" && isRightToLeft(props.children);
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      maxFontSizeMultiplier={LARGEST / typeScale[variant].fontSize}
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color: colors[tone] },
        rightToLeft && styles.rightToLeft,
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: "100%", writingDirection: "ltr" },
  rightToLeft: { writingDirection: "rtl", textAlign: "right" },
  centred: { textAlign: "center" },
  fill: { flex: 1 },
});
