import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import X from "lucide-react-native/icons/x";
import { type ChangeEvent, type CSSProperties, type ReactElement, useId, useState } from "react";
import { Field } from "./Field";
import { IconButton } from "./IconButton";
import type { PickerFieldProps } from "./PickerField";
import { space, typeScale, useTheme } from "./theme";

const inputs = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

// Without a latest date, browsers take six digits for the year.
const LATEST = new Date(9999, 11, 31, 23, 59);

export function PickerField({
  mode,
  value,
  onChange,
  onClear,
  clearable,
  min,
  max = LATEST,
  ...field
}: PickerFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [active, setActive] = useState(false);
  const messageId = useId();
  const { type, pattern } = inputs[mode];

  function change(event: ChangeEvent<HTMLInputElement>): void {
    const typed = parseISO(event.target.value);
    if (isValid(typed)) onChange(typed);
    else onClear();
  }

  return (
    <Field
      {...field}
      active={active}
      messageId={messageId}
      trailing={clearable && value && <IconButton icon={X} label="Clear" onPress={onClear} />}
    >
      <input
        type={type}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={field.error || field.hint ? messageId : undefined}
        value={value ? format(value, pattern) : ""}
        min={min && format(min, pattern)}
        max={format(max, pattern)}
        onChange={change}
        onFocus={() => setActive(true)}
        onBlur={() => setActive(false)}
        style={{ ...inputStyle, color: value ? colors.ink : colors.softInk, colorScheme: scheme }}
      />
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  padding: `${space.md}px ${space.lg}px`,
  border: "none",
  outline: "none",
  background: "none",
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};
