import { outboxHeaders } from "@windowsill/shared/endpoint";
import { idSchema } from "@windowsill/shared/fields";
import { limits } from "@windowsill/shared/limits";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { z } from "zod";
import { Refusal } from "../lib/refusal";
import type { Envelope } from "../services/sends";

const envelopeSchema = z.object({
  key: z.string().max(200, `${outboxHeaders.key} can be up to 200 characters.`).optional(),
  waitedSeconds: z.coerce
    .number(`${outboxHeaders.queuedFor} must be a number of seconds, zero or more.`)
    .min(0)
    .default(0),
  coupleId: z.string().toLowerCase().optional(),
});

function nameTheField(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.join(".");
  return field ? `“${field}” is missing or not valid.` : "The request must be a JSON object.";
}

function validate<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, { error: nameTheField });
  if (!result.success) throw new Refusal("bad_input", result.error.issues[0]?.message);
  return result.data;
}

export function readToken(c: Context): string {
  const token = /^Bearer +(\S+)$/i.exec(c.req.header("authorization") ?? "")?.[1];
  if (!token) throw new Refusal("signed_out");
  return token;
}

export function readId(c: Context): string {
  const id = idSchema.safeParse(c.req.param("id"));
  if (!id.success) throw new Refusal("not_found");
  return id.data.toLowerCase();
}

export function readQuery<T>(c: Context, schema: z.ZodType<T>): T {
  const given = Object.entries(c.req.query()).filter(([, value]) => value !== "");
  return validate(schema, Object.fromEntries(given));
}

export function readEnvelope(c: Context): Envelope {
  const { key, waitedSeconds, coupleId } = validate(envelopeSchema, {
    key: c.req.header(outboxHeaders.key),
    waitedSeconds: c.req.header(outboxHeaders.queuedFor),
    coupleId: c.req.header(outboxHeaders.coupleId),
  });
  // The path is part of the key, so that one route never answers with another's result.
  return { key: key && `${c.req.path} ${key}`, waitedSeconds, coupleId };
}

/** Refuses a body over `maxSize` bytes, by its declared length or while it streams in. */
export async function limitBody(c: Context, maxSize: number, message?: string): Promise<void> {
  const onError = (): never => {
    throw new Refusal("too_large", message);
  };
  const declared = c.req.header("content-length");
  // Hono's limiter opens the body as a web stream, which doubles the cost of a small request.
  if (declared === undefined) await bodyLimit({ maxSize, onError })(c, async () => {});
  else if (Number(declared) > maxSize) onError();
}

export async function readJson<T>(c: Context, schema: z.ZodType<T>): Promise<T> {
  await limitBody(c, limits.jsonBytes);
  const body: unknown = await c.req
    .text()
    .then((text) => JSON.parse(text || "{}"))
    .catch(() => {
      throw new Refusal("bad_input", "The request isn’t valid JSON.");
    });
  return validate(schema, body);
}
