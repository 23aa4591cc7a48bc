import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A TCP proxy on loopback that can be cut in two ways, and mended. */
export async function startWire(target) {
  const ends = new Set();
  let hanging = false;

  function hold(socket) {
    ends.add(socket);
    return socket.on("error", () => {}).on("close", () => ends.delete(socket));
  }

  const silenced = new WeakSet();
  function carry(from, to) {
    from.on("close", () => silenced.has(to) || to.destroy()).pipe(to);
  }

  const server = createServer({ noDelay: true }, (near) => {
    hold(near);
    if (hanging) return;
    const far = hold(connect({ ...target, noDelay: true }));
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();

  return {
    port,
    /** Closes every connection and refuses new ones. */
    refuse() {
      server.close();
      for (const socket of ends) socket.destroy();
    },
    /** Connections, old and new, stay open and never carry another byte, even once mended. */
    hang() {
      hanging = true;
      for (const socket of ends) silenced.add(socket.unpipe());
    },
    async mend() {
      hanging = false;
      if (!server.listening) await once(server.listen(port, "127.0.0.1"), "listening");
    },
  };
}
