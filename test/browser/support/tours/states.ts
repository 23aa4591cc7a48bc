import { NAMES } from "./longest";

const TITLES = {
  "/": "Home",
  "/keepsake": "Keepsake",
  "/memories?from=2027-02-22&to=2027-02-28": "Memories",
  "/dates": "Dates",
  "/rituals": "All days",
  "/doodles": "Doodles",
  "/notes": "Notes",
  "/moments": "Photo moments",
  "/widget": "Widget setup",
  "/draw": "Draw",
  "/nudge": "Nudge",
  "/notes/new": "New note",
  "/unsent": "Outbox",
  "/settings": "Settings",
};

async function coupleWithHistory(server) {
  const { noor } = await server.sample({ days: 3, names: NAMES });
  const listed = async (kind) => (await noor.get(`/${kind}`)).data[kind];
  const rituals = await listed("rituals");
  const titles = {
    [`/ritual/${rituals[0].id}`]: /Ritual|Five picks/,
    [`/reveal/${rituals.find(({ state }) => state === "revealed").id}`]: "Reveal",
    [`/moments/${(await listed("moments"))[0].id}`]: "Photo moment",
    [`/notes/${(await listed("notes")).at(-1).id}`]: "Note",
    ...TITLES,
  };
  return { noor, titles };
}

async function showEach({ page, show }, titles) {
  for (const [path, title] of Object.entries(titles)) {
    await page.goto(path);
    await show(String(title), title, page.getByRole("main"));
  }
}

export async function empty({ server, visit }) {
  const { noor } = await server.pair({ names: NAMES });
  await showEach(await visit({ person: noor }), TITLES);
}

export async function offline({ server, visit }) {
  const { noor, titles } = await coupleWithHistory(server);
  const phone = await visit({ person: noor });
  for (const [path, title] of Object.entries(titles)) {
    await phone.page.goto(path, { waitUntil: "networkidle" });
    await phone.goOffline();
    await phone.show(String(title), title, "Offline — showing saved");
    await phone.goOnline();
  }
}

export async function error({ server, visit }) {
  const { noor, titles } = await coupleWithHistory(server);
  const phone = await visit({ person: noor, path: null });
  const failure = {
    status: 500,
    headers: { "Access-Control-Allow-Origin": "*" },
    json: { code: "internal", message: "Something went wrong on our side. Please try again." },
  };
  const fail = (route) =>
    route.request().resourceType() === "xhr" ? route.fulfill(failure) : route.continue();
  await phone.page.route("**", fail);
  await showEach(phone, { "/": "Opening" });
  await phone.page.route("**/me", (route) => route.continue());
  await showEach(phone, titles);
}
