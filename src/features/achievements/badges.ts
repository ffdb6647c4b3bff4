import type { WalkEntry } from '../walk';

/** A shorter walk is usually a start by mistake. */
export const MIN_OUTING_DISTANCE_M = 200;

export interface Totals {
  outingCount: number;
  distanceM: number;
}

export type BadgeMetric = keyof Totals;

/** Ascending by target within each metric. */
export const BADGE_DEFINITIONS = [
  { code: 'outings_1', metric: 'outingCount', target: 1 },
  { code: 'outings_10', metric: 'outingCount', target: 10 },
  { code: 'outings_50', metric: 'outingCount', target: 50 },
  { code: 'outings_100', metric: 'outingCount', target: 100 },
  { code: 'distance_10km', metric: 'distanceM', target: 10_000 },
  { code: 'distance_100km', metric: 'distanceM', target: 100_000 },
  { code: 'distance_500km', metric: 'distanceM', target: 500_000 },
] as const satisfies { code: string; metric: BadgeMetric; target: number }[];

export type BadgeDefinition = (typeof BADGE_DEFINITIONS)[number];

export interface Award {
  code: string;
  earnedAtMs: number;
  /** The walk that reached the target. It may since have been deleted. */
  walkId: string;
}

export type Badge = BadgeDefinition & {
  award: Award | null;
  /** From 0 to 1. */
  progress: number;
  /** In the metric's unit. Zero once earned. */
  remaining: number;
};

type CountedWalk = Pick<WalkEntry, 'id' | 'state' | 'distanceM' | 'endedAtMs'>;

const NO_TOTALS: Totals = { outingCount: 0, distanceM: 0 };

/** An abandoned walk is no outing, but its distance was still covered. */
function addWalk(totals: Totals, walk: CountedWalk): Totals {
  const isOuting =
    walk.state === 'completed' && walk.distanceM >= MIN_OUTING_DISTANCE_M;
  return {
    outingCount: totals.outingCount + (isOuting ? 1 : 0),
    distanceM: totals.distanceM + walk.distanceM,
  };
}

export function getTotals(walks: readonly CountedWalk[]): Totals {
  return walks.reduce(addWalk, NO_TOTALS);
}

/** Returns the awards that `walks` earn and that `existingAwards` lacks. */
export function findNewAwards(
  walks: readonly CountedWalk[],
  existingAwards: readonly Award[],
): Award[] {
  const pendingBadges = new Set(
    BADGE_DEFINITIONS.filter(
      ({ code }) => !existingAwards.some(award => award.code === code),
    ),
  );
  const newAwards: Award[] = [];
  let totals = NO_TOTALS;
  for (const walk of [...walks].sort(
    (first, second) => first.endedAtMs - second.endedAtMs,
  )) {
    totals = addWalk(totals, walk);
    for (const badge of pendingBadges) {
      if (totals[badge.metric] >= badge.target) {
        newAwards.push({
          code: badge.code,
          earnedAtMs: walk.endedAtMs,
          walkId: walk.id,
        });
        pendingBadges.delete(badge);
      }
    }
  }
  return newAwards;
}

export function listBadges(totals: Totals, awards: readonly Award[]): Badge[] {
  return BADGE_DEFINITIONS.map(definition => {
    const award = awards.find(({ code }) => code === definition.code) ?? null;
    const value = award
      ? definition.target
      : Math.min(totals[definition.metric], definition.target);
    return {
      ...definition,
      award,
      progress: value / definition.target,
      remaining: definition.target - value,
    };
  });
}

export function findNextBadge(
  badges: readonly Badge[],
  metric: BadgeMetric,
): Badge | null {
  return badges.find(badge => badge.metric === metric && !badge.award) ?? null;
}
