/** This many matching picks earn a keepsake entry of their own. */
export const MATCHES_WORTH_KEEPING = 3;

export function countMatches(mine: string[], theirs: string[]): number {
  return mine.filter((value, index) => value === theirs[index]).length;
}
