import { randomUUID } from "node:crypto";
import axios from "axios";

/** An axios client that throws on a refusal, saying which call it was. */
function clientFor(baseURL, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({ baseURL, headers, adapter: "fetch" });
  client.interceptors.response.use(null, (error) => {
    if (!error.response) throw error;
    const { config, status, data } = error.response;
    throw new Error(`${config.method} ${config.url} gave ${status} ${JSON.stringify(data)}`);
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

  function asPerson(login) {
    const { get, post, put, patch, delete: remove } = clientFor(url, login.token);
    const home = async () => (await get("/home")).data;
    function upload(route, bytes) {
      const form = new FormData();
      form.append("image", new Blob([bytes]));
      return post(route, form);
    }
    return { ...login, get, post, put, patch, delete: remove, upload, home };
  }

  /** Someone signed in who has no phone: `get`, `post` and so on, `id`, `email` and `token`. */
  async function person(email = newEmail()) {
    const { token } = (await api.post("/dev/login", { email })).data;
    const { id } = (await clientFor(url, token).get("/me")).data;
    return asPerson({ id, email, token });
  }

  /** Two paired people. They are `noor` and `sam`, whatever names they are given. */
  async function pair({ names = ["Noor", "Sam"], timezone = "Europe/London", startDate } = {}) {
    const [noor, sam] = await Promise.all([person(), person()]);
    const { data } = await noor.post("/couples", { displayName: names[0], timezone, startDate });
    await sam.post("/couples/join", { code: data.inviteCode, displayName: names[1], timezone });
    return { noor, sam, id: data.id, code: data.inviteCode };
  }

  /** The same, with a history. It takes `days` (400 if left out), `names` and `timezone`. */
  async function sample(story = {}) {
    const { data } = await api.post("/dev/sample", story);
    const [noor, sam] = data.people.map(asPerson);
    return { noor, sam, id: data.id };
  }

  return { url, now, setClock, advance, mail, person, pair, sample };
}
