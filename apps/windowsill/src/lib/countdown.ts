const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "3 days 4 h", "4 h 5 min" or "5 min 6 s": the largest unit left, and the next if it has any. */
export function formatCountdown(until: string, now: Date): string {
  const left = Math.max(1, Math.ceil((Date.parse(until) - now.getTime()) / 1000));
  const days = Math.floor(left / DAY);
  const parts = [
    { count: days, unit: days === 1 ? "day" : "days" },
    { count: Math.floor((left % DAY) / HOUR), unit: "h" },
    { count: Math.floor((left % HOUR) / MINUTE), unit: "min" },
    { count: left % MINUTE, unit: "s" },
  ];
  const largest = parts.findIndex(({ count }) => count > 0);
  return parts
    .slice(largest, largest + 2)
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count}\u00a0${unit}`)
    .join(" ");
}
