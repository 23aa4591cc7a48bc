import { type Client, createClient } from "../api/client";

/** For work that runs with no account open. A refusal here signs nobody out. */
export function headlessClient(apiUrl: string, token: string): Client {
  return createClient({ apiUrl, token, transport: { adapter: "xhr" } });
}
