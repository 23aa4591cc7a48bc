import { signInApi } from "@windowsill/shared/signIn";
import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useForm } from "../../hooks/useForm";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { StepScreen } from "../arrival/StepScreen";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";
import { useSendCode, useSignIn } from "./useSignIn";

type Props = {
  email: string;
  onEmail: (email: string) => void;
  onCodeSent: () => void;
  onBack: () => void;
};

export function PasswordStep({ email, onEmail, onCodeSent, onBack }: Props): ReactElement {
  const [password, setPassword] = useState("");
  const passwordInput = useRef<TextInput>(null);
  const sendCode = useSendCode();
  const signIn = useSignIn<{ email: string; password: string }>((guest, body) =>
    guest.call(signInApi.withPassword, { body }),
  );
  const form = useForm(signInApi.withPassword.body, { email, password });
  const recovery = useForm(signInApi.sendCode.body, { email });
  const submit = form.submit(signIn.run);
  const recover = recovery.submit(async (body) => (await sendCode.run(body.email)) && onCodeSent());

  return (
    <StepScreen
      title="Welcome back"
      message="Use the password that you chose in Settings."
      onBack={onBack}
      action={{ label: "Sign in", busy: signIn.busy, onPress: submit }}
    >
      <EmailField
        value={email}
        onChangeText={onEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
        autoComplete="username"
        returnKeyType="next"
        autoFocus={!email}
        error={form.errors.email ?? recovery.errors.email}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        value={password}
        onChangeText={(text) => {
          setPassword(text);
          signIn.reset();
        }}
        onSubmitEditing={submit}
        autoComplete="current-password"
        returnKeyType="go"
        error={form.errors.password ?? signIn.error}
      />
      {sendCode.error ? <Notice kind="error" message={sendCode.error} /> : null}
      <Button
        variant="quiet"
        label="Forgotten it? Get a code"
        busy={sendCode.busy}
        onPress={recover}
      />
    </StepScreen>
  );
}
