import { pairingApi } from "@windowsill/shared/pairing";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useCommand } from "../../hooks/useCommand";
import { useForm } from "../../hooks/useForm";
import { deviceZone } from "../../lib/deviceZone";
import { localDayOf } from "../../lib/when";
import { DateField } from "../../ui/DateField";
import { Notice } from "../../ui/Notice";
import { StepScreen } from "../arrival/StepScreen";
import { NameField, useNameDraft } from "./NameField";

const typedFields = pairingApi.start.body.omit({ timezone: true });

export function StartScreen(): ReactElement {
  const [displayName, setDisplayName, clearName] = useNameDraft();
  const [startDate, setStartDate] = useState<string | null>(null);
  const start = useCommand(pairingApi.start);
  const form = useForm(typedFields, { displayName, startDate });
  const submit = form.submit(async (typed) => {
    if (!(await start.run({ body: { ...typed, timezone: deviceZone() } }))) return;
    clearName();
    router.dismissTo("/pairing");
  });

  return (
    <StepScreen
      title="Start our world"
      message="You’ll get a code to send to your partner."
      action={{ label: "Get our code", busy: start.busy, onPress: submit }}
    >
      <NameField
        value={displayName}
        onChangeText={setDisplayName}
        returnKeyType="done"
        error={form.errors.displayName}
      />
      <DateField
        label="Together since (optional)"
        hint="We’ll keep it in Dates as your anniversary."
        value={startDate}
        onChange={setStartDate}
        max={localDayOf(new Date())}
        clearable
        error={form.errors.startDate}
      />
      {start.error ? <Notice kind="error" message={start.error} /> : null}
    </StepScreen>
  );
}
