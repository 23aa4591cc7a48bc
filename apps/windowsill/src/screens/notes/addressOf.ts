import type { Note } from "@windowsill/shared/notes";
import type { Tone } from "../../ui/theme";

export function addressOf({ fromMe }: Note, partnerName: string): { line: string; tone: Tone } {
  return fromMe
    ? { line: `To ${partnerName}`, tone: "wax" }
    : { line: `From ${partnerName}`, tone: "dusk" };
}
