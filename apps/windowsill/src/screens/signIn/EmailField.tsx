import type { ComponentProps, ReactElement } from "react";
import { TextField } from "../../ui/TextField";

export function EmailField(props: Omit<ComponentProps<typeof TextField>, "label">): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
