import type { Dependencies } from "@windowsill/backend/dependencies";
import { bareRoute } from "@windowsill/backend/routes/route";
import type { Endpoint } from "@windowsill/shared/endpoint";
import { displayNameSchema, idSchema, timezoneSchema } from "@windowsill/shared/fields";
import { z } from "zod";
import { liveHistory } from "./history";
import { openStage } from "./stage";

const login = z.object({ id: idSchema, email: z.string(), token: z.string() });

const makeSample = {
  method: "POST",
  path: "/dev/sample",
  summary: "Make a new couple whose history runs up to now",
  status: 201,
  body: z.object({
    days: z.int().min(1).max(1000).default(400),
    names: z.tuple([displayNameSchema, displayNameSchema]).default(["Noor", "Sam"]),
    timezone: timezoneSchema.default("Europe/London"),
  }),
  response: z.object({ id: idSchema, people: z.array(login) }),
} as const satisfies Endpoint;

// One transaction, so that the server's timed jobs never meet a couple who are still in the past.
export const sampleRoute = bareRoute(makeSample, (deps, { body, c }) =>
  deps.transaction(async (tx) => {
    const within: Dependencies = { ...deps, db: tx, transaction: (work) => work(tx) };
    const stage = await openStage(within, c.env, body.timezone);
    const id = await liveHistory(stage, body);
    return { id, people: stage.people.map((person) => person.login) };
  }),
);
