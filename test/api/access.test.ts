import { wholeApi } from "@windowsill/shared/api";
import { describe, expect, test } from "vitest";
import { createLocalApple } from "../../dev/server/localApple";
import { furnish } from "../support/furnish";
import { imageForm } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer({ apple: createLocalApple({ now: () => new Date() }) });

// The author made everything. The ex is her partner after she has left, and the new partner is
// the one that she paired with next. The widget holds the partner's widget token.
const roles = [
  "anonymous",
  "unpaired",
  "author",
  "partner",
  "outsider",
  "ex",
  "newPartner",
  "widget",
];

// After a route comes the thing whose id it is given, or "?" to name the couple in the query.
const table = `
  GET    /health                             200 200 200 200 200 200 200 200
  POST   /auth/code                          400 400 400 400 400 400 400 400
  POST   /auth/code/verify                   400 400 400 400 400 400 400 400
  POST   /auth/password                      400 400 400 400 400 400 400 400
  POST   /auth/apple/nonce                   200 200 200 200 200 200 200 200
  POST   /auth/apple                         400 400 400 400 400 400 400 400
  GET    /me                                 401 200 200 200 200 200 200 401
  PATCH  /me                                 401 200 200 200 200 200 200 401
  PUT    /me/password                        401 204 204 204 204 204 204 401
  DELETE /me                                 401 204 204 204 204 204 204 401
  GET    /sessions                           401 200 200 200 200 200 200 401
  DELETE /session                            401 204 204 204 204 204 204 401
  DELETE /sessions/others                    401 204 204 204 204 204 204 401
  PUT    /session/push-token                 401 204 204 204 204 204 204 401
  POST   /couples                            401 201 409 409 409 201 409 401
  POST   /couples/code                       401 404 409 409 409 404 409 401
  POST   /couples/join                       401 409 409 409 409 404 409 401
  PUT    /couples/timezone                   401 404 204 204 204 404 204 401
  POST   /couples/leave                      401 404 204 204 204 404 204 401
  GET    /home                               401 404 200 200 200 404 200 401
  POST   /plant/taps                         401 404 200 200 200 404 200 401
  POST   /notices/seen                       401 404 204 204 204 404 204 401
  GET    /rituals ?                          401 404 200 200 404 200 404 401
  GET    /rituals/:id sealedRitual           401 404 200 200 404 200 404 401
  POST   /rituals/:id/answers sealedRitual   401 404 409 201 404 404 404 401
  GET    /rituals/:id/reveal sealedRitual    401 404 403 403 404 403 404 401
  GET    /rituals/:id/reveal revealedRitual  401 404 200 200 404 200 404 401
  POST   /rituals/:id/seen sealedRitual      401 404 403 403 404 404 404 401
  POST   /rituals/:id/seen revealedRitual    401 404 204 204 404 404 404 401
  PUT    /rituals/:id/line sealedRitual      401 404 403 403 404 404 404 401
  PUT    /rituals/:id/line revealedRitual    401 404 200 200 404 404 404 401
  POST   /doodles                            401 404 201 201 201 404 201 401
  GET    /doodles ?                          401 404 200 200 404 200 404 401
  GET    /doodles/:id/image doodle           401 404 200 200 404 200 404 401
  DELETE /doodles/:id doodle                 401 404 204 403 404 403 404 401
  POST   /widget/token                       401 404 201 201 201 404 201 401
  GET    /widget                             401 401 401 401 401 401 401 200
  GET    /widget/doodles/:id doodle          401 401 401 401 401 401 401 200
  POST   /nudges                             401 404 201 201 201 404 201 401
  POST   /notes                              401 404 201 201 201 404 201 401
  GET    /notes ?                            401 404 200 200 404 200 404 401
  POST   /notes/:id/open sealedNote          401 404 403 403 404 403 404 401
  POST   /notes/:id/open dueNote             401 404 200 200 404 200 404 401
  DELETE /notes/:id sealedNote               401 404 204 403 404 403 404 401
  POST   /moments                            401 404 409 409 201 404 201 401
  GET    /moments ?                          401 404 200 200 404 200 404 401
  GET    /moments/:id openMoment             401 404 200 200 404 200 404 401
  POST   /moments/:id/photos openMoment      401 404 409 201 404 404 404 401
  DELETE /moments/:id/photos openMoment      401 404 204 404 404 404 404 401
  GET    /photos/:id sealedPhoto             401 404 200 403 404 403 404 401
  GET    /photos/:id revealedPhoto           401 404 200 200 404 200 404 401
  GET    /keepsake ?                         401 404 200 200 404 200 404 401
  GET    /keepsake/weeks ?                   401 404 200 200 404 200 404 401
  GET    /keepsake/year ?                    401 404 200 200 404 200 404 401
  GET    /dates ?                            401 404 200 200 404 200 404 401
  POST   /dates                              401 404 201 201 201 404 201 401
  PATCH  /dates/:id date                     401 404 200 200 404 404 404 401
  DELETE /dates/:id date                     401 404 204 204 404 404 404 401`;

const rows = table
  .trim()
  .split("\n")
  .map((line) => {
    const words = line.trim().split(/ +/);
    const statuses = words.splice(-roles.length).map(Number);
    const [method, path, target = ""] = words;
    return { method, path, target, statuses };
  });
const endpoints = Object.values(wholeApi).flatMap(Object.values);
const nameOf = ({ method, path }) => `${method} ${path}`;

const callers = {
  anonymous: () => server.client(),
  unpaired: () => server.person(),
  author: ({ ana }) => ana,
  partner: ({ ben }) => ben,
  outsider: async () => (await server.couple()).ana,
  ex: ({ ana, ben }) => ana.post("/couples/leave").then(() => ben),
  newPartner: ({ ana }) =>
    ana.post("/couples/leave").then(async () => (await server.couple({ ana })).ben),
  widget: async ({ ben }) => server.client((await ben.post("/widget/token")).data.token),
};

/** One body that suits every route for signed-in people, since unknown fields are ignored. */
function bodyFor({ code, doodle }) {
  return {
    ...{ displayName: "Cy", timezone: "UTC", code, password: "a long password", pushToken: code },
    ...{ values: ["B"], text: "A line", kind: "doodle", id: doodle.id, prompt: "The sky" },
    ...{ body: "A note", openAt: "2030-01-01T00:00:00Z" },
    ...{ title: "A date", date: "2020-01-01", yearly: true },
  };
}

async function furnishedWorld() {
  server.clock.set("2027-03-01T12:00:00Z");
  const couple = await server.couple();
  return { ...couple, ...(await furnish(server, couple)) };
}

test("the table, the shared contract and the server list the same routes", () => {
  const registered = new Set(server.app.routes.map(nameOf));
  expect(new Set(rows.map(nameOf))).toEqual(registered);
  expect(new Set(endpoints.map(nameOf))).toEqual(registered);
});

describe.each(roles)("as %s", (role) => {
  let world = null;
  let caller = null;

  test.each(rows)("$method $path $target", async (row) => {
    const { method, path, target, statuses } = row;
    if (!world) {
      world = await furnishedWorld();
      caller = await callers[role](world);
    }
    server.clock.set("2027-03-02T13:00:00Z");
    const endpoint = endpoints.find((candidate) => nameOf(candidate) === nameOf(row));
    const thing = world[target];
    const reply = await caller.request({
      method,
      url: thing?.id ? path.replace(":id", thing.id) : (thing?.imageUrl ?? path),
      params: target === "?" ? { coupleId: world.id } : {},
      data: endpoint.upload ? await imageForm() : endpoint.body && bodyFor(world),
    });
    if (method !== "GET" && reply.status < 300) world = null;

    expect(reply.status).toBe(statuses[roles.indexOf(role)]);
    if (reply.status >= 400) expect(Object.keys(reply.data)).toEqual(["code", "message"]);
    else if (endpoint.response) expect(endpoint.response.parse(reply.data)).toEqual(reply.data);
  });
});
