import { refusals } from "@windowsill/shared/refusals";

export const apiUrl = "https://windowsill.test";

/** What the app has sent in this test: `{ route: "POST /nudges", headers, body }`. */
export const requests = [];
/** The sockets that it has opened. `hear(event)` gives one an event. */
export const sockets = [];
let replies = {};

/**
 * Sets replies by route, such as `"GET /home"`: JSON, bytes, null for a 204, `refusal(code)`, or a
 * function from the request to one of those. A route with no reply can't be reached.
 */
export function serve(more) {
  Object.assign(replies, more);
}

export function goOffline() {
  replies = {};
}

export function refusal(code) {
  const [refusedWith, message] = refusals[code];
  return { refusedWith, code, message };
}

class CannedRequest {
  headers = {};
  onloadend = null;

  open(method, url) {
    this.route = `${method} ${url.replace(apiUrl, "").split("?")[0]}`;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(body) {
    const { route, headers } = this;
    const request = { route, headers, body: typeof body === "string" ? JSON.parse(body) : body };
    requests.push(request);
    const canned = replies[route];
    const reply = await (typeof canned === "function" ? canned(request) : canned);
    if (reply === undefined) return this.onerror({});
    this.status = reply?.refusedWith ?? (reply ? 200 : 204);
    this.responseText = reply ? JSON.stringify(reply) : "";
    this.response = reply?.buffer;
    return this.onloadend();
  }
}

class CannedSocket {
  constructor() {
    sockets.push(this);
  }

  hear(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }

  send() {}

  close() {}
}

globalThis.XMLHttpRequest = CannedRequest;
globalThis.WebSocket = CannedSocket;

beforeEach(() => {
  goOffline();
  requests.length = 0;
  sockets.length = 0;
});
