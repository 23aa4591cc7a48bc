import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { localDayOf } from "../lib/when";
import { PickerField, type PickerFieldProps } from "./PickerField";

type Props = Pick<PickerFieldProps, "label" | "hint" | "error" | "clearable"> & {
  value: string | null;
  onChange: (day: string | null) => void;
  min?: string;
  max?: string;
};

/** Days are "YYYY-MM-DD". They are read and written in local time, so no zone shifts them. */
export function DateField({ value, onChange, min, max, ...field }: Props): ReactElement {
  return (
    <PickerField
      {...field}
      mode="date"
      value={value ? parseISO(value) : null}
      min={min ? parseISO(min) : undefined}
      max={max ? parseISO(max) : undefined}
      onChange={(day) => onChange(localDayOf(day))}
      onClear={() => onChange(null)}
    />
  );
}
