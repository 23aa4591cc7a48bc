import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import { accountApi, type Me } from "@windowsill/shared/account";
import type { RefusalCode } from "@windowsill/shared/refusals";
import { type Client, createClient, type Transport } from "../api/client";
import { type CallFailure, isUnreachable } from "../api/failure";
import { readOptions } from "../api/reads";
import type { OpenImageFolder } from "../ports/images";
import type { TextStorage } from "../ports/storage";
import { absorbEvent, absorbWrite } from "../sync/catchUp";
import { type Outbox, openOutbox } from "../sync/outbox";
import { sends } from "../sync/sends";
import { createSocket, type EventSocket, type Wire } from "../sync/socket";
import { forgetErasedPartner } from "../sync/takenBack";
import { watchHome } from "../sync/watchHome";
import { openCache } from "./cache";
import { type Drafts, openDrafts } from "./drafts";
import { createImageCache, type ImageCache } from "./imageCache";
import { type Owner, ownerOf } from "./owner";
import { createServerClock, type ServerClock } from "./serverClock";

/** What an account needs of the device that it runs on. */
export interface Platform {
  apiUrl: string;
  transport: Transport;
  connect(url: string): Wire;
  storage: TextStorage;
  openImageFolder: OpenImageFolder;
  newKey(): string;
  timeZone(): string;
  report(error: unknown): void;
}

/** All that belongs to one user in one couple. A change of either opens another. */
export interface Account extends Owner {
  client: Client;
  queries: QueryClient;
  outbox: Outbox;
  drafts: Drafts;
  socket: EventSocket;
  clock: ServerClock;
  images: ImageCache;
  /** The person as they were when the account opened. */
  openedAs: Me;
  /** The app has come to the front, or the connection has changed. */
  wake(): void;
  /** Stops, and deletes what was read. What the person made and hasn't sent stays. */
  close(): Promise<void>;
}

const WORLD_HAS_CHANGED: readonly string[] = [
  "no_world",
  "world_changed",
  "already_paired",
] satisfies RefusalCode[];

type Listeners = { onMe: (me: Me) => void; onSignedOut: () => void };

export async function openAccount(
  platform: Platform,
  token: string,
  openedAs: Me,
  { onMe, onSignedOut }: Listeners,
): Promise<Account> {
  const { apiUrl, transport, connect, storage, openImageFolder, newKey, report } = platform;
  const owner = ownerOf(openedAs);
  const clock = createServerClock();
  const client = createClient({ apiUrl, transport, token, onReply: clock.learnFrom, onFailure });
  const socket = createSocket({ apiUrl, token, connect, onSignedOut });
  const [cache, drafts] = await Promise.all([
    openCache(storage, owner),
    openDrafts(storage, owner),
  ]);
  const { queries } = cache;
  const images = createImageCache(openImageFolder("cached", owner.userId), client, queries, report);
  const outbox = await openOutbox({
    owner,
    client,
    storage,
    newKey,
    images: openImageFolder("queued", owner.userId),
    onDelivered: ({ kind, id }, reply) => absorbWrite(queries, sends[kind], id, reply),
  });
  const me = new QueryObserver(queries, {
    ...readOptions(client, accountApi.me),
    initialData: openedAs,
    initialDataUpdatedAt: 0,
  });

  /** This one read settles both whether the server can be reached and whose world this is. */
  function checkIn(): void {
    if (me.hasListeners()) void me.refetch({ cancelRefetch: false });
  }

  function onFailure(failure: CallFailure): void {
    if (failure.code === "signed_out") onSignedOut();
    else if (WORLD_HAS_CHANGED.includes(failure.code) || isUnreachable(failure)) checkIn();
  }

  async function followDeviceZone(): Promise<void> {
    const { data } = await me.refetch({ cancelRefetch: false, throwOnError: true });
    const timezone = platform.timeZone();
    if (data?.timezone === timezone) return;
    const updated = await client.call(accountApi.update, { body: { timezone } });
    await absorbWrite(queries, accountApi.update, undefined, updated);
  }

  let known = openedAs;
  const subscriptions = [
    me.subscribe(({ data }) => {
      if (!data) return;
      forgetErasedPartner(queries, known, data);
      known = data;
      onMe(data);
    }),
    socket.subscribe((event) => {
      void absorbEvent(queries, event);
      if (event.type === "ready") void outbox.flush();
    }),
    socket.store.subscribe((now, before) => before.up && !now.up && checkIn()),
    ...(owner.coupleId ? [watchHome(queries, client)] : []),
  ];

  return {
    ...owner,
    client,
    queries,
    outbox,
    drafts,
    socket,
    clock,
    images,
    openedAs,
    wake() {
      socket.wake();
      void outbox.flush();
      void queries.invalidateQueries({ predicate: ({ state }) => state.error !== null });
      // With no connection, the zone follows at the next waking.
      followDeviceZone().catch(() => undefined);
    },
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.stop();
      outbox.stop();
      await Promise.all([cache.erase(), images.erase().catch(report)]);
    },
  };
}
