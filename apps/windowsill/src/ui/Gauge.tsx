import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

type Props = ViewProps & { label: string; value: number; max: number };

/** Whatever it draws, a screen reader hears as "3 of 5". */
export function Gauge({ label, value, max, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={`${value} of ${max}`}
    />
  );
}
