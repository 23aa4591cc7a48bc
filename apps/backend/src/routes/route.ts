import type { Endpoint, Parsed } from "@windowsill/shared/endpoint";
import type { Context } from "hono";
import type { Dependencies } from "../dependencies";
import { jsonReply, type Reply } from "../middleware/reply";
import { readEnvelope, readId, readJson, readQuery, readToken } from "../middleware/request";
import type { Send } from "../services/sends";
import { beginVisit, type Visit } from "../services/visit";

export interface Route {
  endpoint: Endpoint;
  answer(deps: Dependencies, c: Context): Promise<Reply>;
}

export interface ImageFile {
  type: "image/png" | "image/jpeg";
  bytes: Uint8Array;
}

/** A request, validated against its endpoint. */
interface Input<E> {
  id: E extends { path: `${string}:id${string}` } ? string : undefined;
  query: Parsed<E, "query">;
  body: Parsed<E, "body">;
  c: Context;
}

type Output<E> = E extends { image: true }
  ? Promise<ImageFile>
  : E extends { response: unknown }
    ? Promise<Parsed<E, "response">>
    : Promise<void>;

type Caller<E> = E extends { queueable: true } ? Send : Visit;

function toReply(endpoint: Endpoint, output: unknown): Reply {
  if (endpoint.response) return jsonReply(endpoint.status ?? 200, output);
  if (!endpoint.image) return { status: 204, headers: {} };
  const { type, bytes } = output as ImageFile;
  return { status: 200, headers: { "Content-Type": type }, body: bytes };
}

function defineRoute<E extends Endpoint, Who>(
  endpoint: E,
  identify: (deps: Dependencies, c: Context) => Who | Promise<Who>,
  handle: (who: Who, input: Input<E>) => Output<E>,
): Route {
  const takesId = endpoint.path.includes(":id");
  return {
    endpoint,
    async answer(deps: Dependencies, c: Context): Promise<Reply> {
      const who = await identify(deps, c);
      const id = takesId ? readId(c) : undefined;
      const query = endpoint.query && readQuery(c, endpoint.query);
      const body = endpoint.body && (await readJson(c, endpoint.body));
      return toReply(endpoint, await handle(who, { id, query, body, c } as Input<E>));
    },
  };
}

/** A route for signed-in people. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (caller: Caller<E>, input: Input<E>) => Output<E>,
): Route {
  async function identify(deps: Dependencies, c: Context): Promise<Caller<E>> {
    const visit = await beginVisit(deps, readToken(c));
    if (endpoint.method !== "GET") deps.sendLimit.count(visit.userId, visit.now);
    return (endpoint.queueable ? { ...visit, envelope: readEnvelope(c) } : visit) as Caller<E>;
  }
  return defineRoute(endpoint, identify, handle);
}

/** A route that needs no sign-in, or whose service checks the token itself. */
export function bareRoute<E extends Endpoint>(
  endpoint: E,
  handle: (deps: Dependencies, input: Input<E>) => Output<E>,
): Route {
  return defineRoute(endpoint, (deps) => deps, handle);
}
