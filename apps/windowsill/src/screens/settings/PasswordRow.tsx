import { accountApi } from "@windowsill/shared/account";
import { limits } from "@windowsill/shared/limits";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, useState } from "react";
import { useCommand } from "../../hooks/useCommand";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useRead";
import { FormSheet } from "../../ui/FormSheet";
import { ListRow } from "../../ui/ListRow";
import { PasswordField } from "../signIn/PasswordField";
import { Outcome } from "./Outcome";

type SheetProps = { onSaved: () => void; onClose: () => void };

function PasswordSheet({ onSaved, onClose }: SheetProps): ReactElement {
  const [password, setPassword] = useState("");
  const store = useCommand(accountApi.setPassword);
  const form = useForm(accountApi.setPassword.body, { password });
  const save = form.submit(async (body) => (await store.run({ body })) && onSaved());
  return (
    <FormSheet
      title="Choose a password"
      save={{ label: "Save", busy: store.busy, onPress: save }}
      error={store.error}
      edited={password !== ""}
      onClose={onClose}
    >
      <PasswordField
        label="New password"
        hint={`At least ${limits.passwordMin} characters. Emailed codes still work.`}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={save}
        autoComplete="new-password"
        returnKeyType="done"
        autoFocus
        error={form.errors.password}
      />
    </FormSheet>
  );
}

export function PasswordRow(): ReactElement {
  const { hasPassword } = useMe();
  const [step, setStep] = useState<"closed" | "open" | "saved">("closed");
  return (
    <Outcome kind="success" message={step === "saved" ? "Your password is saved." : undefined}>
      <ListRow
        icon={KeyRound}
        title={hasPassword ? "Change password" : "Set a password"}
        onPress={() => setStep("open")}
      />
      {step === "open" && (
        <PasswordSheet onSaved={() => setStep("saved")} onClose={() => setStep("closed")} />
      )}
    </Outcome>
  );
}
