import { maxLength } from "@windowsill/shared/limits";
import { countCharacters } from "@windowsill/shared/text";
import type { ReactElement } from "react";
import { z } from "zod";
import { useAccount } from "../../hooks/useAccount";
import { useDraft } from "../../hooks/useDraft";
import { useForm } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useHome } from "../../hooks/useRead";
import { NOT_STORED } from "../../hooks/useSend";
import { useTask } from "../../hooks/useTask";
import { useWorld } from "../../hooks/useWorld";
import { formatTimeAway } from "../../lib/when";
import { Button } from "../../ui/Button";
import { DateTimeField } from "../../ui/DateTimeField";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { TopBar } from "../../ui/TopBar";
import { useShortScreen } from "../../ui/useShortScreen";
import { Suggestions } from "../gifts/Suggestions";
import { noteSchemaAt, quickTimes, resolveOpenTime } from "./openTimes";

export type QueuedNote = { key: string; openAt: string };

const draftSchema = z.object({ body: z.string(), opens: z.string() });
const BLANK = { body: "", opens: "Tomorrow morning" };
const ROOM_TO_WRITE = { minHeight: 240 };

export function NoteForm({ onQueued }: { onQueued: (note: QueuedNote) => void }): ReactElement {
  const { outbox } = useAccount();
  const { partnerName } = useWorld();
  const partnerZone = useHome().data?.partner.timezone;
  const now = useNow();
  const short = useShortScreen();
  const [draft, setDraft, forgetDraft] = useDraft("note", draftSchema, BLANK);
  const openAt = resolveOpenTime(draft.opens, now);
  const theirTime = openAt && partnerZone && formatTimeAway(openAt, partnerZone);
  const form = useForm(noteSchemaAt(now), { body: draft.body, openAt });

  const seal = useTask(async (body: { body: string; openAt: string }) => {
    const { key } = await outbox.send("note", { body });
    forgetDraft();
    onQueued({ key, openAt: body.openAt });
  });

  const footer = (
    <>
      {seal.error && <Notice kind="error" message={NOT_STORED} />}
      <Button label="Seal it" busy={seal.busy} onPress={form.submit(seal.run)} />
    </>
  );
  return (
    <Screen title="New note" header={<TopBar title="New note" />} footer={footer}>
      <Text variant="headline" heading={2}>
        {`For ${partnerName}, later`}
      </Text>
      <TextField
        label="Your note"
        hideLabel
        multiline
        style={!short && ROOM_TO_WRITE}
        placeholder="Something to find when the time comes"
        value={draft.body}
        onChangeText={(body) => setDraft({ ...draft, body })}
        counter={{ count: countCharacters(draft.body), max: maxLength.note }}
        error={form.errors.body}
      />
      <Text variant="heading" heading={2}>
        When does it open?
      </Text>
      <Suggestions
        label="Quick times"
        options={quickTimes(now).map(({ name }) => name)}
        value={draft.opens}
        onChange={(opens) => setDraft({ ...draft, opens })}
      />
      <DateTimeField
        label="Open date and time"
        value={openAt}
        min={now}
        onChange={(date) => setDraft({ ...draft, opens: date?.toISOString() ?? "" })}
        hint={theirTime ? `That’s ${theirTime} for ${partnerName}.` : undefined}
        error={form.errors.openAt}
      />
    </Screen>
  );
}
