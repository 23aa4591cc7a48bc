import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

interface Relay {
  url: string;
  /** Ends the requests and sockets that are under way, and turns new ones away until mended. */
  cut(): void;
  mend(): void;
  close(): void;
}

/** Gives a server a second address, on loopback. */
export async function openRelay(serverUrl: string, port = 0): Promise<Relay> {
  const target = new URL(serverUrl);
  const callers = new Set<Socket>();
  let up = true;

  const relay = createServer({ noDelay: true }, (caller) => {
    if (!up) return void caller.destroy();
    const server = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    callers.add(caller);
    pipeline(caller, server, caller, () => callers.delete(caller));
  });
  await once(relay.listen(port, "127.0.0.1"), "listening");

  function cut(): void {
    up = false;
    for (const caller of callers) caller.destroy();
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    mend(): void {
      up = true;
    },
    close(): void {
      cut();
      relay.close();
    },
  };
}
