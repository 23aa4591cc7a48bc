import { type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & { active?: boolean };

/** Takes the keyboard's or screen reader's focus, for content that replaces what had it. */
export function FocusPoint({ active = true, style, ...props }: Props): ReactElement {
  const view = useRef<View>(null);

  useEffect(() => {
    if (!active || !view.current) return;
    if (Platform.OS === "web") view.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(view.current, "focus");
  }, [active]);

  const focusable = Platform.OS === "web" ? ({ tabIndex: -1 } as const) : { accessible: true };
  return <View {...props} {...focusable} ref={view} style={[styles.ringless, style]} />;
}

const styles = StyleSheet.create({
  ringless: { outlineStyle: "solid", outlineWidth: 0 },
});
