import { randomUUID } from "node:crypto";
import { TZDate } from "@date-fns/tz";
import { createApp } from "@windowsill/backend/app";
import type { Dependencies } from "@windowsill/backend/dependencies";
import { createSendLimit } from "@windowsill/backend/lib/sendLimit";
import { accountFor, startSession } from "@windowsill/backend/services/sessions";
import { type Endpoint, type Parsed, pathTo, type Sent } from "@windowsill/shared/endpoint";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { createSettableClock } from "../settableClock";

interface Args<E> {
  id?: string;
  body?: Sent<E, "body">;
  image?: Buffer;
}

export interface Person {
  login: { id: string; email: string; token: string };
  call<E extends Endpoint>(endpoint: E, args?: Args<E>): Promise<Parsed<E, "response">>;
}

export interface Stage {
  people: [Person, Person];
  /** A time on the couple's wall clock, `daysAgo` days before today. */
  timeAt(daysAgo: number, hours: number, minutes?: number): Date;
  goTo(instant: Date): void;
  goToPresent(): void;
}

function bodyOf({
  body,
  image,
}: {
  body?: unknown;
  image?: Buffer;
}): FormData | string | undefined {
  if (!image) return JSON.stringify(body);
  const form = new FormData();
  form.append("image", new Blob([image]));
  return form;
}

/**
 * Two new people, and the real app on a clock of their own. It sends no events, so the past can be
 * played out while others use the server in the present.
 */
export async function openStage(
  deps: Dependencies,
  connection: object,
  timezone: string,
): Promise<Stage> {
  const today = new TZDate(deps.clock.now(), timezone);
  const clock = createSettableClock();
  const events = { ...deps.events, publish: () => {} };
  const app = createApp({ ...deps, clock, events, push: undefined, sendLimit: createSendLimit() });

  async function newPerson(): Promise<Person> {
    const email = `sample-${randomUUID().slice(0, 8)}@example.com`;
    const id = await accountFor(deps.db, email, deps.clock.now());
    const { token } = await startSession(deps.db, id, deps.clock.now(), "Test login");
    return {
      login: { id, email, token },
      async call<E extends Endpoint>(endpoint: E, args: Args<E> = {}) {
        const { method, path } = endpoint;
        const request = {
          method,
          headers: { Authorization: `Bearer ${token}` },
          body: bodyOf(args),
        };
        const response = await app.request(pathTo(endpoint, args.id ?? ""), request, connection);
        if (!response.ok) throw new Error(`${method} ${path} gave ${await response.text()}`);
        return (endpoint.response && (await response.json())) as Parsed<E, "response">;
      },
    };
  }

  return {
    people: [await newPerson(), await newPerson()],
    timeAt: (daysAgo, hours, minutes = 0) =>
      set(addDays(today, -daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 }),
    goTo: clock.set,
    goToPresent: () => clock.set(deps.clock.now()),
  };
}
