import { useCallback } from "react";
import { CallFailure } from "../api/failure";
import { useServices } from "../hooks/useServices";

/** For work whose failure the person is never shown. A fault of the device itself is reported. */
export function useChores(): (chore: Promise<unknown>) => Promise<void> {
  const { crashes } = useServices();
  return useCallback(
    async (chore) => {
      await chore.catch((error: unknown) => {
        if (!(error instanceof CallFailure)) crashes?.report(error);
      });
    },
    [crashes],
  );
}
