import type { Reveal } from "@windowsill/shared/rituals";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Bubble } from "../../ui/Bubble";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { LineField } from "./LineField";
import { RemoveLineDialog } from "./RemoveLineDialog";
import { useMyLine } from "./useMyLine";

export function MyLine({ reveal }: { reveal: Reveal }): ReactElement {
  const { text, unsent, draft, setDraft, clearDraft, save, error } = useMyLine(reveal);
  const [removing, setRemoving] = useState(false);

  function remove(): void {
    setRemoving(false);
    void save(null);
  }

  return (
    <>
      {text === null || draft !== null ? (
        <LineField
          value={draft ?? ""}
          onChange={setDraft}
          onSave={save}
          onCancel={text === null ? undefined : clearDraft}
        />
      ) : (
        <Bubble tone="wax" name="You" text={text}>
          <View style={styles.actions}>
            <Text variant="caption" tone="softInk" fill>
              {unsent?.status === "waiting" && "Waiting to send"}
            </Text>
            <Button
              variant="quiet"
              label="Edit"
              aria-label="Edit your line"
              onPress={() => setDraft(text)}
            />
            <Button
              variant="quiet"
              label="Remove"
              aria-label="Remove your line"
              onPress={() => setRemoving(true)}
            />
          </View>
        </Bubble>
      )}
      {error && <Notice kind="error" message={error} />}
      <RemoveLineDialog visible={removing} onConfirm={remove} onCancel={() => setRemoving(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginTop: -space.xs,
    marginRight: -space.sm,
    marginBottom: -10,
  },
});
