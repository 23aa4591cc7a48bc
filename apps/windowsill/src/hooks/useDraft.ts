import { useMemo } from "react";
import type { z } from "zod";
import { useStore } from "zustand";
import { useAccount } from "./useAccount";

/** Like `useState`, but it outlives the app. The schema must accept half-finished input. */
export function useDraft<T>(
  name: string,
  schema: z.ZodType<T>,
  initial: NoInfer<T>,
): [value: T, set: (value: T) => void, clear: () => void] {
  const { drafts } = useAccount();
  const stored = useStore(drafts.store, (all) => all[name]);
  const draft = useMemo(() => schema.safeParse(stored), [schema, stored]);
  return [
    stored !== undefined && draft.success ? draft.data : initial,
    (value) => void drafts.write(name, value),
    () => void drafts.remove(name),
  ];
}
