import { useRef, useState } from "react";
import { codeOf, messageOf } from "../api/failure";

export interface Task<Input extends unknown[], Reply> {
  /** Never rejects. Gives null if it failed, or if it was running already. */
  run(...input: Input): Promise<{ reply: Reply } | null>;
  busy: boolean;
  /** Fit to show. */
  error: string | undefined;
  code: string | null;
  reset(): void;
}

/** The state of something that a button starts. */
export function useTask<Input extends unknown[], Reply>(
  work: (...input: Input) => Promise<Reply>,
): Task<Input, Reply> {
  const [{ busy, failure }, setState] = useState<{ busy: boolean; failure?: unknown }>({
    busy: false,
  });
  const running = useRef(false);

  return {
    async run(...input) {
      if (running.current) return null;
      running.current = true;
      setState({ busy: true });
      try {
        const reply = await work(...input);
        setState({ busy: false });
        return { reply };
      } catch (error) {
        setState({ busy: false, failure: error });
        return null;
      } finally {
        running.current = false;
      }
    },
    busy,
    error: failure ? messageOf(failure) : undefined,
    code: codeOf(failure),
    reset: () => setState({ busy: running.current }),
  };
}
