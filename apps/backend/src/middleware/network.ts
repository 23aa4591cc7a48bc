import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import proxyAddress from "proxy-addr";
import type { Dependencies } from "../dependencies";

/** Where a request came from: an IPv4 address, or the /64 that one IPv6 customer is given. */
export function readNetwork(
  { trustedProxies }: Dependencies,
  c: Context<{ Bindings: HttpBindings }>,
): string {
  const given = proxyAddress(c.env.incoming, trustedProxies);
  if (!ipaddr.isValid(given)) return "unknown";
  const address = ipaddr.process(given);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : `${address}`;
}
