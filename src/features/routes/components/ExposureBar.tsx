import { View } from 'react-native';
import type { Exposure } from '../../../api';
import { Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { createStyles, radius, spacing } from '../../../theme';
import {
  listExposureRuns,
  sumLengthM,
  type ExposureLength,
} from '../exposureRuns';

const EXPOSURES: readonly Exposure[] = ['shaded', 'partial', 'exposed'];
/** A run below this share of the route would be narrower than the bar is tall. */
const MIN_RUN_SHARE = 0.015;
/** With more runs than this, gaps between them would take the place of the colours. */
const MAX_SEPARATED_RUN_COUNT = 12;

interface ExposureBarProps {
  segments: readonly ExposureLength[];
  /** Greys out the distance already walked. */
  progressM?: number;
  height?: number;
}

/** The route from start to end as a strip of shade and sun. */
export function ExposureBar({
  segments,
  progressM = 0,
  height = 10,
}: ExposureBarProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const totalM = Math.max(1, sumLengthM(segments));
  const runs = listExposureRuns(segments, totalM * MIN_RUN_SHARE);
  const isSeparated = runs.length <= MAX_SEPARATED_RUN_COUNT;
  const [shaded, partial, exposed] = EXPOSURES.map(exposure =>
    Math.round(
      (100 *
        sumLengthM(segments.filter(segment => segment.exposure === exposure))) /
        totalM,
    ),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('exposure.summary', { shaded, partial, exposed })}
      style={[styles.bar, isSeparated && styles.separatedBar, { height }]}
    >
      {runs.map((run, index) => (
        <View
          key={index}
          style={[
            styles.run,
            isSeparated && styles.separatedRun,
            styles[run.exposure],
            { flexGrow: run.lengthM },
          ]}
        />
      ))}
      {progressM > 0 && (
        <View
          style={[
            styles.walked,
            { width: `${Math.min(100, (100 * progressM) / totalM)}%` },
          ]}
        />
      )}
    </View>
  );
}

export function ExposureLegend() {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {EXPOSURES.map(exposure => (
        <View key={exposure} style={styles.legendItem}>
          <View style={[styles.dot, styles[exposure]]} />
          <Text variant="caption" color="textSecondary">
            {t(`exposure.${exposure}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
  separatedBar: { gap: spacing.xxs },
  run: { flexBasis: 0 },
  separatedRun: { borderRadius: radius.pill },
  shaded: { backgroundColor: colors.shaded },
  partial: { backgroundColor: colors.partial },
  exposed: { backgroundColor: colors.exposed },
  walked: {
    position: 'absolute',
    height: '100%',
    backgroundColor: colors.borderStrong,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 10,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
