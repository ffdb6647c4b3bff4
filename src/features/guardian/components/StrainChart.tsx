import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { GUARDIAN_LEVEL_STYLES } from '../../../components/guardianLevelStyles';
import { Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDuration } from '../../../lib/format';
import { spacing, useTheme } from '../../../theme';
import type { StrainPoint } from '../strain/guardianSession';
import { getStrainLevel, HIGH_STRAIN } from '../strain/strain';
import { MAX_STRAIN } from '../strain/thermalStrain';

const HEIGHT = 72;
const STROKE_WIDTH = 2.5;

interface StrainChartProps {
  series: readonly StrainPoint[];
  maxStrain: number;
}

function toY(strain: number): number {
  return (
    HEIGHT - STROKE_WIDTH - (strain / MAX_STRAIN) * (HEIGHT - 2 * STROKE_WIDTH)
  );
}

export function StrainChart({ series, maxStrain }: StrainChartProps) {
  const { t } = useTranslation('guardian');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const color = colors[GUARDIAN_LEVEL_STYLES[getStrainLevel(maxStrain)].accent];
  const durationS = series[series.length - 1]?.elapsedS ?? 0;
  const toX = (elapsedS: number) => (elapsedS / Math.max(1, durationS)) * width;
  const line = `M${series.map(({ elapsedS, strain }) => `${toX(elapsedS)} ${toY(strain)}`).join('L')}`;
  const area = `${line}V${HEIGHT}H${toX(series[0]?.elapsedS ?? 0)}Z`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.chartLabel', { strain: maxStrain })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={toY(HIGH_STRAIN)}
          y2={toY(HIGH_STRAIN)}
          stroke={colors.borderStrong}
          strokeDasharray="4 4"
        />
        <Path d={area} fill={color} fillOpacity={0.12} />
        <Path
          d={line}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.threshold}
      >
        {t('summary.threshold')}
      </Text>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          {t('summary.start')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDuration(durationS)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  threshold: { position: 'absolute', top: spacing.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
