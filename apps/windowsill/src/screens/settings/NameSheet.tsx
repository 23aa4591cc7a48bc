import { accountApi } from "@windowsill/shared/account";
import { maxLength } from "@windowsill/shared/limits";
import { countCharacters } from "@windowsill/shared/text";
import { type ReactElement, useState } from "react";
import { useCommand } from "../../hooks/useCommand";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useRead";
import { FormSheet } from "../../ui/FormSheet";
import { NameField } from "../pairing/NameField";

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const saved = useMe().displayName ?? "";
  const [displayName, setDisplayName] = useState(saved);
  const update = useCommand(accountApi.update);
  const form = useForm(accountApi.update.body, { displayName });
  const save = form.submit(async (body) => (await update.run({ body })) && onClose());
  return (
    <FormSheet
      title="Display name"
      save={{ label: "Save", busy: update.busy, onPress: save }}
      error={update.error}
      edited={displayName !== saved}
      onClose={onClose}
    >
      <NameField
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus
        counter={{ count: countCharacters(displayName), max: maxLength.name }}
        error={form.errors.displayName}
      />
    </FormSheet>
  );
}
