import sharp from "sharp";
import { expect, test } from "vitest";
import { download, imageForm, picture } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const draw = async (person, bytes) => (await person.post("/doodles", await imageForm(bytes))).data;
const widgetOf = async (person) => server.client((await person.post("/widget/token")).data.token);

test("a larger square becomes a transparent 512×512 PNG on the partner's Home", async () => {
  const { ana, ben } = await server.couple();
  const clear = picture({ width: 1536, height: 1536, background: "transparent" });
  const doodle = await draw(ana, await clear.png().toBuffer());

  const stored = sharp(await download(ben, doodle.imageUrl));
  expect(await stored.metadata()).toMatchObject({ format: "png", width: 512, height: 512 });
  expect((await stored.stats()).isOpaque).toBe(false);
  expect(await ben.home()).toMatchObject({
    doodle: { id: doodle.id },
    notices: [{ kind: "doodle" }],
  });
  expect((await ana.home()).doodle).toBeNull();
  expect(server.eventsFor(ben).at(-1)).toEqual({ type: "doodle_confirmed", doodleId: doodle.id });
});

test("deleting a doodle removes it and its file for both, and takes no growth back", async () => {
  const { ana, ben } = await server.couple();
  const [first, second] = [await draw(ana), await draw(ana)];
  await ana.delete(`/doodles/${second.id}`);
  expect(await ben.home()).toMatchObject({ doodle: { id: first.id }, plant: { growth: 2 } });
  expect((await ben.get("/doodles")).data.doodles).toMatchObject([{ id: first.id, fromMe: false }]);
  expect(server.deps.media.files.has(second.id)).toBe(false);
});

test("the widget shows the plant's stage, then only the partner's latest doodle", async () => {
  const { ana, ben } = await server.couple();
  const widget = await widgetOf(ben);
  await draw(ben);
  expect((await widget.get("/widget")).data).toEqual({
    stage: "seed",
    caption: "A seed",
    doodle: null,
  });

  const [older, latest] = [await draw(ana), await draw(ana)];
  const { caption, doodle } = (await widget.get("/widget")).data;
  expect([caption, doodle.id]).toEqual(["From Ana", latest.id]);
  expect(await download(widget, doodle.imageUrl)).toEqual(await download(ana, latest.imageUrl));
  expect((await widget.get(`/widget/doodles/${older.id}`)).status).toBe(404);
});

test("a widget token ends on sign-out, and on leaving even if its owner pairs again", async () => {
  const { ana, ben } = await server.couple();
  const [anas, bens] = [await widgetOf(ana), await widgetOf(ben)];
  await ana.delete("/session");
  expect((await anas.get("/widget")).status).toBe(401);

  await (await server.person(ana.email)).post("/couples/leave");
  await server.couple({ ben });
  expect((await bens.get("/widget")).status).toBe(401);
});
