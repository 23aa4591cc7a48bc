import { widgetApi } from "@windowsill/shared/widget";
import { File, Paths } from "expo-file-system";
import { z } from "zod";
import { codeOf } from "../../api/failure";
import { createTurns } from "../../lib/inTurn";
import { headlessClient } from "../headlessClient";
import { readLink, readOwner, type StoredLink } from "./storedLink";

const faceSchema = z.object({
  owner: z.string(),
  caption: z.string(),
  doodle: z.object({ id: z.string(), base64: z.string() }).nullable(),
});
/** What the Android widget shows. */
export type Face = z.infer<typeof faceSchema>;

const inTurn = createTurns();

function faceFile(): File {
  return new File(Paths.document, "widget.json");
}

function toBase64(bytes: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(""));
}

export function forgetFace(): void {
  const file = faceFile();
  if (file.exists) file.delete();
}

/** Null if none was saved, it can't be read, or it was someone else's. */
export async function lastFace(): Promise<Face | null> {
  try {
    const face = faceSchema.parse(JSON.parse(await faceFile().text()));
    return face.owner === (await readOwner()) ? face : null;
  } catch {
    return null;
  }
}

async function fetchFace({ apiUrl, token, owner }: StoredLink): Promise<Face> {
  const client = headlessClient(apiUrl, token);
  const { caption, doodle } = await client.call(widgetApi.read);
  if (!doodle) return { owner, caption, doodle: null };
  const last = (await lastFace())?.doodle;
  if (last?.id === doodle.id) return { owner, caption, doodle: last };
  // The library would fetch an address without the token.
  const base64 = toBase64(await client.download(doodle.imageUrl));
  return { owner, caption, doodle: { id: doodle.id, base64 } };
}

async function renewFace(): Promise<void> {
  const link = await readLink();
  if (!link) return;
  const face = await fetchFace(link);
  if (face.owner === (await readOwner())) faceFile().write(JSON.stringify(face));
}

/** What the server says now, or the last face if it can't be reached. */
export function freshFace(): Promise<Face | null> {
  return inTurn(async () => {
    await renewFace().catch((error: unknown) => {
      if (codeOf(error) === "signed_out") forgetFace();
    });
    return lastFace();
  });
}
