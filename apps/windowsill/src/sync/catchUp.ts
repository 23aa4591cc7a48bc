import type { QueryClient } from "@tanstack/react-query";
import { accountApi } from "@windowsill/shared/account";
import type { Endpoint } from "@windowsill/shared/endpoint";
import type { WorldEvent } from "@windowsill/shared/events";
import { type Home, homeApi } from "@windowsill/shared/home";
import { type RitualSummary, ritualSummarySchema, ritualsApi } from "@windowsill/shared/rituals";
import { keyOf } from "../api/reads";
import { type Change, readsOutdatedBy } from "./outdated";
import { forgetTakenBack } from "./takenBack";

/** Writes whose reply is the new value of a read. */
const answeredReads = new Map<Endpoint, Endpoint>([
  [accountApi.update, accountApi.me],
  [ritualsApi.answer, ritualsApi.read],
  [ritualsApi.setLine, ritualsApi.reveal],
]);

async function readAgain(queries: QueryClient, read: Endpoint): Promise<void> {
  const queryKey = keyOf(read);
  // Invalidating joins a first fetch that is under way, and that may predate the change.
  const joinsOlderFetch = queries.isFetching({ queryKey, predicate: ({ state }) => !state.data });
  await queries.invalidateQueries({ queryKey });
  if (joinsOlderFetch) await queries.invalidateQueries({ queryKey });
}

/** Resolves once the open screens that show the change have it, or have failed to get it. */
export async function catchUp(queries: QueryClient, change: Change): Promise<void> {
  const { shownIn, also } = readsOutdatedBy(change);
  const shown = shownIn.map((read) => readAgain(queries, read));
  for (const read of also) void readAgain(queries, read);
  await Promise.all(shown);
}

function changeOnHome(
  queries: QueryClient,
  id: string,
  change: (ritual: RitualSummary) => RitualSummary,
): void {
  queries.setQueryData<Home>(keyOf(homeApi.read), (home) => {
    if (home?.ritual.id === id) return { ...home, ritual: change(home.ritual) };
    return home?.earlier?.id === id ? { ...home, earlier: change(home.earlier) } : undefined;
  });
}

// If the connection drops right after the 201, Home must not offer the ritual again.
function markPlayedOnHome(queries: QueryClient, reply: unknown): void {
  const played = ritualSummarySchema.parse(reply);
  changeOnHome(queries, played.id, () => played);
}

export function absorbEvent(queries: QueryClient, event: WorldEvent): Promise<void> {
  // The event alone says that it is ready, so Home needn't wait for another round trip.
  if (event.type === "ritual_revealed") {
    changeOnHome(queries, event.ritualId, (ritual) =>
      ritual.state === "revealed" ? ritual : { ...ritual, state: "revealed", status: "ready" },
    );
  }
  forgetTakenBack(queries, event);
  return catchUp(queries, event.type);
}

export function absorbWrite(
  queries: QueryClient,
  write: Endpoint,
  id: string | undefined,
  reply: unknown,
): Promise<void> {
  const read = answeredReads.get(write);
  if (read) {
    const queryKey = keyOf(read, { id });
    void queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, reply);
  }
  if (write === ritualsApi.answer) markPlayedOnHome(queries, reply);
  return catchUp(queries, write);
}
