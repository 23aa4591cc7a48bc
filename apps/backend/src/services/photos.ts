import { pathTo } from "@windowsill/shared/endpoint";
import { momentsApi } from "@windowsill/shared/moments";
import { eq } from "drizzle-orm";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { photos } from "../db/schema/gifts";
import { type StoredMoment, viewMoment } from "../domain/momentSeal";
import { toPhoto } from "../lib/pictures";
import { Refusal } from "../lib/refusal";
import { withWorld } from "./access";
import { recordAction } from "./actions";
import { alertPartner, announce, type Change, changeWorld } from "./change";
import { readFile, receiveWithFile, removeFiles } from "./files";
import { findMoment, setMomentState } from "./momentStore";
import { readMoment } from "./moments";
import { leaveNotice, withdrawNotice } from "./notices";
import { forget, remember } from "./remember";
import { destinationOf, type Send } from "./sends";
import type { Visit } from "./visit";

const insertPhoto = preparedInsert(photos, ["id", "momentId", "coupleId", "userId", "createdAt"]);

const findPhoto = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select({ momentId: photos.momentId }).from(photos).where(eq(photos.id, id)),
);

async function momentUnderLock({ tx, world }: Change, id: string): Promise<StoredMoment> {
  const [moment] = await findMoment(tx, { id });
  if (moment?.coupleId !== world.id) throw new Refusal("not_found");
  return moment;
}

async function reveal(change: Change, id: string): Promise<void> {
  const { tx, world } = change;
  await setMomentState(tx, { id, state: "revealed" });
  await remember(tx, { coupleId: world.id, kind: "photo", refId: id, day: world.today });
  await leaveNotice(change, { kind: "moment", id, detail: "revealed" });
  announce(change, { type: "moment_revealed", momentId: id });
  alertPartner(change, "moment_revealed", id);
}

async function awaitPartner(change: Change, { id, expiresAt }: StoredMoment): Promise<void> {
  await leaveNotice(change, { kind: "moment", id, detail: "open", until: expiresAt });
  announce(change, { type: "moment_changed", momentId: id });
}

export async function postPhoto(
  send: Send,
  momentId: string,
  upload: () => Promise<Buffer>,
): Promise<{ imageUrl: string }> {
  const { userId, now } = send;
  const coupleId = destinationOf(send).id;
  return receiveWithFile(send, await toPhoto(await upload()), async (delivery, id) => {
    const stored = await momentUnderLock(delivery, momentId);
    const { state, mine, partnerPosted } = viewMoment(stored, userId, now);
    if (state === "expired") throw new Refusal("moment_expired");
    if (state === "revealed" || mine) throw new Refusal("photo_posted");

    await insertPhoto(delivery.tx, { id, momentId, coupleId, userId, createdAt: now });
    await withdrawNotice(delivery, "moment", momentId);
    await recordAction(delivery, "photo");
    await (partnerPosted ? reveal(delivery, momentId) : awaitPartner(delivery, stored));
    return { imageUrl: pathTo(momentsApi.image, id) };
  });
}

export async function readPhoto(visit: Visit, id: string): Promise<Uint8Array> {
  const [photo] = await findPhoto(visit.deps.db, { id });
  if (!photo) throw new Refusal("not_found");
  const { mine, theirs } = await readMoment(visit, photo.momentId);
  const shown = [mine?.imageUrl, theirs?.imageUrl].includes(pathTo(momentsApi.image, id));
  if (!shown) throw new Refusal("sealed");
  return readFile(visit.deps, id);
}

export async function removePhoto(visit: Visit, momentId: string): Promise<void> {
  const [, world] = await withWorld(visit, await findMoment(visit.deps.db, { id: momentId }));
  const fileId = await changeWorld(visit, world, async (change) => {
    const { tx } = change;
    const moment = await momentUnderLock(change, momentId);
    const mine = moment.photos.find(({ userId }) => userId === visit.userId);
    if (!mine) throw new Refusal("not_found");

    await tx.delete(photos).where(eq(photos.id, mine.id));
    await withdrawNotice(change, "moment", momentId);
    if (moment.state === "open") await setMomentState(tx, { id: momentId, state: "expired" });
    if (moment.photos.length === 1) await forget(tx, { refId: momentId });
    announce(change, { type: "moment_changed", momentId });
    return mine.id;
  });
  await removeFiles(visit.deps, [fileId]);
}
