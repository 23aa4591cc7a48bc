import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Appear } from "./Appear";
import { FormScroll } from "./FormScroll";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { layout, radius, space, useTheme } from "./theme";
import { useShortScreen } from "./useShortScreen";

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ visible, title, onClose, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const short = useShortScreen();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + space.lg }]}
      >
        <Appear
          style={[styles.sheet, { backgroundColor: colors.paper, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text variant={short ? "heading" : "headline"} heading={2} fill style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <FormScroll style={styles.body}>{children}</FormScroll>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Appear>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: layout.column,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: {
    flexDirection: "row",
    paddingTop: space.lg,
    paddingLeft: layout.gutter,
    paddingRight: space.sm,
  },
  title: { paddingTop: 7 },
  body: { gap: space.lg, padding: layout.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
