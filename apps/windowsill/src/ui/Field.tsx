import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { layout, radius, space, useTheme } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string | null;
  hideLabel?: boolean;
  counter?: { count: number; max: number };
  trailing?: ReactNode;
};

type Props = FieldProps & { active: boolean; messageId?: string; children: ReactNode };

/** The label, box and message that every kind of input sits in. */
export function Field({
  label,
  hint,
  error,
  hideLabel,
  counter,
  trailing,
  active,
  messageId,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(error);
  const calmBorder = active ? colors.ink : colors.edge;
  const borderColor = error ? colors.wax : calmBorder;
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor },
          active && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {children}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error || hint || counter ? (
        <View style={styles.below}>
          <View id={messageId} aria-live="polite" style={styles.message}>
            {error ? (
              <Text role="alert" variant="label" tone="wax">
                {error}
              </Text>
            ) : null}
            {hint && !error ? (
              <Text variant="caption" tone="softInk">
                {hint}
              </Text>
            ) : null}
          </View>
          {counter && (
            <Text variant="caption" tone={counter.count > counter.max ? "wax" : "softInk"}>
              {`${counter.count} of ${counter.max}`}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: "row", minHeight: layout.control, borderWidth: 1, borderRadius: radius.md },
  trailing: { justifyContent: "flex-end", padding: 3 },
  below: { flexDirection: "row", gap: space.md },
  message: { flex: 1 },
});
