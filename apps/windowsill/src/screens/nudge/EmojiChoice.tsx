import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Choice } from "../../ui/Choice";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { layout, radius, space } from "../../ui/theme";

const SUGGESTED = ["🥰", "😘", "🤗", "☕", "🌙"];

type KeyProps = { label: string; chosen: boolean; onPress: () => void; children: ReactNode };

function Key({ label, chosen, onPress, children }: KeyProps): ReactElement {
  return (
    <Choice role="checkbox" aria-label={label} chosen={chosen} onPress={onPress} style={styles.key}>
      {children}
    </Choice>
  );
}

type Props = { value: string; error: string | undefined; onChange: (emoji: string) => void };

/** At most one is chosen, and a second tap lets it go. */
export function EmojiChoice({ value, error, onChange }: Props): ReactElement {
  const [typing, setTyping] = useState(false);

  function choose(emoji: string, byTyping = false): void {
    setTyping(byTyping);
    onChange(emoji);
  }

  return (
    <View role="group" aria-label="Emoji" style={styles.choice}>
      <Text variant="eyebrow" tone="softInk" centred>
        Add an emoji, if you like
      </Text>
      <View style={styles.keys}>
        {SUGGESTED.map((emoji) => (
          <Key
            key={emoji}
            label={emoji}
            chosen={emoji === value}
            onPress={() => choose(emoji === value ? "" : emoji)}
          >
            <Text variant="headline" allowFontScaling={false}>
              {emoji}
            </Text>
          </Key>
        ))}
        <Key label="Another emoji" chosen={typing} onPress={() => choose("", !typing)}>
          <Icon icon={Plus} tone="softInk" />
        </Key>
      </View>
      {typing && (
        <TextField
          label="Your own emoji"
          hint="Any one from your keyboard."
          value={value}
          error={error}
          onChangeText={onChange}
          autoFocus
          autoCorrect={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.md },
  keys: { flexDirection: "row", justifyContent: "space-between" },
  key: {
    width: "15%",
    height: layout.control,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
});
