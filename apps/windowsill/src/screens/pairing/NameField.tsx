import type { ComponentProps, ReactElement } from "react";
import { z } from "zod";
import { useDraft } from "../../hooks/useDraft";
import { useMe } from "../../hooks/useRead";
import { TextField } from "../../ui/TextField";

const nameDraft = z.string();

/** One draft for both forms, so that changing one's mind doesn't mean typing it again. */
export function useNameDraft(): [name: string, set: (name: string) => void, clear: () => void] {
  return useDraft("pairing.name", nameDraft, useMe().displayName ?? "");
}

export function NameField(props: Omit<ComponentProps<typeof TextField>, "label">): ReactElement {
  return (
    <TextField
      label="Your name"
      hint="Whatever your partner calls you."
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
