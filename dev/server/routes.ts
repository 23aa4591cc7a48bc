import { clearStaleRows } from "@windowsill/backend/jobs/staleRows";
import { bareRoute, type Route } from "@windowsill/backend/routes/route";
import { announceDueNotes } from "@windowsill/backend/services/dueNotes";
import { expireMoments } from "@windowsill/backend/services/momentExpiry";
import { pushAlert } from "@windowsill/backend/services/push";
import { accountFor, startSession } from "@windowsill/backend/services/sessions";
import type { Alert } from "@windowsill/shared/alerts";
import type { Endpoints } from "@windowsill/shared/endpoint";
import { idSchema, instantSchema } from "@windowsill/shared/fields";
import { emailSchema, tokenSchema } from "@windowsill/shared/signIn";
import { z } from "zod";
import type { LocalApple } from "./localApple";
import type { LocalPush } from "./localPush";
import type { Mailbox } from "./mailbox";
import type { SettableClock } from "./settableClock";

const LONG_POLL_MS = 25_000;

const time = z.object({ now: instantSchema });

const devApi = {
  login: {
    method: "POST",
    path: "/dev/login",
    summary: "Sign in as anyone",
    body: z.object({ email: emailSchema }),
    response: tokenSchema,
  },
  apple: {
    method: "POST",
    path: "/dev/apple",
    summary: "Get what Apple would give a phone, for `POST /auth/apple`",
    body: z.object({ email: emailSchema, nonce: z.string() }),
    response: z.object({ identityToken: z.string(), authorizationCode: z.string() }),
  },
  readClock: { method: "GET", path: "/dev/clock", summary: "Read the clock", response: time },
  setClock: {
    method: "PUT",
    path: "/dev/clock",
    summary: "Set the clock, or return it to real time",
    body: z.object({ now: z.coerce.date().nullable() }),
    response: time,
  },
  mail: {
    method: "GET",
    path: "/dev/mail",
    summary: "Read the local mailbox",
    query: z.object({ to: emailSchema.optional() }),
    response: z.object({
      messages: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
    }),
  },
  collectPush: {
    method: "GET",
    path: "/dev/push",
    summary: "Wait for a device's pushes",
    query: z.object({ token: z.string() }),
    response: z.object({ alerts: z.array(z.custom<Alert>()) }),
  },
  sendPush: {
    method: "POST",
    path: "/dev/push",
    summary: "Push to a person's devices",
    body: z.object({ toUserId: idSchema, alert: z.custom<Alert>() }),
  },
} as const satisfies Endpoints;

interface StandIns {
  clock: SettableClock;
  mail: Mailbox;
  push: LocalPush;
  apple: LocalApple;
}

export function devRoutes({ clock, mail, push, apple }: StandIns): Route[] {
  return [
    bareRoute(devApi.login, async ({ db }, { body }) => {
      const userId = await accountFor(db, body.email, clock.now());
      return startSession(db, userId, clock.now(), "Test login");
    }),
    bareRoute(devApi.apple, (_, { body }) => apple.authorise(body)),
    bareRoute(devApi.readClock, async () => ({ now: clock.now().toISOString() })),
    bareRoute(devApi.setClock, async (deps, { body }) => {
      clock.set(body.now);
      // New days are left to reads and to their sweep, which would make a jump slow.
      await Promise.all([announceDueNotes(deps), expireMoments(deps), clearStaleRows(deps)]);
      deps.events.publish({ to: "everyone", event: { type: "refetch" } });
      return { now: clock.now().toISOString() };
    }),
    bareRoute(devApi.mail, async (_, { query }) => ({ messages: mail.read(query.to) })),
    bareRoute(devApi.collectPush, async (_, { query, c }) => {
      const patience = new AbortController();
      const timer = setTimeout(() => patience.abort(), LONG_POLL_MS);
      c.req.raw.signal.addEventListener("abort", () => patience.abort());
      const alerts = await push.collect(query.token, patience.signal);
      clearTimeout(timer);
      return { alerts };
    }),
    bareRoute(devApi.sendPush, async (deps, { body }) =>
      pushAlert(deps, body.toUserId, body.alert),
    ),
  ];
}
