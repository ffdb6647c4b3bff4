import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Stat, StatRow, Text } from '../../../components/ui';
import { t } from '../../../i18n';
import {
  formatDuration,
  getDistanceParts,
  getDurationParts,
  getPaceParts,
  type Units,
} from '../../../lib/format';
import { spacing } from '../../../theme';
import { ExposureBar } from '../../routes';
import { decodeTrack, listTrackRuns } from '../history/track';
import type { WalkRecord } from '../history/walkRecord';
import { TrackMap } from './TrackMap';

// Over a shorter distance, the start and the stop dominate the pace.
const MIN_PACE_DISTANCE_M = 100;
const MIN_COMPARED_SUN_S = 60;
// A walk much shorter than the shortest route was cut short, and would win unfairly.
const MIN_COMPARED_SHARE = 0.9;

/** "4 min less sun than direct". Null when the walk cannot be compared with the shortest route. */
function compareWithShortest({
  planned,
  endReason,
  shadePct,
  distanceM,
}: WalkRecord): string | null {
  const { shortest, route, weighting } = planned;
  if (
    shortest === null ||
    shadePct === null ||
    endReason !== 'arrived' ||
    distanceM < shortest.distanceM * MIN_COMPARED_SHARE
  ) {
    return null;
  }
  // Both figures use the planned pace, so that a slow walker is compared fairly.
  const sunS =
    (route.durationS / route.distanceM) * distanceM * (1 - shadePct / 100);
  const extraSunS = sunS - shortest.durationS * (1 - shortest.shadePct / 100);
  const gainS = weighting === 'winter' ? extraSunS : -extraSunS;
  return gainS >= MIN_COMPARED_SUN_S
    ? t(
        weighting === 'winter'
          ? 'walk:summary.moreSun'
          : 'walk:summary.lessSun',
        { duration: formatDuration(gainS) },
      )
    : null;
}

function describeShade({ shadePct, planned }: WalkRecord): string {
  if (shadePct === null) {
    return t(
      planned.notices.includes('sun_down')
        ? 'walk:summary.afterDark'
        : 'walk:summary.shadeUnknown',
    );
  }
  return planned.weighting === 'winter'
    ? t('walk:summary.sun', { percent: Math.round(100 - shadePct) })
    : t('walk:summary.shade', { percent: Math.round(shadePct) });
}

export function WalkCard({
  record,
  units,
}: {
  record: WalkRecord;
  units: Units;
}) {
  const { distanceM, durationS, movingS, avgHr, planned } = record;
  const runs = useMemo(
    () => listTrackRuns(decodeTrack(record.track)),
    [record.track],
  );
  const knownRuns = runs.flatMap(({ exposure, lengthM }) =>
    exposure ? { exposure, lengthM } : [],
  );
  const pace =
    distanceM >= MIN_PACE_DISTANCE_M && movingS > 0
      ? getPaceParts(distanceM / movingS, units)
      : null;
  const comparison = compareWithShortest(record);
  const isPlanShown = record.endReason !== 'arrived' || runs.length === 0;
  return (
    <Card isPadded={false}>
      <TrackMap
        runs={runs}
        plannedPolyline={isPlanShown ? planned.route.polyline : null}
      />
      <View style={styles.figures}>
        <StatRow>
          <Stat
            {...getDistanceParts(distanceM, units)}
            label={t('walk:summary.distance')}
          />
          <Stat
            {...getDurationParts(durationS)}
            label={t('walk:summary.time')}
          />
          {avgHr !== null && (
            <Stat
              value={`${Math.round(avgHr)}`}
              unit={t('walk:summary.bpm')}
              label={t('walk:summary.heartRate')}
            />
          )}
          {avgHr === null && pace && (
            <Stat
              value={pace.value}
              label={t('walk:summary.pace', { unit: pace.unit })}
            />
          )}
        </StatRow>
        <Divider />
        <View style={styles.shadeRow}>
          <Text variant="bodyStrong">{describeShade(record)}</Text>
          {comparison && (
            <Text variant="detail" color="textSecondary">
              {comparison}
            </Text>
          )}
        </View>
        {record.shadePct !== null && knownRuns.length > 0 && (
          <ExposureBar segments={knownRuns} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md, padding: spacing.lg },
  shadeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
