import { eventSchema, socket, type WorldEvent } from "@windowsill/shared/events";
import { createStore, type StoreApi } from "zustand/vanilla";
import { parseJson } from "../lib/parseJson";
import { backoffMs } from "./backoff";

const ANSWER_WITHIN_MS = 8000;

export type Wire = Pick<WebSocket, "send" | "close" | "onopen" | "onmessage" | "onclose">;

export interface EventSocket {
  store: StoreApi<{ up: boolean }>;
  /** Gives the function that unsubscribes. */
  subscribe(listener: (event: WorldEvent) => void): () => void;
  /** Connects now if it is down, and otherwise checks that the server still answers. */
  wake(): void;
  stop(): void;
}

type Options = {
  apiUrl: string;
  token: string;
  connect: (url: string) => Wire;
  onSignedOut: () => void;
};

export function createSocket({ apiUrl, token, connect, onSignedOut }: Options): EventSocket {
  const url = apiUrl.replace(/^http/, "ws").replace(/\/$/, "") + socket.path;
  const store = createStore(() => ({ up: false }));
  const listeners = new Set<(event: WorldEvent) => void>();
  let wire: Wire | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextStep = open;
  let failures = 0;
  let stopped = false;

  function after(ms: number, step: () => void): void {
    clearTimeout(timer);
    nextStep = step;
    timer = setTimeout(step, ms);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (wire) Object.assign(wire, { onopen: null, onmessage: null, onclose: null }).close();
    wire = null;
    store.setState({ up: false });
  }

  function stop(): void {
    stopped = true;
    hangUp();
  }

  function giveUp(): void {
    hangUp();
    after(backoffMs(failures++), open);
  }

  // A dead connection may never report that it has closed.
  function ping(): void {
    after(ANSWER_WITHIN_MS, giveUp);
    wire?.send(JSON.stringify({ type: "ping" }));
  }

  function receive(text: string): void {
    after(socket.heartbeatSeconds * 1000, ping);
    // An event from a newer server still says that something has changed.
    const event = parseJson(eventSchema, text) ?? { type: "refetch" };
    if (event.type === "pong") return;
    if (event.type === "ready") {
      failures = 0;
      store.setState({ up: true });
    }
    for (const listener of listeners) listener(event);
  }

  function open(): void {
    after(ANSWER_WITHIN_MS, giveUp);
    wire = connect(url);
    wire.onopen = () => wire?.send(JSON.stringify({ token }));
    wire.onmessage = ({ data }) => receive(String(data));
    wire.onclose = ({ code }) => {
      if (code !== socket.signedOutCode) return giveUp();
      stop();
      onSignedOut();
    };
  }

  return {
    store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    wake() {
      if (!stopped && nextStep !== giveUp) nextStep();
    },
    stop,
  };
}
