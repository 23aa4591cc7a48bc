import { useState } from "react";
import type { z } from "zod";

interface Form<Values, Valid> {
  /** Empty until the first submit. From then on it follows the typing. */
  errors: Partial<Record<keyof Values, string>>;
  /** Gives the handler for the button and the return key. */
  submit(onValid: (valid: Valid) => unknown): () => void;
}

/** Checks values that the caller holds against the schema that the server will use. */
export function useForm<Valid, Values extends object>(
  schema: z.ZodType<Valid>,
  values: Values,
): Form<Values, Valid> {
  const [refused, setRefused] = useState(false);
  const errors: Form<Values, Valid>["errors"] = {};
  const issues = refused ? schema.safeParse(values).error?.issues : undefined;
  for (const { path, message } of issues ?? []) errors[path[0] as keyof Values] ??= message;

  return {
    errors,
    submit: (onValid) => () => {
      const checked = schema.safeParse(values);
      setRefused(!checked.success);
      if (checked.success) onValid(checked.data);
    },
  };
}
