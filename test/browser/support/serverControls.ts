import { randomUUID } from "node:crypto";
import axios from "axios";

/** An axios client that throws on a refusal, saying which call it was. */
function clientFor(baseURL, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({ baseURL, headers, adapter: "fetch" });
  client.interceptors.response.use(null, ({ config, response, message }) => {
    const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
    throw new Error(`${config.method.toUpperCase()} ${config.url} gave ${outcome}`);
  });
  return client;
}

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export function serverControls(url) {
  const api = clientFor(url);
  const now = async () => new Date((await api.get("/dev/clock")).data.now);
  const setClock = (instant) => api.put("/dev/clock", { now: instant });

  async function advance({ days = 0, hours = 0, minutes = 0 }) {
    await setClock(new Date(+(await now()) + ((days * 24 + hours) * 60 + minutes) * 60_000));
  }

  const mail = async (to) => (await api.get("/dev/mail", { params: { to } })).data.messages;

  /** Someone signed in who has no phone: `get`, `post` and so on, `id`, `email` and `token`. */
  async function person(email = newEmail()) {
    const { token } = (await api.post("/dev/login", { email })).data;
    const { get, post, put, patch, delete: remove, postForm } = clientFor(url, token);
    const { id } = (await get("/me")).data;
    const home = async () => (await get("/home")).data;
    const upload = (route, bytes) => postForm(route, { image: new Blob([bytes]) });
    return { id, email, token, get, post, put, patch, delete: remove, upload, home };
  }

  /** Two paired people. They are `noor` and `sam`, whatever names they are given. */
  async function pair({ names = ["Noor", "Sam"], timezone = "Europe/London", startDate } = {}) {
    const [noor, sam] = await Promise.all([person(), person()]);
    const { data } = await noor.post("/couples", { displayName: names[0], timezone, startDate });
    await sam.post("/couples/join", { code: data.inviteCode, displayName: names[1], timezone });
    return { noor, sam, id: data.id, code: data.inviteCode };
  }

  return { url, now, setClock, advance, mail, person, pair };
}
