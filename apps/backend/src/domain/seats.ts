/** A world has two seats, so it can never hold a third person. */
export const seats = ["creator", "joiner"] as const;
export type Seat = (typeof seats)[number];

export function otherSeat(seat: Seat): Seat {
  return seat === "creator" ? "joiner" : "creator";
}
