import type { z } from "zod";

/** One route, declared once. The server mounts it, the app calls it and the reference lists it. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** May hold one parameter, always called `:id`. */
  path: string;
  summary: string;
  /** Which token it takes. Left out, it takes a signed-in person's. */
  token?: "none" | "widget";
  /** Left out, it is 200 with a response and 204 without. */
  status?: 201;
  /** Takes the `outboxHeaders`. */
  queueable?: true;
  /** Takes a multipart form whose `image` part is a PNG or JPEG. */
  upload?: true;
  /** Answers with an image's bytes. */
  image?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
}

export const outboxHeaders = {
  key: "Idempotency-Key",
  queuedFor: "X-Queued-For",
  coupleId: "X-Couple-Id",
} as const;

type Part = "query" | "body" | "response";

/** One part of an endpoint as it is sent. */
export type Sent<E, P extends Part> = E extends Record<P, z.ZodType> ? z.input<E[P]> : undefined;

/** One part of an endpoint once it is validated. */
export type Parsed<E, P extends Part> = E extends Record<P, z.ZodType> ? z.output<E[P]> : undefined;

export type Endpoints = Record<string, Endpoint>;

export function pathTo({ path }: Endpoint, id: string): string {
  return path.replace(":id", encodeURIComponent(id));
}
