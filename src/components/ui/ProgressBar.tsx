import { View } from 'react-native';
import { clamp } from '../../lib/clamp';
import { createStyles, radius, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  progress: number;
  /** The name that a screen reader announces. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function clampProgress(progress: number): number {
  return clamp(progress, 0, 1);
}

export function getProgressAccessibilityProps(label: string, progress: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  } as const;
}

export function ProgressBar({
  progress,
  label,
  color = 'primaryFill',
  height = 6,
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.track, { height }]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${clampProgress(progress) * 100}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
