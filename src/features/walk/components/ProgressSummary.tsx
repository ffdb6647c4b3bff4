import type { ReactNode } from 'react';
import { Stat, StatRow, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  formatTime,
  getDistanceParts,
  getDurationParts,
  type Units,
} from '../../../lib/format';
import { ExposureBar } from '../../routes';
import type { ActiveWalk } from '../controller/activeWalk';
import type { ExposureRun } from './legLines';

interface ProgressSummaryProps {
  walk: ActiveWalk;
  runs: ExposureRun[];
  units: Units;
  heartRateStat?: ReactNode;
}

/** Remaining time and distance, above a strip of the whole walk with the walked part in grey. */
export function ProgressSummary({
  walk,
  runs,
  units,
  heartRateStat,
}: ProgressSummaryProps) {
  const { t } = useTranslation('walk');
  const arrival = formatTime(walk.updatedAtMs + walk.remainingS * 1000);
  const legWalkedM = walk.legProgressM - walk.navigation.legs[0].startM;
  const earlierLegsM = Math.max(0, walk.distanceM - legWalkedM);
  return (
    <>
      <StatRow>
        <Stat
          {...getDurationParts(walk.remainingS)}
          label={
            walk.state === 'paused'
              ? t('stats.timeLeft')
              : t('stats.arrival', { time: arrival })
          }
        />
        <Stat
          testID="remaining-distance"
          {...getDistanceParts(walk.remainingM, units)}
          label={t('stats.remaining')}
        />
        {heartRateStat ?? (
          <Stat
            {...getDistanceParts(walk.distanceM, units)}
            label={t('stats.walked')}
          />
        )}
      </StatRow>
      <ExposureBar
        segments={[
          { exposure: runs[0]?.exposure ?? 'shaded', lengthM: earlierLegsM },
          ...runs,
        ]}
        progressM={earlierLegsM + legWalkedM}
      />
    </>
  );
}

/** Stands in for `ProgressSummary` under large text, so that the turn card keeps its room. */
export function RemainingLine({
  walk,
  units,
}: Pick<ProgressSummaryProps, 'walk' | 'units'>) {
  const { t } = useTranslation('walk');
  return (
    <Text variant="bodyStrong" isTabular>
      {t('stats.remainingLine', {
        duration: formatDuration(walk.remainingS),
        distance: formatDistance(walk.remainingM, units),
      })}
    </Text>
  );
}
