import { once } from "node:events";
import { createServer } from "node:net";
import { SetupProblem } from "../database";

export const LOOPBACK = "127.0.0.1";

interface Address {
  setting: string;
  host: string;
  port: number;
  url: string;
}

function address(setting: string, defaultPort: number, host = LOOPBACK): Address {
  const port = Number(process.env[setting] || defaultPort);
  return { setting, host, port, url: `http://${host}:${port}` };
}

export const addresses = {
  page: address("PAGE_PORT", 8080),
  app: address("APP_PORT", 8081),
  // The same app again. A browser keeps storage apart by port, which makes this a second phone.
  secondApp: address("SECOND_APP_PORT", 8082),
  api: address("PORT", 8787, process.env.HOST || LOOPBACK),
};

async function checkFree({ setting, host, port }: Address): Promise<void> {
  const probe = createServer();
  await once(probe.listen(port, host), "listening").catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      code === "EADDRINUSE"
        ? `Port ${port} is in use, perhaps by another "npm run dev".\nStop whatever holds it, or set ${setting} to a free port.`
        : `Nothing can listen at ${host}:${port} (${code}).\nSet HOST to an address of this computer, and ${setting} to a port above 1023.`,
    );
  });
  await once(probe.close(), "close");
}

export async function checkAddresses(): Promise<void> {
  if (addresses.api.host === "0.0.0.0") {
    throw new SetupProblem(
      "A phone can't call 0.0.0.0.\nSet HOST to this computer's address on your network, such as 192.168.1.20.",
    );
  }
  for (const one of Object.values(addresses)) await checkFree(one);
}
