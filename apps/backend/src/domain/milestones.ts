const DAY_MILESTONES = [7, 30, 100, 365];
const RITUAL_MILESTONES = [10, 50, 100];

export function dayMilestone(daysSincePairing: number): string | null {
  return DAY_MILESTONES.includes(daysSincePairing) ? `${daysSincePairing} days on the sill` : null;
}

export function ritualMilestone(revealed: number): string | null {
  return RITUAL_MILESTONES.includes(revealed) ? `${revealed} rituals together` : null;
}
