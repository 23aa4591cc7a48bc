function anniversaryIn(year: number, date: string): string {
  const day = `${year}${date.slice(4)}`;
  const rollsIntoMarch = new Date(day).getUTCMonth() !== new Date(date).getUTCMonth();
  return rollsIntoMarch ? `${year}-02-28` : day;
}

/** When a date next comes round, today included. Null if it has passed and does not repeat. */
export function nextOccurrence(
  { date, yearly }: { date: string; yearly: boolean },
  today: string,
): string | null {
  if (date >= today) return date;
  if (!yearly) return null;
  const year = Number(today.slice(0, 4));
  const thisYear = anniversaryIn(year, date);
  return thisYear >= today ? thisYear : anniversaryIn(year + 1, date);
}
