import { signInApi } from "@windowsill/shared/signIn";
import { type ReactElement, useState } from "react";
import { useForm } from "../../hooks/useForm";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { CodeField } from "../arrival/CodeField";
import { StepScreen } from "../arrival/StepScreen";
import { useSendCode, useSignIn } from "./useSignIn";

type Props = { email: string; onBack: () => void };

export function CodeStep({ email, onBack }: Props): ReactElement {
  const [code, setCode] = useState("");
  const [resent, setResent] = useState(false);
  const sendCode = useSendCode();
  const signIn = useSignIn<{ email: string; code: string }>((guest, body) =>
    guest.call(signInApi.withCode, { body }),
  );
  const form = useForm(signInApi.withCode.body, { email, code });
  const submit = form.submit(signIn.run);

  function type(text: string): void {
    setCode(text);
    signIn.reset();
  }

  async function resend(): Promise<void> {
    setResent(false);
    signIn.reset();
    setResent((await sendCode.run(email)) !== null);
  }

  return (
    <StepScreen
      title="Check your email"
      message={`We sent a six-digit code to ${email}. It works for ten minutes.`}
      onBack={onBack}
      action={{ label: "Sign in", busy: signIn.busy, onPress: submit }}
    >
      <CodeField
        label="Code"
        value={code}
        onChangeText={type}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={form.errors.code ?? signIn.error}
      />
      {resent && <Notice kind="success" message="Another code is on its way." />}
      {sendCode.error ? <Notice kind="error" message={sendCode.error} /> : null}
      <Button variant="quiet" label="Send another code" busy={sendCode.busy} onPress={resend} />
    </StepScreen>
  );
}
