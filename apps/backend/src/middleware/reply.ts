import { outboxHeaders } from "@windowsill/shared/endpoint";
import { refusals } from "@windowsill/shared/refusals";
import type { Context } from "hono";
import type { Logger } from "pino";
import type { Dependencies } from "../dependencies";
import { describeFailure, isOutage } from "../lib/failures";
import { Refusal } from "../lib/refusal";

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

export function jsonReply(status: number, value: unknown): Reply {
  return { status, headers: { "Content-Type": "application/json" }, body: JSON.stringify(value) };
}

export function preflightReply(): Reply {
  const allowed = ["Authorization", "Content-Type", ...Object.values(outboxHeaders)];
  return {
    status: 204,
    headers: {
      "Access-Control-Allow-Methods": "GET, POST, PUT, PATCH, DELETE",
      "Access-Control-Allow-Headers": allowed.join(", "),
      "Access-Control-Max-Age": "7200",
    },
  };
}

function failureReply(error: unknown, route: string, log: Logger): Reply {
  if (error instanceof Refusal) {
    return jsonReply(refusals[error.code][0], { code: error.code, message: error.message });
  }
  const outage = isOutage(error);
  const { frames, ...failure } = describeFailure(error);
  // In an outage every request fails alike, and their frames would flood the log.
  log.error({ route, ...failure, frames: outage ? undefined : frames }, "request failed");
  return failureReply(new Refusal(outage ? "unavailable" : "internal"), route, log);
}

/**
 * What every request passes through: errors become refusals, the common headers are set, and one
 * line is logged. Hono's stock middleware for the same costs as much as all the rest of Home.
 */
export function replying(
  { log, allowedOrigins }: Dependencies,
  route: string,
  answer: (c: Context) => Reply | Promise<Reply>,
): (c: Context) => Promise<Response> {
  return async (c) => {
    const started = performance.now();
    let reply: Reply;
    try {
      reply = await answer(c);
    } catch (error) {
      reply = failureReply(error, route, log);
    }
    const { status, headers, body } = reply;
    headers["Cache-Control"] = "private, no-store";
    headers["X-Content-Type-Options"] = "nosniff";
    const origin = c.req.header("origin");
    if (origin && allowedOrigins.includes(origin)) headers["Access-Control-Allow-Origin"] = origin;
    log.info({ route, status, ms: Math.round(performance.now() - started) });
    return new Response(body, { status, headers });
  };
}
