import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from './ProgressBar';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 700;
const TRACK_OPACITY = 0.16;

interface RingProps {
  /** Clamped to 0–1. */
  progress: number;
  /** The name that a screen reader announces. Without it the ring is decorative. */
  label?: string;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  /** Centred content: a figure, an icon or a smaller ring. */
  children?: ReactNode;
}

/** A progress ring. Reanimated skips the fill animation when the system asks for reduced motion. */
export function Ring({
  progress,
  label,
  size = 80,
  strokeWidth = 9,
  color = 'shaded',
  children,
}: RingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    animatedProgress.value = withTiming(clampProgress(progress), {
      duration: FILL_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [animatedProgress, progress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.value),
  }));
  const circle = {
    cx: center,
    cy: center,
    r: ringRadius,
    stroke: colors[color],
    strokeWidth,
    fill: 'none',
  };

  return (
    <View
      {...(label ? getProgressAccessibilityProps(label, progress) : {})}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.canvas}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={TRACK_OPACITY} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
