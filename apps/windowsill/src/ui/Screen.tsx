import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScroll } from "./FormScroll";
import { PageTitle } from "./PageTitle";
import { layout, space, useTheme } from "./theme";

/** Whatever this provides is shown at the top of every screen. */
export const ScreenBannerContext = createContext<ReactNode>(null);

type Props = {
  /** The browser's page title, which ends up in its history: never what a person wrote. */
  title: string;
  header?: ReactNode;
  footer?: ReactNode;
  scroll?: boolean;
  centred?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  title,
  header,
  footer,
  scroll = true,
  centred,
  style,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  const body = [
    styles.column,
    styles.body,
    Boolean(header) && styles.underHeader,
    centred && styles.centred,
    style,
  ];

  return (
    // Edge-to-edge Android doesn't resize for the keyboard, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={[styles.fill, { backgroundColor: colors.paper }]}
    >
      {Platform.OS === "web" && <PageTitle title={title} />}
      <View role="main" style={[styles.fill, safeArea]}>
        <View style={styles.column}>
          {banner}
          {header}
        </View>
        {scroll ? (
          <FormScroll style={body}>{children}</FormScroll>
        ) : (
          <View style={[styles.fill, body]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: layout.column, alignSelf: "center" },
  body: { gap: space.lg, padding: layout.gutter },
  underHeader: { paddingTop: space.sm },
  centred: { justifyContent: "center" },
  footer: { gap: space.sm, paddingHorizontal: layout.gutter, paddingVertical: space.md },
});
