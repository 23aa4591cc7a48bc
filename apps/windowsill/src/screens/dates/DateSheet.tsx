import { type DateEntry, datesApi } from "@windowsill/shared/dates";
import { maxLength } from "@windowsill/shared/limits";
import { countCharacters } from "@windowsill/shared/text";
import type { ReactElement } from "react";
import { z } from "zod";
import { useCommand } from "../../hooks/useCommand";
import { useDraft } from "../../hooks/useDraft";
import { useForm } from "../../hooks/useForm";
import { useSend } from "../../hooks/useSend";
import { DateField } from "../../ui/DateField";
import { FormSheet } from "../../ui/FormSheet";
import { Section } from "../../ui/Section";
import { SwitchRow } from "../../ui/SwitchRow";
import { TextField } from "../../ui/TextField";

const draftSchema = z.object({
  title: z.string(),
  date: z.string().nullable(),
  yearly: z.boolean(),
});
const blank = { title: "", date: null, yearly: true };

type Props = { entry?: DateEntry; onClose: () => void };

/** Edits a date, or adds one if it is given none. */
export function DateSheet({ entry, onClose }: Props): ReactElement {
  const before = entry ?? blank;
  const [draft, setDraft, clearDraft] = useDraft(`date.${entry?.id ?? "new"}`, draftSchema, before);
  const { title, date, yearly } = draft;
  const form = useForm(datesApi.add.body, { title, date, yearly });
  const add = useSend("date");
  const edit = useCommand(datesApi.edit);
  const remove = useCommand(datesApi.remove);

  function finish(): void {
    clearDraft();
    onClose();
  }

  const save = form.submit(async (body) => {
    if (await (entry ? edit.run({ id: entry.id, body }) : add.send({ body }))) finish();
  });
  const removal = entry && {
    label: "Delete this date",
    title: "Delete this date?",
    message: `“${entry.title}” will be removed for both of you.`,
    error: remove.error,
    confirm: {
      label: "Delete",
      busy: remove.busy,
      onPress: async () => (await remove.run({ id: entry.id })) && finish(),
    },
  };

  return (
    <FormSheet
      title={entry ? "Edit date" : "Add a date"}
      save={{ label: "Save", busy: edit.busy, onPress: save }}
      error={edit.error ?? add.error}
      edited={title !== before.title || date !== before.date || yearly !== before.yearly}
      removal={removal}
      onClose={finish}
    >
      <TextField
        label="Title"
        placeholder="The day we met"
        grows
        value={title}
        onChangeText={(text) => setDraft({ title: text, date, yearly })}
        autoFocus={!entry}
        returnKeyType="done"
        counter={{ count: countCharacters(title), max: maxLength.dateTitle }}
        error={form.errors.title}
      />
      <DateField
        label="Date"
        value={date}
        onChange={(day) => setDraft({ title, date: day, yearly })}
        error={form.errors.date && (date ? form.errors.date : "Choose a day, month and year.")}
      />
      <Section>
        <SwitchRow
          title="Repeats every year"
          value={yearly}
          onChange={(repeats) => setDraft({ title, date, yearly: repeats })}
        />
      </Section>
    </FormSheet>
  );
}
