import { type ReactElement, useState } from "react";
import { CodeStep } from "./CodeStep";
import { PasswordStep } from "./PasswordStep";
import { WelcomeStep } from "./WelcomeStep";

/** The steps share one route, so that the address stays out of a browser's history. */
export function SignInScreen(): ReactElement {
  const [step, setStep] = useState<"welcome" | "code" | "password">("welcome");
  const [email, setEmail] = useState("");

  const onBack = (): void => setStep("welcome");
  const address = { email, onEmail: setEmail, onCodeSent: () => setStep("code") };
  if (step === "code") return <CodeStep email={email.trim()} onBack={onBack} />;
  if (step === "password") return <PasswordStep {...address} onBack={onBack} />;
  return <WelcomeStep {...address} onPassword={() => setStep("password")} />;
}
