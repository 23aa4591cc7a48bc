import { maxLength } from "@windowsill/shared/limits";
import { ritualsApi } from "@windowsill/shared/rituals";
import { countCharacters } from "@windowsill/shared/text";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useForm } from "../../hooks/useForm";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { TextField } from "../../ui/TextField";

type Props = {
  value: string;
  onChange: (text: string) => void;
  onSave: (text: string | null) => void;
  /** Given while a line that is already kept is being edited. */
  onCancel?: () => void;
};

export function LineField({ value, onChange, onSave, onCancel }: Props): ReactElement {
  const form = useForm(ritualsApi.setLine.body, { text: value });
  const save = form.submit(({ text }) => onSave(text));
  const count = countCharacters(value);
  const variant = count > 0 ? "primary" : "plain";
  return (
    <>
      <TextField
        label="Your line"
        hideLabel
        placeholder="Add a line to remember"
        grows
        autoFocus={Boolean(onCancel)}
        returnKeyType="send"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={save}
        error={form.errors.text}
        counter={count > 0 ? { count, max: maxLength.line } : undefined}
        trailing={
          <IconButton variant={variant} icon={ArrowUp} label="Keep this line" onPress={save} />
        }
      />
      {onCancel && <Button variant="quiet" compact label="Leave it as it was" onPress={onCancel} />}
    </>
  );
}
