import type { ReactElement } from "react";
import { PickerField, type PickerFieldProps } from "./PickerField";

type Props = Pick<PickerFieldProps, "label" | "hint" | "error" | "value" | "min" | "max"> & {
  /** Null while the date in a browser's input is incomplete. */
  onChange: (moment: Date | null) => void;
};

export function DateTimeField(props: Props): ReactElement {
  return <PickerField {...props} mode="datetime" onClear={() => props.onChange(null)} />;
}
