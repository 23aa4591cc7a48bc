import sharp from "sharp";
import { expect, test } from "vitest";
import { download, imageForm, picture } from "../support/pictures";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function openMoment() {
  const { ana, ben } = await server.couple();
  const path = `/moments/${(await ana.post("/moments", { prompt: "Your view" })).data.id}`;
  const post = async (person, bytes) => person.post(`${path}/photos`, await imageForm(bytes));
  const read = async (person) => (await person.get(path)).data;
  return { ana, ben, path, post, read };
}

async function storedAs(bytes) {
  const { ana, post } = await openMoment();
  return sharp(await download(ana, (await post(ana, bytes)).data.imageUrl));
}

test("photos stay hidden until both have posted, and can't be replaced", async () => {
  const { ana, ben, post, read } = await openMoment();
  const mine = (await post(ana)).data;
  expect(await read(ben)).toMatchObject({ state: "open", partnerPosted: true, theirs: null });
  expect((await post(ana)).status).toBe(409);

  const theirs = (await post(ben)).data;
  expect(await read(ana)).toMatchObject({ state: "revealed", mine, theirs });
  expect(server.eventsFor(ana).at(-1).type).toBe("moment_revealed");
  expect((await ana.home()).notices).toMatchObject([{ kind: "moment", detail: "revealed" }]);
  expect((await ana.get("/keepsake")).data.entries).toMatchObject([
    { kind: "photo", mine, theirs },
  ]);
});

test("after 24 hours the one photo stays with its sender, and a new moment can start", async () => {
  const { ana, ben, post, read } = await openMoment();
  const mine = (await post(ana)).data;
  server.advance({ hours: 24 });

  expect((await post(ben)).status).toBe(410);
  expect(await read(ben)).toMatchObject({ state: "expired", partnerPosted: false, theirs: null });
  expect((await ben.get(mine.imageUrl)).status).toBe(403);
  expect((await ben.home()).notices).toEqual([]);
  expect((await ben.get("/moments")).data.moments).toEqual([]);
  expect((await ana.get("/moments")).data.moments).toMatchObject([{ state: "expired", mine }]);
  expect((await ben.post("/moments", { prompt: "Again" })).status).toBe(201);
});

test("deleting a photo ends an open moment, and leaves the other half of a pair", async () => {
  const open = await openMoment();
  await open.post(open.ana);
  await open.ana.delete(`${open.path}/photos`);
  expect((await open.post(open.ben)).status).toBe(410);

  const { ana, ben, path, post } = await openMoment();
  const filesBefore = server.deps.media.files.size;
  const [, { data: mine }] = await Promise.all([post(ana), post(ben)]);
  await ana.delete(`${path}/photos`);
  expect((await ben.get("/keepsake")).data.entries).toMatchObject([{ mine, theirs: null }]);
  await ben.delete(`${path}/photos`);
  expect((await ben.get("/keepsake")).data.entries).toEqual([]);
  expect(server.deps.media.files.size).toBe(filesBefore);
});

test("a rotated photo with GPS tags comes back upright at 1600 px, with no metadata", async () => {
  const sideways = picture({ width: 3000, height: 2000 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" } });
  const metadata = await (await storedAs(await sideways.jpeg().toBuffer())).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width: 1067, height: 1600, space: "srgb" });
  expect([metadata.exif, metadata.orientation]).toEqual([undefined, undefined]);
});

test("a small photo is not enlarged, and what was transparent turns white", async () => {
  const stored = await storedAs(await picture({ background: "transparent" }).png().toBuffer());
  expect(await stored.metadata()).toMatchObject({ width: 64, height: 64 });
  expect((await stored.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

const jpeg = (size) => picture(size).jpeg().toBuffer();

test.each([
  [
    "truncated",
    async () => (await jpeg({ width: 900, height: 900 })).subarray(0, 2000),
    415,
    /incomplete/,
  ],
  ["a WebP", () => picture().webp().toBuffer(), 415, /PNG or JPEG/],
  ["an SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /PNG or JPEG/],
  ["a byte over 10 MB", () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, /10 MB/],
  ["far over 10 MB", () => Buffer.alloc(12 * 1024 * 1024), 413, /10 MB/],
  [
    "too large a PNG",
    () => picture({ width: 4001, height: 4000 }).png().toBuffer(),
    413,
    /16 megapixels/,
  ],
  ["too large a JPEG", () => jpeg({ width: 10_000, height: 5001 }), 413, /50 megapixels/],
])("a photo that is %s is refused, and the moment stays open", async (_, make, status, cause) => {
  const { ana, post } = await openMoment();
  expect(await post(ana, await make())).toMatchObject({
    status,
    data: { message: expect.stringMatching(cause) },
  });
  expect((await post(ana)).status).toBe(201);
});
