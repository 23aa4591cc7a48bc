import { pairingApi } from "@windowsill/shared/pairing";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useCommand } from "../../hooks/useCommand";
import { useForm } from "../../hooks/useForm";
import { deviceZone } from "../../lib/deviceZone";
import { Notice } from "../../ui/Notice";
import { CodeField } from "../arrival/CodeField";
import { StepScreen } from "../arrival/StepScreen";
import { codeIn } from "./inviteMessage";
import { NameField, useNameDraft } from "./NameField";

const typedFields = pairingApi.join.body.omit({ timezone: true });

const adviceByRefusal: Record<string, string> = {
  code_not_found: "Check each character, or ask your partner for their latest code.",
  code_expired: "Your partner can make a new code on their invite page.",
  world_full: "A code works once. Check that this is the one your partner sent.",
};

export function JoinScreen(): ReactElement {
  const linked = useLocalSearchParams<{ code?: string }>().code;
  const [code, setCode] = useState(linked ?? "");
  const [displayName, setDisplayName] = useNameDraft();
  const nameInput = useRef<TextInput>(null);
  const join = useCommand(pairingApi.join);
  const form = useForm(typedFields, { code, displayName });
  const submit = form.submit((typed) => join.run({ body: { ...typed, timezone: deviceZone() } }));
  const advice = adviceByRefusal[join.code ?? ""];
  const problem = advice ? undefined : join.error;

  return (
    <StepScreen
      title="Join with code"
      message={
        linked
          ? "Your invite’s code is filled in. Join only if it came from your partner."
          : "Enter the six characters that your partner sent you."
      }
      action={{ label: "Join our world", busy: join.busy, onPress: submit }}
    >
      <CodeField
        label="Invite code"
        value={code}
        onChangeText={(text) => {
          setCode(codeIn(text));
          join.reset();
        }}
        onSubmitEditing={() => nameInput.current?.focus()}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={!linked}
        returnKeyType="next"
        error={form.errors.code ?? (advice && join.error)}
      />
      {advice ? <Notice message={advice} /> : null}
      <NameField
        ref={nameInput}
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={submit}
        returnKeyType="go"
        error={form.errors.displayName}
      />
      {problem ? <Notice kind="error" message={problem} /> : null}
    </StepScreen>
  );
}
