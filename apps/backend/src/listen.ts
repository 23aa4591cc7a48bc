import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { Dependencies } from "./dependencies";
import { serveSockets } from "./sockets";

export interface Listening {
  port: number;
  /** Stops taking requests, and resolves once those under way are answered. */
  stop(): Promise<void>;
}

export async function listen(
  deps: Dependencies,
  app: Hono,
  address: { host: string; port: number },
): Promise<Listening> {
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(address), "listening");
  const stopSockets = await serveSockets(deps, server);
  return {
    port: (server.address() as AddressInfo).port,
    async stop(): Promise<void> {
      stopSockets();
      await once(server.close(), "close");
    },
  };
}
