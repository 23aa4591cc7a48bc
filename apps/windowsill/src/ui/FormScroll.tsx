import { type ReactElement, type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from "react-native";
import { space } from "./theme";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Keeps the focused input in view when the keyboard takes room. Only iOS needs the help. */
export function FormScroll({ style, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealInput(event: LayoutChangeEvent): void {
    if (Platform.OS !== "ios" || !content.current) return;
    const visible = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + space.xxl - visible);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      // A page with nothing to press must still scroll from a keyboard.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealInput}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={100}
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
  grow: { flexGrow: 1 },
});
