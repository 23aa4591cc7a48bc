import { datesApi } from "@windowsill/shared/dates";
import { doodlesApi } from "@windowsill/shared/doodles";
import type { Endpoint, Sent } from "@windowsill/shared/endpoint";
import { homeApi } from "@windowsill/shared/home";
import { momentsApi } from "@windowsill/shared/moments";
import { notesApi } from "@windowsill/shared/notes";
import { nudgesApi } from "@windowsill/shared/nudges";
import { refusalSchema } from "@windowsill/shared/refusals";
import { ritualsApi } from "@windowsill/shared/rituals";
import { z } from "zod";
import type { Args, Reply } from "../api/client";
import type { LocalImage } from "../ports/images";

/** Every queueable endpoint. These names are stored on phones, so none may be changed. */
export const sends = {
  answer: ritualsApi.answer,
  seen: ritualsApi.markSeen,
  line: ritualsApi.setLine,
  tap: homeApi.tapPlant,
  dismiss: homeApi.dismiss,
  doodle: doodlesApi.send,
  nudge: nudgesApi.send,
  note: notesApi.send,
  moment: momentsApi.start,
  photo: momentsApi.postPhoto,
  date: datesApi.add,
} as const satisfies Record<string, Endpoint & { queueable: true }>;

type Sends = typeof sends;
export type SendKind = keyof Sends;
export const sendKinds = Object.keys(sends) as SendKind[];

/** Whether a person made something that they would miss. The rest is never shown as unsent. */
export function hasContent({ kind }: { kind: SendKind }): boolean {
  return kind !== "seen" && kind !== "tap" && kind !== "dismiss";
}

export type SendArgs<K extends SendKind> = Args<Sends[K]> &
  (Sends[K] extends { upload: true } ? { image: LocalImage } : { image?: undefined });

export type SendReply<K extends SendKind> = Reply<Sends[K]>;

export const storedEntry = z
  .object({
    version: z.literal(1),
    key: z.string(),
    order: z.number(),
    kind: z.enum(sendKinds),
    coupleId: z.string().nullable(),
    queuedAt: z.number(),
    id: z.string().optional(),
    body: z.unknown().optional(),
    image: z.object({ name: z.string(), type: z.enum(["image/png", "image/jpeg"]) }).optional(),
    refusal: refusalSchema.nullable(),
  })
  .refine(({ kind, body }) => {
    const endpoint: Endpoint = sends[kind];
    return endpoint.body?.safeParse(body).success ?? true;
  });
export type StoredEntry = z.infer<typeof storedEntry>;

/** An entry is `waiting` once a try of its kind has failed, until one succeeds. */
export type EntryStatus = "sending" | "waiting" | "refused";

export type Entry<K extends SendKind = SendKind> = {
  [Kind in K]: Omit<StoredEntry, "kind" | "body"> & {
    kind: Kind;
    body: Sent<Sends[Kind], "body">;
    status: EntryStatus;
  };
}[K];
