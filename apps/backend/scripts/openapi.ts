import { readFile, writeFile } from "node:fs/promises";
import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { wholeApi } from "@windowsill/shared/api";
import { type Endpoint, outboxHeaders } from "@windowsill/shared/endpoint";
import { eventSchema, socket } from "@windowsill/shared/events";
import { idSchema } from "@windowsill/shared/fields";
import { refusalSchema, refusals } from "@windowsill/shared/refusals";
import { z } from "zod";
import { version } from "../package.json";

const FILE = new URL("../../../docs/openapi.json", import.meta.url);

const picture = { schema: { type: "string", format: "binary" } } as const;
const upload = {
  "multipart/form-data": {
    schema: z.object({ image: z.string().meta({ format: "binary", description: "PNG or JPEG" }) }),
  },
};
const refusal = { description: "A refusal", content: json(refusalSchema.meta({ id: "Refusal" })) };

const queueHeaders = z.object({
  [outboxHeaders.key]: z
    .string()
    .optional()
    .describe("A repeat returns the first result and changes nothing"),
  [outboxHeaders.queuedFor]: z
    .number()
    .min(0)
    .optional()
    .describe("Seconds that the send waited on the phone"),
  [outboxHeaders.coupleId]: idSchema
    .optional()
    .describe("Refused with 409 unless this is still the active couple"),
});

function json(schema: z.ZodType): { "application/json": { schema: z.ZodType } } {
  return { "application/json": { schema } };
}

function successOf({ response, image, status }: Endpoint): RouteConfig["responses"] {
  if (response) return { [status ?? 200]: { description: "Done", content: json(response) } };
  if (!image) return { 204: { description: "Done" } };
  return {
    200: { description: "The image", content: { "image/png": picture, "image/jpeg": picture } },
  };
}

function toRoute(tag: string, name: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, token = "session", query, body } = endpoint;
  const content = endpoint.upload ? upload : body && json(body);
  return {
    method: method.toLowerCase() as Lowercase<typeof method>,
    path: path.replace(":id", "{id}"),
    operationId: `${tag.toLowerCase()}.${name}`,
    tags: [tag],
    summary,
    security: token === "none" ? [] : [{ [token]: [] }],
    request: {
      params: path.includes(":id") ? z.object({ id: idSchema }) : undefined,
      query,
      headers: endpoint.queueable && queueHeaders,
      body: content && { required: true, content },
    },
    responses: { ...successOf(endpoint), default: refusal },
  };
}

const eventsRoute: RouteConfig = {
  method: "get",
  path: socket.path,
  operationId: "events.listen",
  tags: ["Events"],
  summary: "Listen for changes over a WebSocket",
  description: `Send \`{ token }\` first. After \`ready\`, send \`{ type: "ping" }\` every ${socket.heartbeatSeconds} seconds. A wrong or revoked token closes the socket with ${socket.signedOutCode}.`,
  security: [],
  responses: { 101: { description: "Each message is one event", content: json(eventSchema) } },
};

const routes = Object.entries(wholeApi).flatMap(([tag, endpoints]) =>
  Object.entries(endpoints).map(([name, endpoint]) => toRoute(tag, name, endpoint)),
);

const description = [
  "A refusal is `{ code, message }`, with a message that is fit to show.\n",
  "| Status | Code | Usual message |\n|---|---|---|",
  ...Object.entries(refusals).map(
    ([code, [status, text]]) => `| ${status} | \`${code}\` | ${text} |`,
  ),
].join("\n");

const document = new OpenApiGeneratorV31([
  ...["session", "widget"].map(
    (name) =>
      ({
        type: "component",
        componentType: "securitySchemes",
        name,
        component: { type: "http", scheme: "bearer" },
      }) as const,
  ),
  ...[...routes, eventsRoute].map((route) => ({ type: "route", route }) as const),
]).generateDocument({ openapi: "3.1.0", info: { title: "Windowsill", version, description } });
const text = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes("--check")) await writeFile(FILE, text);
else if ((await readFile(FILE, "utf8")) !== text) {
  console.error("docs/openapi.json is out of date. Run `npm run openapi` and commit it.");
  process.exit(1);
}
