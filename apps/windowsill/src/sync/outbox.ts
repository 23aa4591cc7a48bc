import { outboxHeaders } from "@windowsill/shared/endpoint";
import type { StoreApi } from "zustand/vanilla";
import type { Client, Optionally } from "../api/client";
import { CallFailure, isFinalRefusal } from "../api/failure";
import type { ImageFolder, ImagePart } from "../ports/images";
import type { TextStorage } from "../ports/storage";
import type { Owner } from "../state/owner";
import { backoffMs } from "./backoff";
import { type Content, type OutboxState, openOutboxStore } from "./outboxStore";
import { type SendArgs, type SendKind, type StoredEntry, sendKinds, sends } from "./sends";

export interface Outbox {
  store: StoreApi<OutboxState>;
  images: ImageFolder;
  /** Resolves once the entry is stored, and rejects if it couldn't be. */
  send<K extends SendKind>(kind: K, ...args: Optionally<SendArgs<K>>): Promise<{ key: string }>;
  /** Tries all that waits now, and resolves when each kind is empty or has failed. */
  flush(): Promise<void>;
  retry(key: string): Promise<void>;
  discard(key: string): Promise<void>;
  stop(): void;
  erase(): Promise<void>;
}

type Options = {
  owner: Owner;
  client: Pick<Client, "forward">;
  storage: TextStorage;
  images: ImageFolder;
  newKey: () => string;
  /** The entry stays listed until this resolves, so that what was read can catch up first. */
  onDelivered: (entry: StoredEntry, reply: unknown) => Promise<void>;
};

function headersFor({ key, queuedAt, coupleId }: StoredEntry): Record<string, string> {
  return {
    [outboxHeaders.key]: key,
    [outboxHeaders.queuedFor]: String(Math.max(0, Math.floor((Date.now() - queuedAt) / 1000))),
    ...(coupleId && { [outboxHeaders.coupleId]: coupleId }),
  };
}

export async function openOutbox(options: Options): Promise<Outbox> {
  const { owner, client, storage, images, newKey, onDelivered } = options;
  const queue = await openOutboxStore(storage, images, owner);
  const { store } = queue;
  const running = new Map<SendKind, Promise<void>>();
  const timers = new Map<SendKind, ReturnType<typeof setTimeout>>();
  let stopped = false;

  function nextOf(kind: SendKind): StoredEntry | undefined {
    if (stopped) return undefined;
    return store.getState().entries.find((entry) => entry.kind === kind && !entry.refusal);
  }

  function setFailures(kind: SendKind, count: number): void {
    store.setState(({ failures }) => ({ failures: { ...failures, [kind]: count } }));
  }

  async function imageOf({ image }: StoredEntry): Promise<ImagePart | undefined> {
    const part = image && (await images.partOf(image.name, image.type));
    if (part !== null) return part;
    throw new CallFailure({
      code: "bad_image",
      message: "This picture is no longer on this device.",
    });
  }

  async function deliver(entry: StoredEntry): Promise<void> {
    const { key, kind, id, body } = entry;
    try {
      const image = await imageOf(entry);
      const reply = await client.forward(sends[kind], {
        id,
        body,
        image,
        headers: headersFor(entry),
      });
      if (stopped) return;
      const caughtUp = onDelivered(entry, reply);
      store.setState(({ deliveries }) => ({
        deliveries: { ...deliveries, [kind]: { key, reply } },
      }));
      await caughtUp;
      await queue.remove(key);
    } catch (error) {
      if (stopped) return;
      if (!isFinalRefusal(error)) throw error;
      await queue.setRefusal(key, { code: error.code, message: error.message });
    }
  }

  async function drain(kind: SendKind): Promise<void> {
    try {
      for (let entry = nextOf(kind); entry; entry = nextOf(kind)) {
        await deliver(entry);
        setFailures(kind, 0);
      }
    } catch {
      const failures = store.getState().failures[kind] ?? 0;
      setFailures(kind, failures + 1);
      timers.set(
        kind,
        setTimeout(() => run(kind), backoffMs(failures)),
      );
    } finally {
      running.delete(kind);
    }
  }

  async function run(kind: SendKind): Promise<void> {
    if (!running.has(kind)) {
      clearTimeout(timers.get(kind));
      if (nextOf(kind)) running.set(kind, drain(kind));
      else if (store.getState().failures[kind]) setFailures(kind, 0);
    }
    await running.get(kind);
  }

  async function flush(): Promise<void> {
    await Promise.all(sendKinds.map(run));
  }

  async function send(kind: SendKind, content: Content = {}): Promise<{ key: string }> {
    const key = newKey();
    await queue.add(key, kind, content);
    void run(kind);
    return { key };
  }

  return {
    store,
    images,
    send: send as Outbox["send"],
    flush,
    async retry(key) {
      await queue.setRefusal(key, null);
      await flush();
    },
    discard: queue.remove,
    stop() {
      stopped = true;
      for (const timer of timers.values()) clearTimeout(timer);
    },
    erase: queue.erase,
  };
}
