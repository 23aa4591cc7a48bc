import type { Me } from "@windowsill/shared/account";

/** Whose data this device holds: one user, in one couple or in none. */
export type Owner = { userId: string; coupleId: string | null };

/** A world that still waits for its second person is no couple yet. */
export function ownerOf(me: Me): Owner {
  return { userId: me.id, coupleId: me.invite ? null : me.coupleId };
}

export function ownerKey({ userId, coupleId }: Owner): string {
  return `${userId}/${coupleId}`;
}
