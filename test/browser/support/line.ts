import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** One phone's own way to the API. Cutting it ends requests and sockets that are under way. */
export async function openLine(apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const connections = new Set();
  let up = true;

  const relay = createServer({ noDelay: true }, (phone) => {
    if (!up) return phone.destroy();
    const api = connect({ host: hostname, port: Number(port), noDelay: true });
    connections.add(phone);
    pipeline(phone, api, phone, () => connections.delete(phone));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  function cut() {
    up = false;
    for (const connection of connections) connection.destroy();
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    mend() {
      up = true;
    },
    close() {
      cut();
      relay.close();
    },
  };
}
