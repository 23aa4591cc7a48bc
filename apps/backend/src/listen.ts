import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { Dependencies } from "./dependencies";
import { serveSockets } from "./sockets";

// Longer than the minute for which proxies keep a connection, so that they are the ones to close it.
const KEEP_ALIVE_MS = 65_000;
// After a restart, every phone connects again at once.
const BACKLOG = 4096;

export interface Listening {
  port: number;
  /** Stops taking requests, and resolves once those under way are answered. */
  stop(): Promise<void>;
}

export async function listen(
  deps: Dependencies,
  app: Hono,
  { host, port }: { host: string; port: number },
): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(app.fetch));
  const connections = new Set<Socket>();
  server.on("connection", (connection) => {
    connections.add(connection.on("close", () => connections.delete(connection)));
  });
  await once(server.listen({ host, port, backlog: BACKLOG }), "listening");
  const stopSockets = await serveSockets(deps, server);

  function closeIdle(): void {
    server.closeIdleConnections();
    // Node doesn't count a connection as idle until it has carried a request.
    for (const connection of connections) if (connection.bytesRead === 0) connection.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop(): Promise<void> {
      stopSockets();
      server.prependListener("request", (_, reply) => reply.setHeader("Connection", "close"));
      const closing = setInterval(closeIdle, 50);
      await once(server.close(), "close");
      clearInterval(closing);
    },
  };
}
