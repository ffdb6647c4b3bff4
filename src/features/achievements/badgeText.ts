import { t } from '../../i18n';
import { formatDistance, type Units } from '../../lib/format';
import type { Badge, BadgeMetric } from './badges';

/** "10 outings" or "6.2 mi". */
function formatAmount(
  metric: BadgeMetric,
  amount: number,
  units: Units,
): string {
  return metric === 'outingCount'
    ? t('achievements:outings', { count: amount })
    : formatDistance(amount, units);
}

export function formatBadgeTitle(
  { metric, target }: Badge,
  units: Units,
): string {
  return formatAmount(metric, target, units);
}

/** "40 outings to go" or "2.5 km to go". */
export function formatRemaining(
  { metric, remaining }: Badge,
  units: Units,
): string {
  return t('achievements:badges.toGo', {
    amount: formatAmount(metric, remaining, units),
  });
}

/** "40 more to your next one". */
export function formatNextBadgeHint(
  nextBadge: Badge | null,
  units: Units,
): string {
  if (!nextBadge) {
    return t('achievements:badges.setComplete');
  }
  const { metric, remaining } = nextBadge;
  return t('achievements:badges.toNext', {
    amount:
      metric === 'outingCount'
        ? String(remaining)
        : formatDistance(remaining, units),
  });
}
