import { StyleSheet, View } from 'react-native';
import type { Route } from '../../../api';
import { Card, Stat, StatRow, Text } from '../../../components/ui';
import { t as translate, useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatElevation,
  getDistanceParts,
  type Units,
} from '../../../lib/format';
import { spacing } from '../../../theme';
import { getElevationAt, getElevationRange } from '../elevationChart';
import { sumLengthM } from '../exposureRuns';
import { roundGradePct, type FlaggedPart } from '../flaggedParts';
import type { PlannedRoute } from '../plannedRoute';
import { getRoughLengthM } from '../terrain';
import { ElevationChart } from './ElevationChart';

/** Says how far the slopes can be trusted, and how much of the way is rough. */
function listCaveats({ route, notices }: PlannedRoute, units: Units): string[] {
  const { segments } = route;
  const unknownSegments = segments.filter(segment => segment.gradePct === null);
  const roughM = getRoughLengthM(route);
  const caveats: string[] = [];
  if (unknownSegments.length === segments.length) {
    caveats.push(translate('routes:terrain.allUnknown'));
  } else if (unknownSegments.length > 0) {
    caveats.push(
      translate('routes:terrain.partlyUnknown', {
        distance: formatDistance(sumLengthM(unknownSegments), units),
      }),
    );
  }
  if (
    notices.includes('grades_estimated') &&
    unknownSegments.length < segments.length
  ) {
    caveats.push(translate('routes:terrain.estimated'));
  }
  if (roughM > 0) {
    caveats.push(
      translate('routes:terrain.rough', {
        distance: formatDistance(roughM, units),
      }),
    );
  }
  return caveats;
}

function describeCursor(
  route: Route,
  cursorM: number | null,
  units: Units,
): string {
  if (cursorM === null) {
    return translate('routes:terrain.chartHint');
  }
  const distance = formatDistance(cursorM, units);
  const elevationM = getElevationAt(route.elevationProfile, cursorM);
  return elevationM === null
    ? translate('routes:amenities.along', { distance })
    : translate('routes:terrain.readout', {
        distance,
        elevation: formatElevation(elevationM, units),
      });
}

interface TerrainCardProps {
  planned: PlannedRoute;
  flaggedParts: readonly FlaggedPart[];
  units: Units;
  cursorM: number | null;
  onCursorChange: (alongM: number) => void;
}

export function TerrainCard({
  planned,
  flaggedParts,
  units,
  cursorM,
  onCursorChange,
}: TerrainCardProps) {
  const { t } = useTranslation('routes');
  const { route } = planned;
  const range = getElevationRange(route.elevationProfile);
  const chartLabel = range
    ? t('terrain.chart', {
        lowest: formatElevation(range.lowestM, units),
        highest: formatElevation(range.highestM, units),
      })
    : t('terrain.restChart');
  return (
    <Card style={styles.card}>
      <StatRow>
        {route.maxGradePct === null ? (
          <Stat
            value="?"
            valueLabel={t('terrain.unknown')}
            label={t('terrain.steepest')}
            color="textSecondary"
          />
        ) : (
          <Stat
            value={String(roundGradePct(route.maxGradePct))}
            unit="%"
            label={t('terrain.steepest')}
            color={route.maxGradePct > planned.gradeCapPct ? 'danger' : 'text'}
          />
        )}
        <Stat
          value={String(route.restStops.length)}
          label={t('terrain.restStops')}
        />
        <Stat
          {...getDistanceParts(route.longestRestGapM, units)}
          label={t('terrain.longestGap')}
        />
      </StatRow>
      {(range || route.restStops.length > 0) && (
        <View
          accessible
          role="img"
          aria-label={chartLabel}
          style={styles.chart}
        >
          <ElevationChart
            route={route}
            flaggedParts={flaggedParts}
            cursorM={cursorM}
            onCursorChange={onCursorChange}
          />
          <Text
            variant="caption"
            color={cursorM === null ? 'textSecondary' : 'text'}
            align="center"
            isTabular
          >
            {describeCursor(route, cursorM, units)}
          </Text>
        </View>
      )}
      {listCaveats(planned, units).map(caveat => (
        <Text key={caveat} variant="detail" color="textSecondary">
          {caveat}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chart: { gap: 6, paddingTop: spacing.xs },
});
