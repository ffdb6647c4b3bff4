import { Advisory, Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../lib/format';
import { canChooseFlaggedShortest, type RouteChoices } from '../candidates';
import { summarizeFlaggedParts, type FlaggedPart } from '../flaggedParts';
import { needsGentleRoute, type PlannedRoute } from '../plannedRoute';

interface FlagNoticesProps {
  choices: RouteChoices;
  selected: PlannedRoute;
  flaggedParts: readonly FlaggedPart[];
  isRepeat: boolean;
  units: Units;
  onSelect: (id: string) => void;
}

/** For Senior and Stroller: the warning about slopes and steps, or the offer of the flagged shortest route. */
export function FlagNotices({
  choices,
  selected,
  flaggedParts,
  isRepeat,
  units,
  onSelect,
}: FlagNoticesProps) {
  const { t } = useTranslation('routes');
  const { candidates, flaggedShortest } = choices;
  if (!needsGentleRoute(selected.persona)) {
    return null;
  }
  if (flaggedParts.length > 0) {
    const isShortest = selected.id === flaggedShortest?.id;
    // A later candidate can have more excess than the first, so only the first is the gentlest way.
    const isUnavoidable = !isRepeat && selected.id === candidates[0].id;
    return (
      <Advisory
        testID="slope-warning"
        {...summarizeFlaggedParts(flaggedParts, selected, isUnavoidable, units)}
        action={
          isShortest
            ? {
                label: t('flags.backToGentle'),
                onPress: () => onSelect(candidates[0].id),
              }
            : undefined
        }
      />
    );
  }
  if (flaggedShortest && canChooseFlaggedShortest(choices)) {
    const { distanceM, durationS } = flaggedShortest.route;
    return (
      <Banner
        title={t('flags.offerShortest.title')}
        message={t('flags.offerShortest.message', {
          distance: formatDistance(distanceM, units),
          duration: formatDuration(durationS),
        })}
        action={{
          label: t('flags.offerShortest.action'),
          onPress: () => onSelect(flaggedShortest.id),
        }}
      />
    );
  }
  return null;
}
