import { pathTo } from "@windowsill/shared/endpoint";
import { type Moment, momentsApi } from "@windowsill/shared/moments";

export interface StoredPhoto {
  id: string;
  userId: string;
}

export interface StoredMoment extends Pick<Moment, "id" | "prompt" | "state"> {
  startedBy: string | null;
  startedAt: Date;
  expiresAt: Date;
  photos: StoredPhoto[];
}

function linkTo(photo: StoredPhoto | undefined): Moment["mine"] {
  return photo ? { imageUrl: pathTo(momentsApi.image, photo.id) } : null;
}

/** All that a viewer may see of a moment. A photo that it does not link to is never served. */
export function viewMoment(moment: StoredMoment, viewerId: string, now: Date): Moment {
  const state = moment.state === "open" && moment.expiresAt <= now ? "expired" : moment.state;
  const theirs = moment.photos.find(({ userId }) => userId !== viewerId);
  return {
    id: moment.id,
    prompt: moment.prompt,
    state,
    startedByMe: moment.startedBy === viewerId,
    startedAt: moment.startedAt.toISOString(),
    expiresAt: moment.expiresAt.toISOString(),
    partnerPosted: state !== "expired" && theirs !== undefined,
    mine: linkTo(moment.photos.find(({ userId }) => userId === viewerId)),
    theirs: state === "revealed" ? linkTo(theirs) : null,
  };
}
